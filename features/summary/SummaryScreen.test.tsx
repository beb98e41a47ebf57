import { screen } from '@testing-library/react-native';
import { requestReview } from 'expo-store-review';

import { createProgress, findThreeCreditItems, PURCHASED, repeatCredit } from '@/test/factories';
import {
  answerItem,
  finishSession,
  pressControl,
  renderSession,
  restartApp,
} from '@/test/renderApp';
import { getProfile } from '@/test/testDevice';

const items = findThreeCreditItems(2);
const skillProgress = [createProgress({ recentCredits: repeatCredit(1) })];

async function showSummary(profile = {}) {
  const app = await renderSession(items, profile);
  await answerItem(app, 0.5);
  await pressControl('Next');
  await finishSession(app);
  return app;
}

test('shows the credit of each skill', async () => {
  await showSummary();
  expect(screen.getByText('1.5 of 2')).toBeOnTheScreen();
});

test('opens the feedback of an item', async () => {
  await showSummary();
  await pressControl(new RegExp(`^${items[0].title}`));
  expect(screen.getByText(items[0].explanation)).toBeOnTheScreen();
});

test('tells a free learner who qualifies that they are ready', async () => {
  await showSummary({ skillProgress });
  expect(screen.getByText('Ready for level 2')).toBeOnTheScreen();
});

describe('the rating request', () => {
  test('is sent after leaving the Summary of a level-up', async () => {
    await showSummary({ skillProgress, entitlement: PURCHASED });
    expect(requestReview).not.toHaveBeenCalled();
    await pressControl('Back to Today');
    expect(requestReview).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['without a level-up', {}],
    [
      'a second time',
      { skillProgress, entitlement: PURCHASED, settings: { hasRequestedRating: true } },
    ],
  ])('is not sent %s', async (_, profile) => {
    await showSummary(profile);
    await pressControl('Back to Today');
    expect(requestReview).not.toHaveBeenCalled();
  });

  test('is recorded even when it rejects', async () => {
    jest.mocked(requestReview).mockRejectedValueOnce(new Error('Play services missing'));
    const app = await showSummary({ skillProgress, entitlement: PURCHASED });
    await pressControl('Back to Today');
    expect(getProfile(await restartApp(app)).settings.hasRequestedRating).toBe(true);
  });
});
