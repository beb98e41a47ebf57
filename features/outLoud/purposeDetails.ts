import DoorOpen from 'lucide-react-native/icons/door-open';
import Hand from 'lucide-react-native/icons/hand';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import Handshake from 'lucide-react-native/icons/handshake';
import Heart from 'lucide-react-native/icons/heart';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Users from 'lucide-react-native/icons/users';

import type { IconComponent } from '@/components/graphics/Icon';
import type { ColorToken } from '@/components/theme/colors';
import type { OutLoudPurpose } from '@/lib/content/constants';

interface PurposeDetails {
  label: string;
  icon: IconComponent;
  hue: ColorToken;
}

export const PURPOSE_DETAILS: Record<OutLoudPurpose, PurposeDetails> = {
  checkMeaning: { label: 'Check what they mean', icon: MessageCircleQuestionMark, hue: 'subtext' },
  askForWhatYouNeed: { label: 'Ask for what you need', icon: HandHelping, hue: 'tone' },
  sayNo: { label: 'Say no', icon: Hand, hue: 'pressure' },
  joinAndInvite: { label: 'Join in and invite', icon: Users, hue: 'groupDynamics' },
  speakUp: { label: 'Speak up', icon: Megaphone, hue: 'outLoudPractice' },
  repair: { label: 'Put things right', icon: Handshake, hue: 'conflict' },
  support: { label: 'Support someone', icon: Heart, hue: 'bodyCues' },
  leave: { label: 'Leave or take a break', icon: DoorOpen, hue: 'info' },
};
