import { Image } from 'expo-image';
import Backpack from 'lucide-react-native/icons/backpack';
import Flame from 'lucide-react-native/icons/flame';
import Leaf from 'lucide-react-native/icons/leaf';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { PhraseArt } from '@/components/graphics/PhraseArt';
import { HintedScrollColumn } from '@/components/layout/HintedScrollColumn';
import { ScreenFrame } from '@/components/layout/Screen';
import { ListGroup } from '@/components/lists/ListGroup';
import { SwitchListItem } from '@/components/lists/SwitchListItem';
import { Footnote } from '@/components/text/Footnote';
import { Heading } from '@/components/text/Heading';
import { Text } from '@/components/text/Text';
import { useLayout } from '@/components/theme/useLayout';
import { useActions, useSetting } from '@/stores/hooks';

function WelcomeBanner(): ReactNode {
  const { columnStyle } = useLayout();
  return (
    <View className="gap-5 pb-3 pt-2">
      <View className="flex-row items-center gap-2.5" style={columnStyle}>
        <Image
          source={require('@/assets/icons/logo.png')}
          style={{ width: 36, height: 36, borderRadius: 10 }}
        />
        <Text variant="heading">Undertone</Text>
      </View>
      <PhraseArt phrase="“It’s a bit cold in here.”" label="May mean" meaning="Shut the window?" />
    </View>
  );
}

export function WelcomeScreen(): ReactNode {
  const { updateSettings } = useActions();
  const [teenMode, setTeenMode] = useState(useSetting('teenMode'));
  const [calmFeedback, setCalmFeedback] = useState(useSetting('calmFeedback'));
  const [showXpStreak, setShowXpStreak] = useState(useSetting('showXpStreak'));

  function saveAnswers(): void {
    updateSettings({ teenMode, calmFeedback, showXpStreak, hasCompletedWelcome: true });
  }

  return (
    <ScreenFrame footer={<Button label="Save and continue" onPress={saveAnswers} />}>
      <HintedScrollColumn banner={<WelcomeBanner />}>
        <View className="gap-2">
          <Heading variant="display">Practise reading people.</Heading>
          <Text color="textSecondary">
            A few minutes a day, at your own pace.{'\n'}First, three questions.
          </Text>
        </View>
        <ListGroup>
          <SwitchListItem
            icon={Backpack}
            hue="tone"
            title="Teen mode?"
            caption="Scenes from school, friends and family"
            isOn={teenMode}
            onChange={setTeenMode}
          />
          <SwitchListItem
            icon={Leaf}
            hue="info"
            title="Calm feedback?"
            caption="Neutral colours, and nothing marked wrong"
            isOn={calmFeedback}
            onChange={setCalmFeedback}
          />
          <SwitchListItem
            icon={Flame}
            hue="warning"
            title="Show XP and streaks?"
            caption="Points and days in a row. Hide them if they feel like pressure"
            isOn={showXpStreak}
            onChange={setShowXpStreak}
          />
        </ListGroup>
        <View className="grow justify-end">
          <Footnote icon={ShieldCheck} text="No account. Everything stays on this phone." />
        </View>
      </HintedScrollColumn>
    </ScreenFrame>
  );
}
