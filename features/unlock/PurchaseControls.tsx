import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { InlineAlert, type InlineAlertProps } from '@/components/status/InlineAlert';
import { navigateBack } from '@/features/shell/navigateBack';
import { useScreenStore, useStores } from '@/stores/hooks';
import type { PurchaseNotice, PurchaseState } from '@/stores/purchaseActions';

const NOTICE_ALERTS: Record<PurchaseNotice, InlineAlertProps> = {
  pending: {
    icon: Hourglass,
    title: 'Pending',
    detail: 'Everything unlocks once the payment is approved.',
  },
  failed: {
    icon: Info,
    title: 'The purchase didn’t go through',
    detail: 'Try again. If you were charged, tap Restore.',
  },
  none: {
    icon: SearchX,
    title: 'No purchase found',
    detail: 'Check that this is the store account you bought with.',
  },
  unreachable: { icon: WifiOff, title: 'Store unreachable, try again' },
};

const NO_PRICE_ALERT: InlineAlertProps = {
  icon: WifiOff,
  title: 'The price isn’t available',
  detail: 'Buying needs a connection to the store.',
};

function getAlert(
  { notice, isLoadingPrice, displayPrice }: PurchaseState,
  isOwned: boolean,
): InlineAlertProps | null {
  if (notice) return NOTICE_ALERTS[notice];
  return !isOwned && !isLoadingPrice && displayPrice === null ? NO_PRICE_ALERT : null;
}

function getMainLabel({ isLoadingPrice, displayPrice }: PurchaseState): string {
  if (isLoadingPrice) return 'Getting the price';
  return displayPrice === null ? 'Check the price again' : `Buy · ${displayPrice}`;
}

/** An owner keeps Restore, because it is the only way that a Play refund takes effect. */
export function PurchaseControls({ isOwned }: { isOwned: boolean }): ReactNode {
  const { purchaseStore, actions } = useStores();
  const { loadPrice, buyFullUnlock, restorePurchase } = actions;
  const state = useScreenStore(purchaseStore, (purchaseState) => purchaseState);
  const { activeOperation, isLoadingPrice, displayPrice } = state;
  const alert = getAlert(state, isOwned);

  useEffect(() => {
    void loadPrice();
  }, [loadPrice]);

  return (
    <>
      {alert && (
        <View className="pb-2">
          <InlineAlert {...alert} />
        </View>
      )}
      {isOwned ? (
        <Button label="Done" onPress={navigateBack} />
      ) : (
        <Button
          label={getMainLabel(state)}
          isLoading={isLoadingPrice || activeOperation === 'buy'}
          isDisabled={activeOperation !== null}
          onPress={displayPrice === null ? loadPrice : buyFullUnlock}
        />
      )}
      <Button
        variant="text"
        label="Restore"
        isLoading={activeOperation === 'restore'}
        isDisabled={activeOperation !== null}
        onPress={restorePurchase}
      />
    </>
  );
}
