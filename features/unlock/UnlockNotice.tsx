import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { InlineAlert } from '@/components/status/InlineAlert';
import { useScreenStore, useStores } from '@/stores/hooks';

/** Confirms a purchase on whichever screen is open when it completes. */
export function UnlockNotice(): ReactNode {
  const { purchaseStore, actions } = useStores();
  const hasUnlockNotice = useScreenStore(purchaseStore, (state) => state.hasUnlockNotice);
  if (!hasUnlockNotice) return null;
  return (
    <View className="py-2">
      <InlineAlert
        icon={LockOpen}
        title="Everything is unlocked"
        detail="Thank you."
        action={{ label: 'OK', onPress: actions.dismissUnlockNotice }}
      />
    </View>
  );
}
