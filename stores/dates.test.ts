import { bundledCatalog } from '@/lib/content/bundledCatalog';
import { buildSession } from '@/lib/practice/buildSession';
import { getCurrentStreakDays } from '@/lib/practice/streak';
import {
  createProgress,
  createSchedule,
  createSession,
  findThreeCreditItems,
  NOON,
  PURCHASED,
  repeatCredit,
  TODAY,
} from '@/test/factories';
import {
  completeSession,
  createTestDevice,
  getLastSession,
  getProfile,
  launchStores,
  restartStores,
} from '@/test/testDevice';

const TONE_LEVEL_2 = { type: 'skill', skill: 'tone', level: 2 } as const;
const QUALIFIED_BUYER = {
  entitlement: PURCHASED,
  skillProgress: [createProgress({ recentCredits: repeatCredit(1) })],
};

async function finishSessionsAt(times: string[], profile = {}) {
  const device = createTestDevice(profile);
  const stores = await launchStores(device);
  for (const time of times) {
    device.setTime(time);
    await completeSession(stores);
  }
  return { device, stores };
}

function getReviewCount(stores, device) {
  stores.actions.refreshDate();
  const { today } = stores.runtimeStore.getState();
  return buildSession(
    { type: 'daily' },
    { catalog: bundledCatalog, profile: getProfile(stores), today, random: device.random },
  ).reviewCount;
}

async function fillLevelTwoWindow(stores) {
  for (let count = 0; count < 3; count++) await completeSession(stores, TONE_LEVEL_2);
}

describe('when the local date goes back a day after a level-up', () => {
  async function setClockToPreviousDay() {
    const settings = { streakDays: 4, lastPracticeDate: TODAY };
    const { device, stores } = await finishSessionsAt(['2027-01-09T00:30'], {
      ...QUALIFIED_BUYER,
      settings,
    });
    device.setTime(`${TODAY}T21:30`);
    const restartedStores = await restartStores(stores, device);
    await fillLevelTwoWindow(restartedStores);
    return getProfile(restartedStores);
  }

  test('20 full credits give no level-up', async () => {
    expect((await setClockToPreviousDay()).skillProgress[0]).toMatchObject({
      level: 2,
      recentCredits: repeatCredit(1),
    });
  });

  test('the streak stays at 5', async () => {
    expect((await setClockToPreviousDay()).settings.streakDays).toBe(5);
  });
});

// Clocks go back on these days in New York and on Lord Howe Island.
describe.each([
  ['2027-11-07', '2027-11-08'],
  ['2027-04-04', '2027-04-05'],
])('when daylight saving time ends on %s', (date, nextDate) => {
  test('sessions at 00:10 and 23:50 raise the streak once', async () => {
    const { stores } = await finishSessionsAt([`${date}T00:10`, `${date}T23:50`]);
    expect(getProfile(stores).settings).toMatchObject({ streakDays: 1, lastPracticeDate: date });
  });

  test('an item moved to box 1 at 00:10 is due the next day', async () => {
    const { stores } = await finishSessionsAt([`${date}T00:10`]);
    expect(getProfile(stores).reviewSchedules[0]).toMatchObject({ box: 1, dueDate: nextDate });
  });
});

test.each([
  ['2027-03-14T00:30', '2027-03-15T00:10'],
  ['2027-10-03T00:30', '2027-10-04T00:10'],
])(
  'sessions at %s and %s, across the start of daylight saving time, each raise the streak',
  async (firstTime, secondTime) => {
    const { stores } = await finishSessionsAt([firstTime, secondTime]);
    expect(getProfile(stores).settings.streakDays).toBe(2);
  },
);

describe.each(['20:25', '00:05'])('a session at %s, when the UTC date can differ', (time) => {
  test('counts for the local date', async () => {
    const { stores } = await finishSessionsAt([`${TODAY}T${time}`]);
    expect(getProfile(stores).settings.lastPracticeDate).toBe(TODAY);
  });

  test('does not make a review dated tomorrow due', async () => {
    const reviewSchedules = findThreeCreditItems(1).map((item) =>
      createSchedule(item, { dueDate: '2027-01-09' }),
    );
    const { stores, device } = await finishSessionsAt([`${TODAY}T${time}`], { reviewSchedules });
    expect(getProfile(stores).reviewSchedules[0]).toEqual(reviewSchedules[0]);
    expect(getReviewCount(stores, device)).toBe(0);
  });
});

describe('after a missed day', () => {
  const settings = { streakDays: 9, lastPracticeDate: '2027-01-06' };

  test('the streak reads 0', () => {
    expect(getCurrentStreakDays(settings, TODAY)).toBe(0);
  });

  test('the next session starts a streak of 1', async () => {
    const { stores } = await finishSessionsAt([NOON], { settings });
    expect(getProfile(stores).settings.streakDays).toBe(1);
  });
});

describe('the day after a clock set to 2030 is corrected', () => {
  async function correctClock() {
    const { device, stores } = await finishSessionsAt(['2030-06-01T12:00'], QUALIFIED_BUYER);
    device.setTime(NOON);
    const correctedStores = await restartStores(stores, device);
    device.setTime('2027-01-09T12:00');
    return { device, stores: await restartStores(correctedStores, device) };
  }

  test('reviews are due', async () => {
    const { stores, device } = await correctClock();
    expect(getReviewCount(stores, device)).toBe(4);
  });

  test('the streak rises', async () => {
    const { stores } = await correctClock();
    await completeSession(stores);
    expect(getProfile(stores).settings.streakDays).toBe(2);
  });

  test('a skill can level up', async () => {
    const { stores } = await correctClock();
    await fillLevelTwoWindow(stores);
    expect(getProfile(stores).skillProgress[0].level).toBe(3);
  });
});

test.each([
  ['2027-01-09T11:59', 'paused'],
  ['2027-01-09T12:00', 'done'],
])('at %s, a session paused since the previous noon is %s', async (time, expectedState) => {
  const device = createTestDevice({ sessions: [createSession(findThreeCreditItems(2))] });
  device.setTime(time);
  expect(getLastSession(await launchStores(device)).state).toBe(expectedState);
});
