import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Catalog } from '@/lib/content/catalog';
import { toLocalDate, type LocalDate } from '@/lib/dates';
import type { Services } from '@/lib/services';
import {
  createProfileStorage,
  type ProfileStorage,
  type StorageStatus,
} from '@/lib/storage/profileStorage';
import { createDefaultProfile, type Profile, type RecordName } from '@/lib/storage/records';

export interface RuntimeState {
  isLoaded: boolean;
  today: LocalDate;
  /** Seeds the next session, so that the preview on Today equals the session that starts. */
  sessionSeed: number;
}

/** What every group of actions works on. */
export interface ActionContext {
  services: Services;
  catalog: Catalog;
  storage: ProfileStorage;
  profileStore: StoreApi<Profile>;
  runtimeStore: StoreApi<RuntimeState>;
  storageStatusStore: StoreApi<StorageStatus>;
  /** Publishes the changed records synchronously and queues their write. */
  updateProfile: (getChanges: (profile: Profile, now: Date) => Partial<Profile>) => void;
}

export function createActionContext(services: Services, catalog: Catalog): ActionContext {
  const profileStore = createStore<Profile>(createDefaultProfile);
  const runtimeStore = createStore<RuntimeState>(() => ({
    isLoaded: false,
    today: toLocalDate(services.getCurrentTime()),
    sessionSeed: services.random(),
  }));
  const storageStatusStore = createStore<StorageStatus>(() => ({
    isReadOnly: false,
    hasRepairedRecords: false,
    hasWriteError: false,
  }));
  const storage = createProfileStorage(services.keyValueStorage, storageStatusStore.setState);

  const updateProfile: ActionContext['updateProfile'] = (getChanges) => {
    const profile = profileStore.getState();
    const changedEntries = Object.entries(getChanges(profile, services.getCurrentTime())).filter(
      ([name, records]) => records !== profile[name as RecordName],
    );
    if (changedEntries.length === 0) return;
    const changedRecords: Partial<Profile> = Object.fromEntries(changedEntries);
    storage.saveRecords(changedRecords);
    profileStore.setState(changedRecords);
  };

  return {
    services,
    catalog,
    storage,
    profileStore,
    runtimeStore,
    storageStatusStore,
    updateProfile,
  };
}
