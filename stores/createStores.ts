import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Catalog } from '@/lib/content/catalog';
import type { Services } from '@/lib/services';

import { createActionContext, type ActionContext } from './actionContext';
import { createLibraryActions, type LibraryActions } from './libraryActions';
import { createLifecycleActions, type LifecycleActions } from './lifecycleActions';
import { createProgressActions, type ProgressActions } from './progressActions';
import {
  createPurchaseActions,
  INITIAL_PURCHASE_STATE,
  type PurchaseActions,
  type PurchaseState,
} from './purchaseActions';
import { createSessionActions, type SessionActions } from './sessionActions';
import { createSettingsActions, type SettingsActions } from './settingsActions';

export type Actions = LifecycleActions &
  SessionActions &
  ProgressActions &
  SettingsActions &
  LibraryActions &
  PurchaseActions;

export interface Stores extends Pick<
  ActionContext,
  'profileStore' | 'runtimeStore' | 'storageStatusStore'
> {
  purchaseStore: StoreApi<PurchaseState>;
  actions: Actions;
}

export function createStores(services: Services, catalog: Catalog): Stores {
  const context = createActionContext(services, catalog);
  const purchaseStore = createStore(() => INITIAL_PURCHASE_STATE);
  return {
    profileStore: context.profileStore,
    runtimeStore: context.runtimeStore,
    storageStatusStore: context.storageStatusStore,
    purchaseStore,
    actions: {
      ...createLifecycleActions(context),
      ...createSessionActions(context),
      ...createProgressActions(context),
      ...createSettingsActions(context),
      ...createLibraryActions(context),
      ...createPurchaseActions(context, purchaseStore),
    },
  };
}
