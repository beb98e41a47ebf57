import { screen } from '@testing-library/react-native';

import { bundledCatalog } from '@/lib/content/bundledCatalog';
import {
  createSchedule,
  createSession,
  findThreeCreditItems,
  PURCHASED,
  TODAY,
} from '@/test/factories';
import {
  advanceTime,
  enterForeground,
  finishSession,
  pressControl,
  renderApp,
  renderSession,
  restartApp,
} from '@/test/renderApp';

const TOMORROW = '2027-01-09';
const schedulesDueTomorrow = findThreeCreditItems(3).map((item) =>
  createSchedule(item, { dueDate: TOMORROW }),
);

test('shows no statistics on the first day', async () => {
  await renderApp();
  expect(screen.queryByLabelText(/to review|day streak|XP/)).toBeNull();
});

test('shows the review count of the session, not the backlog', async () => {
  await renderApp({
    profile: { reviewSchedules: findThreeCreditItems(30).map((item) => createSchedule(item)) },
  });
  expect(screen.getByText('4 reviews and 4 new · about 4 min')).toBeOnTheScreen();
});

test('shows the reviews that became due at midnight, with no restart', async () => {
  const { device } = await renderApp({ profile: { reviewSchedules: schedulesDueTomorrow } });
  expect(screen.getByLabelText('0 to review')).toBeOnTheScreen();
  device.setTime(`${TOMORROW}T00:00`);
  await advanceTime(12 * 3_600_000);
  expect(screen.getByLabelText('3 to review')).toBeOnTheScreen();
});

test('refreshes the date on foreground', async () => {
  const { device } = await renderApp();
  device.setTime(`${TOMORROW}T08:00`);
  await enterForeground();
  expect(screen.getByText('Saturday 9 January')).toBeOnTheScreen();
});

test('is caught up after the daily session', async () => {
  await finishSession(await renderSession(findThreeCreditItems(1)));
  await pressControl('Back to Today');
  expect(screen.getByText('All caught up — try a skill or a path')).toBeOnTheScreen();
});

test('still offers the daily session after a skill session', async () => {
  const source = { type: 'skill', skill: 'tone', level: 1 } as const;
  await renderApp({
    profile: { sessions: [createSession([], { source, state: 'done', finishDate: TODAY })] },
  });
  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

test.each(['2 to review', '1 day streak'])('shows %p on the day after a session', async (label) => {
  const app = await renderSession(findThreeCreditItems(2));
  await finishSession(app);
  app.device.setTime(`${TOMORROW}T09:00`);
  await restartApp(app);
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test('offers the daily session beside a paused skill session', async () => {
  const source = { type: 'skill', skill: 'tone', level: 1 } as const;
  await renderApp({ profile: { sessions: [createSession(findThreeCreditItems(2), { source })] } });
  await pressControl('Start a daily session instead');
  await pressControl('Start new');
  expect(screen.getByText('1 of 8')).toBeOnTheScreen();
});

test('hides XP and the streak when the setting is off', async () => {
  await renderApp({
    profile: { reviewSchedules: schedulesDueTomorrow, settings: { showXpStreak: false } },
  });
  expect(screen.getAllByLabelText(/to review|day streak|XP/)).toHaveLength(1);
});

test('shows the next step of the path in progress', async () => {
  const [{ id, steps }] = bundledCatalog.paths;
  await renderApp({
    profile: {
      entitlement: PURCHASED,
      pathProgress: [{ pathId: id, completedStepIds: [steps[0].id] }],
    },
  });
  expect(screen.getByText(`Next: ${steps[1].title}`)).toBeOnTheScreen();
});
