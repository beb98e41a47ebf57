import { createProgress, createSession, findItems, PURCHASED } from '@/test/factories';
import {
  createTestDevice,
  getProfile,
  getSessionItems,
  launchStores,
  restartStores,
} from '@/test/testDevice';

async function launchWithBilling(script, profile = {}) {
  const device = createTestDevice(profile);
  device.billing.updateScript(script);
  return { device, ...(await launchStores(device)) };
}

const isUnlocked = (stores) => getProfile(stores).entitlement.fullUnlock;

test.each([
  ['purchased', true, null],
  ['pending', false, 'pending'],
  ['cancelled', false, null],
  ['failed', false, 'failed'],
  ['unreachable', false, 'unreachable'],
])(
  'buy result %s gives fullUnlock %p and notice %p',
  async (buyResult, expectedUnlock, expectedNotice) => {
    const stores = await launchWithBilling({ buyResult });
    await stores.actions.buyFullUnlock();
    expect([isUnlocked(stores), stores.purchaseStore.getState().notice]).toEqual([
      expectedUnlock,
      expectedNotice,
    ]);
  },
);

test.each([
  ['found', true],
  ['pending', true],
  ['unreachable', true],
  ['none', false],
])('restore result %s leaves a buyer with fullUnlock %p', async (restoreResult, expectedUnlock) => {
  const stores = await launchWithBilling({ restoreResult }, { entitlement: PURCHASED });
  await stores.actions.restorePurchase();
  expect(isUnlocked(stores)).toBe(expectedUnlock);
});

test('a restored purchase survives a restart', async () => {
  const stores = await launchWithBilling({ restoreResult: 'found' });
  await stores.actions.restorePurchase();
  expect(isUnlocked(await restartStores(stores, stores.device))).toBe(true);
});

test('Buy works again after a pending payment', async () => {
  const stores = await launchWithBilling({ buyResult: 'pending' });
  await stores.actions.buyFullUnlock();
  stores.device.billing.updateScript({ buyResult: 'purchased' });
  await stores.actions.buyFullUnlock();
  expect(isUnlocked(stores)).toBe(true);
});

test('a second Buy during the first opens one payment sheet', async () => {
  const stores = await launchWithBilling({});
  const buy = jest.spyOn(stores.device.billing, 'buy');
  await Promise.all([stores.actions.buyFullUnlock(), stores.actions.buyFullUnlock()]);
  expect(buy).toHaveBeenCalledTimes(1);
});

test('a silent query that finds no purchase does not relock', async () => {
  const stores = await launchWithBilling({ ownership: 'unknown' }, { entitlement: PURCHASED });
  await stores.actions.refreshOwnership();
  expect(isUnlocked(stores)).toBe(true);
});

describe('a revocation', () => {
  const [freeItem] = findItems();
  const [paidItem] = findItems({ level: 3 });
  const skillProgress = [createProgress({ level: 3, xp: 500 })];

  async function revokePurchase() {
    const stores = await launchWithBilling(
      { ownership: 'revoked' },
      { entitlement: PURCHASED, skillProgress, sessions: [createSession([paidItem, freeItem])] },
    );
    await stores.actions.refreshOwnership();
    return stores;
  }

  test('relocks and keeps all progress', async () => {
    expect(getProfile(await revokePurchase())).toMatchObject({
      entitlement: { fullUnlock: false },
      skillProgress,
    });
  });

  test('drops paid items from the open session', async () => {
    expect(getSessionItems(await revokePurchase())).toEqual([freeItem]);
  });
});
