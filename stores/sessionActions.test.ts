import { bundledCatalog } from '@/lib/content/bundledCatalog';
import { getTotalXp } from '@/lib/practice/levels';
import {
  createProgress,
  createSchedule,
  createSession,
  findThreeCreditItems,
  findItems,
  PURCHASED,
  repeatCredit,
} from '@/test/factories';
import {
  completeSession,
  createTestDevice,
  getLastSession,
  getProfile,
  getSessionItems,
  launchStores,
  submitCredit,
} from '@/test/testDevice';

async function openSession(items = findThreeCreditItems(3), profile = {}) {
  const session = createSession(items);
  const device = createTestDevice({ ...profile, sessions: [session] });
  const stores = await launchStores(device);
  stores.actions.resumeSession(session.id);
  return { device, stores, session };
}

test('a second submit during a 500 ms write makes one attempt worth 5 XP', async () => {
  const { device, stores } = await openSession();
  jest
    .spyOn(device.keyValueStorage, 'setItem')
    .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 500)));
  submitCredit(stores, 0.5);
  await new Promise((resolve) => setTimeout(resolve, 10));
  submitCredit(stores, 0.5);
  await stores.actions.flushWrites();

  expect(getProfile(stores).attempts).toHaveLength(1);
  expect(getTotalXp(getProfile(stores).skillProgress)).toBe(5);
});

test('an unanswered item cannot be skipped', async () => {
  const { stores } = await openSession();
  stores.actions.showNextItem();
  expect(getLastSession(stores).index).toBe(0);
});

test('a session with unanswered items cannot finish', async () => {
  const { stores } = await openSession();
  await stores.actions.finishSession();
  expect(getLastSession(stores).state).toBe('active');
});

test('two concurrent finishes record one level-up', async () => {
  const skillProgress = [createProgress({ recentCredits: repeatCredit(1) })];
  const { stores } = await openSession(findThreeCreditItems(1), {
    entitlement: PURCHASED,
    skillProgress,
  });
  submitCredit(stores, 1);
  await Promise.all([stores.actions.finishSession(), stores.actions.finishSession()]);
  expect(getLastSession(stores).levelUps).toEqual([{ skill: 'tone', level: 2 }]);
});

test('the level-up check waits for a write in progress', async () => {
  const skillProgress = [createProgress({ recentCredits: repeatCredit(1) })];
  const { device, stores } = await openSession(findThreeCreditItems(1), {
    entitlement: PURCHASED,
    skillProgress,
  });
  const levelsDuringWrites = [];
  jest.spyOn(device.keyValueStorage, 'setItem').mockImplementation(async () => {
    levelsDuringWrites.push(getProfile(stores).skillProgress[0].level);
  });
  submitCredit(stores, 1);
  await stores.actions.finishSession();
  expect([...new Set(levelsDuringWrites)]).toEqual([1, 2]);
});

describe('with showXpStreak off', () => {
  async function completeSessionWithXpHidden() {
    const stores = await launchStores(createTestDevice({ settings: { showXpStreak: false } }));
    await completeSession(stores);
    return getProfile(stores);
  }

  test('XP is still counted', async () => {
    expect(getTotalXp((await completeSessionWithXpHidden()).skillProgress)).toBe(80);
  });

  test('the streak is still counted', async () => {
    expect((await completeSessionWithXpHidden()).settings.streakDays).toBe(1);
  });
});

test('starting a session closes the open one and keeps its answers', async () => {
  const { stores } = await openSession();
  submitCredit(stores, 1);
  stores.actions.startSession({ type: 'daily' });
  expect(getProfile(stores).sessions).toMatchObject([
    { state: 'done', answers: [{ credit: 1 }] },
    { state: 'active' },
  ]);
});

test('finishing a practice step marks it done', async () => {
  const [{ id: pathId, steps }] = bundledCatalog.paths;
  const stores = await launchStores(createTestDevice({ entitlement: PURCHASED }));
  await completeSession(stores, { type: 'path', pathId, stepId: steps[1].id });
  expect(getProfile(stores).pathProgress).toEqual([{ pathId, completedStepIds: [steps[1].id] }]);
});

describe('a session older than 24 hours', () => {
  test('stays open mid-question', async () => {
    const { device, stores } = await openSession();
    device.setTime('2027-01-10T12:00');
    stores.actions.refreshDate();
    expect(getLastSession(stores).state).toBe('active');
  });

  test('closes with its answers when it is paused', async () => {
    const { device, stores, session } = await openSession();
    submitCredit(stores, 1);
    device.setTime('2027-01-10T12:00');
    stores.actions.pauseSession(session.id);
    expect(getLastSession(stores)).toMatchObject({ state: 'done', answers: [{ credit: 1 }] });
  });
});

describe('a Teen mode switch', () => {
  const [firstAdultItem, secondAdultItem] = findItems({ audience: 'adult' });
  const [sharedItem] = findThreeCreditItems(1);

  test('drops only the unanswered adult items', async () => {
    const { stores } = await openSession([firstAdultItem, secondAdultItem, sharedItem]);
    submitCredit(stores, 1);
    stores.actions.showNextItem();
    stores.actions.updateSettings({ teenMode: true });
    expect(getSessionItems(stores)).toEqual([firstAdultItem, sharedItem]);
    expect(getLastSession(stores).index).toBe(1);
  });

  test('closes a session that has no item left', async () => {
    const { stores } = await openSession([firstAdultItem]);
    stores.actions.updateSettings({ teenMode: true });
    expect(getLastSession(stores).state).toBe('done');
  });

  test('keeps the schedules of adult items', async () => {
    const reviewSchedules = [createSchedule(firstAdultItem)];
    const { stores } = await openSession([sharedItem], { reviewSchedules });
    stores.actions.updateSettings({ teenMode: true });
    expect(getProfile(stores).reviewSchedules).toEqual(reviewSchedules);
  });
});
