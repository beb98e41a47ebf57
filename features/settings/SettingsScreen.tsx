import { router } from 'expo-router';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Section } from '@/components/layout/Section';
import { ListGroup } from '@/components/lists/ListGroup';
import { LinkListItem, ListItem } from '@/components/lists/ListItem';
import { Text } from '@/components/text/Text';
import { useActions, useSetting } from '@/stores/hooks';

import { ResetButton } from './ResetButton';
import { DailyCountRow, ExcludedItemsRow, PurchaseRow } from './SettingsRows';
import { SettingSwitch } from './SettingSwitch';

const APPEARANCE_SEGMENTS = [
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
  { value: 'system', label: 'Match phone' },
] as const;

export function SettingsScreen(): ReactNode {
  const appearance = useSetting('appearance');
  const { updateSettings } = useActions();
  return (
    <Screen hasTabBar>
      <ScreenHeader overline="On this phone only" title="Settings" />
      <ListGroup>
        <DailyCountRow />
        <SettingSwitch name="teenMode" />
        <ExcludedItemsRow />
      </ListGroup>
      <Section label="Feedback">
        <ListGroup>
          <SettingSwitch name="calmFeedback" />
          <SettingSwitch name="scoringOn" />
          <SettingSwitch name="showXpStreak" />
          <SettingSwitch name="hapticsOn" />
        </ListGroup>
      </Section>
      <Section label="Appearance">
        <SegmentedControl
          segments={APPEARANCE_SEGMENTS}
          selectedValue={appearance}
          onChange={(appearance) => updateSettings({ appearance })}
        />
        <ListGroup>
          <SettingSwitch name="autoplayVideo" />
          <SettingSwitch name="alwaysShowDescriptions" />
        </ListGroup>
      </Section>
      <Section label="Purchase">
        <ListGroup>
          <PurchaseRow />
        </ListGroup>
      </Section>
      <Section label="About">
        <ListGroup>
          <View accessible>
            <ListItem icon={ShieldCheck} hue="primaryText" title="Your data stays on this phone" />
            <Text color="textSecondary" className="px-4 pb-4">
              Undertone stores your settings, answers, progress, bookmarks, rehearsals and whether
              you bought the full unlock. None of it is uploaded or backed up online, and there is
              no account or tracking. Deleting the app deletes it all.
            </Text>
          </View>
          <LinkListItem
            icon={ScrollText}
            hue="pressure"
            title="Credits"
            caption="How the content was made"
            onPress={() => router.navigate('/credits')}
          />
        </ListGroup>
      </Section>
      <ResetButton />
    </Screen>
  );
}
