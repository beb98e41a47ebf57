import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';

import { Control } from '@/components/controls/Control';
import { Stepper } from '@/components/controls/Stepper';
import { LinkListItem, ListItem } from '@/components/lists/ListItem';
import { Badge } from '@/components/status/Badge';
import { MAX_DAILY_COUNT, MIN_DAILY_COUNT } from '@/lib/storage/records';
import { useActions, useProfile, useScreenStore, useSetting, useStores } from '@/stores/hooks';

export function DailyCountRow(): ReactNode {
  const dailyCount = useSetting('dailyCount');
  const { updateSettings } = useActions();
  return (
    <ListItem
      icon={ListChecks}
      hue="primaryText"
      title="Daily moments"
      hasWideTrailing
      caption={`From ${MIN_DAILY_COUNT} to ${MAX_DAILY_COUNT}`}
      trailing={
        <Stepper
          unitLabel="daily moments"
          value={dailyCount}
          minValue={MIN_DAILY_COUNT}
          maxValue={MAX_DAILY_COUNT}
          onChange={(dailyCount) => updateSettings({ dailyCount })}
        />
      }
    />
  );
}

export function ExcludedItemsRow(): ReactNode {
  const { restoreExcludedItems } = useActions();
  const excludedCount = useProfile(({ excludedItemIds }) => excludedItemIds.length);
  return (
    <ListItem
      icon={EyeOff}
      hue="subtext"
      title="Hidden moments"
      hasWideTrailing
      caption={excludedCount > 0 ? `${excludedCount} hidden` : 'None hidden'}
      trailing={
        excludedCount > 0 && (
          <Control
            accessibilityLabel="Bring back hidden moments"
            onPress={restoreExcludedItems}
            className="max-w-full justify-center"
          >
            <Badge label="Bring back" hue="primaryText" />
          </Control>
        )
      }
    />
  );
}

export function PurchaseRow(): ReactNode {
  const isPurchased = useProfile(({ entitlement }) => entitlement.fullUnlock);
  const isPending = useScreenStore(useStores().purchaseStore, ({ notice }) => notice === 'pending');
  const openUnlock = (): void => router.navigate('/unlock');

  if (!isPurchased) {
    return (
      <LinkListItem
        icon={Lock}
        hue="primaryText"
        title="Full unlock"
        caption={isPending ? 'Pending' : 'Not purchased'}
        onPress={openUnlock}
      />
    );
  }
  return (
    <Control accessibilityLabel="Full unlock. Purchased" onPress={openUnlock}>
      <ListItem
        icon={LockOpen}
        hue="primaryText"
        title="Full unlock"
        trailing={<Badge icon={Check} label="Purchased" hue="primaryText" />}
      />
    </Control>
  );
}
