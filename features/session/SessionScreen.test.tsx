import { act, fireEvent, screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { router } from 'expo-router';

import { createSchedule, findThreeCreditItems, findItems } from '@/test/factories';
import {
  advanceTime,
  answerItem,
  navigateTo,
  pressControl,
  renderApp,
  renderSession,
  restartApp,
  selectCredit,
} from '@/test/renderApp';
import { getLastSession, getProfile } from '@/test/testDevice';

const items = findThreeCreditItems(3);

test('cannot submit before an option is selected', async () => {
  await renderSession(items);
  expect(screen.getByRole('button', { name: 'Choose a reading' })).toBeDisabled();
});

test('marks an item that was answered before as a review', async () => {
  await renderSession(items, { reviewSchedules: [createSchedule(items[0])] });
  expect(screen.getByText('Review')).toBeOnTheScreen();
});

test('does not mark an unseen item as a review', async () => {
  await renderSession(items, { reviewSchedules: [createSchedule(items[1])] });
  expect(screen.queryByText('Review')).toBeNull();
});

test('starts the next item with nothing selected', async () => {
  await answerItem(await renderSession(items), 1);
  await pressControl('Next');
  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

test('keeps the feedback when Next is pressed 100 ms after Submit', async () => {
  await selectCredit(await renderSession(items), 1);
  fireEvent.press(screen.getByRole('button', { name: 'Submit' }));
  await advanceTime(100);
  await pressControl('Next');
  expect(screen.getByText(items[0].explanation)).toBeOnTheScreen();
});

test('starts one session when Start is tapped twice', async () => {
  const app = await renderApp();
  const { onClick } = screen.getByRole('button', { name: 'Start' }).props;
  for (let count = 0; count < 2; count++) act(() => onClick({}));
  await advanceTime();
  expect(getProfile(app).sessions).toHaveLength(1);
  expect(
    screen.queryByText('You have a paused session', { includeHiddenElements: true }),
  ).toBeNull();
});

test('offers the two scenes of a pair as its options', async () => {
  await renderSession(findItems({ kind: 'pair', mediaType: 'none' }));
  expect(screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel[0])).toEqual([
    'A',
    'B',
  ]);
});

test('labels the scenes of a whatChanged item', async () => {
  await renderSession(findItems({ kind: 'whatChanged', mediaType: 'none' }));
  expect(screen.getAllByRole('heading', { name: /^(Usually|Today)$/ })).toHaveLength(2);
});

test('back navigation pauses the session', async () => {
  const app = await renderSession(items);
  await answerItem(app, 1);
  act(() => router.back());
  await advanceTime();
  expect(getLastSession(app).state).toBe('paused');
  expect(screen.getByText('2 to go')).toBeOnTheScreen();
});

test('resumes an answered item on its feedback after a restart', async () => {
  const app = await renderSession(items);
  await answerItem(app, 0.5);
  await restartApp(app);
  await pressControl('Resume');
  expect(screen.getByText(items[0].explanation)).toBeOnTheScreen();
});

test('warns that leaving closes a session older than 24 hours', async () => {
  const { device } = await renderSession(items);
  device.setTime('2027-01-10T12:00');
  await pressControl('Pause');
  expect(screen.getByRole('button', { name: 'Close this session' })).toBeOnTheScreen();
});

test('switches Calm feedback on from the pause sheet', async () => {
  await answerItem(await renderSession(items, { settings: { calmFeedback: false } }), 0);
  await pressControl('Pause');
  await pressControl(/^Calm feedback/, 'switch');
  await pressControl('Resume');
  expect(screen.getByRole('heading', { name: 'Another way to read it' })).toBeOnTheScreen();
});

describe('starting a cue session from inside a session', () => {
  async function requestCueSession() {
    const app = await renderSession(items);
    await navigateTo(`/cue/${items[0].cueId}`);
    await pressControl('Practise this cue');
    return app;
  }

  test('returns to the open session on Resume', async () => {
    await requestCueSession();
    await pressControl('Resume');
    expect(screen.getByText('1 of 3')).toBeOnTheScreen();
  });

  test('replaces the open session on Start new', async () => {
    const app = await requestCueSession();
    await pressControl('Start new');
    expect(getLastSession(app)).toMatchObject({ state: 'active', source: { type: 'cue' } });
  });

  test('leaves one session screen in the stack on Start new', async () => {
    const app = await requestCueSession();
    await pressControl('Start new');
    act(() => router.back());
    expect(app.getPathname()).toBe('/');
  });
});

test.each([
  [true, 1],
  [false, 0],
])('with hapticsOn %p, a selection vibrates %i times', async (hapticsOn, expectedCount) => {
  await selectCredit(await renderSession(items, { settings: { hapticsOn } }), 1);
  expect(selectionAsync).toHaveBeenCalledTimes(expectedCount);
});
