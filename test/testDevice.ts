import { randomUUID } from 'node:crypto';

import { createFakeBilling } from '@/dev/fakeBilling';
import { createMemoryStorage, serializeProfile } from '@/dev/memoryStorage';
import { bundledCatalog } from '@/lib/content/bundledCatalog';
import type { Credit } from '@/lib/content/constants';
import { getUnansweredItemIds } from '@/lib/practice/sessions';
import { createSeededRandom } from '@/lib/random';
import type { SessionSource } from '@/lib/storage/records';
import { createStores, type Stores } from '@/stores/createStores';

import { createProfile, getItem, getOption, NOON, type ProfileOverrides } from './factories';

/** Services whose storage and clock outlive a launch. Pass null for a fresh install. */
export function createTestDevice(overrides: ProfileOverrides | null = {}) {
  let currentTime = new Date(NOON);
  const missingMediaPaths = new Set<string>();
  return {
    billing: createFakeBilling(),
    keyValueStorage: createMemoryStorage(
      overrides ? serializeProfile(createProfile(overrides)) : {},
    ),
    random: createSeededRandom('test'),
    createUuid: randomUUID,
    getCurrentTime: () => currentTime,
    findMediaSource: (mediaPath: string) => (missingMediaPaths.has(mediaPath) ? null : 1),
    missingMediaPaths,
    setTime(time: string | number) {
      currentTime = new Date(time);
    },
  };
}

export type TestDevice = ReturnType<typeof createTestDevice>;

export async function launchStores(device: TestDevice): Promise<Stores> {
  const stores = createStores(device, bundledCatalog);
  await stores.actions.loadProfile();
  return stores;
}

export async function restartStores(stores: Stores, device: TestDevice): Promise<Stores> {
  await stores.actions.flushWrites();
  return launchStores(device);
}

export function getProfile(stores: Stores) {
  return stores.profileStore.getState();
}

export function getLastSession(stores: Stores) {
  return getProfile(stores).sessions.at(-1)!;
}

export function getSessionItems(stores: Stores) {
  return getLastSession(stores).itemIds.map(getItem);
}

export function getCurrentItem(stores: Stores) {
  return getSessionItems(stores)[getLastSession(stores).index];
}

export function submitCredit(stores: Stores, credit: Credit) {
  const item = getCurrentItem(stores);
  stores.actions.submitAnswer(item, getOption(item, credit));
}

export async function completeSession(stores: Stores, source: SessionSource = { type: 'daily' }) {
  stores.actions.startSession(source);
  while (getUnansweredItemIds(getLastSession(stores)).length > 0) {
    submitCredit(stores, 1);
    stores.actions.showNextItem();
  }
  await stores.actions.finishSession();
}
