import { Platform } from 'react-native';

import { playBillingModule, storeKitBillingModule } from '@/modules/store-billing';

import { createPlayBilling } from './playBilling';
import { createStoreKitBilling } from './storeKitBilling';
import type { Billing } from './types';

/** Call once: the adapter listens to the store for the lifetime of the app. */
export function createPlatformBilling(): Billing {
  return Platform.OS === 'ios'
    ? createStoreKitBilling(storeKitBillingModule)
    : createPlayBilling(playBillingModule);
}
