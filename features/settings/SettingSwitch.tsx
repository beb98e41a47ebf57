import Backpack from 'lucide-react-native/icons/backpack';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Flame from 'lucide-react-native/icons/flame';
import Leaf from 'lucide-react-native/icons/leaf';
import Target from 'lucide-react-native/icons/target';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import Vibrate from 'lucide-react-native/icons/vibrate';
import type { ReactNode } from 'react';

import { SwitchListItem } from '@/components/lists/SwitchListItem';
import { useActions, useSetting } from '@/stores/hooks';

const SWITCH_DETAILS = {
  teenMode: {
    icon: Backpack,
    hue: 'tone',
    title: 'Teen mode',
    caption: 'School, friends and family',
  },
  autoplayVideo: {
    icon: CirclePlay,
    hue: 'groupDynamics',
    title: 'Autoplay video',
    caption: 'When off, videos wait for a tap',
  },
  calmFeedback: {
    icon: Leaf,
    hue: 'info',
    title: 'Calm feedback',
    caption: 'Nothing is marked wrong',
  },
  scoringOn: {
    icon: Target,
    hue: 'outLoudPractice',
    title: 'Scoring',
    caption: 'Score answers and earn XP',
  },
  showXpStreak: {
    icon: Flame,
    hue: 'warning',
    title: 'Show XP and streaks',
    caption: 'Hiding them doesn’t reset them',
  },
  hapticsOn: {
    icon: Vibrate,
    hue: 'subtext',
    title: 'Vibration',
    caption: 'A light tap when you answer',
  },
  alwaysShowDescriptions: {
    icon: TextAlignStart,
    hue: 'conflict',
    title: 'Always show descriptions',
    caption: 'Under pictures and videos',
  },
} as const;

export function SettingSwitch({ name }: { name: keyof typeof SWITCH_DETAILS }): ReactNode {
  const value = useSetting(name);
  const { updateSettings } = useActions();
  return (
    <SwitchListItem
      {...SWITCH_DETAILS[name]}
      isOn={value}
      onChange={(isOn) => updateSettings({ [name]: isOn })}
    />
  );
}
