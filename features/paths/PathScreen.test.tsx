import { screen } from '@testing-library/react-native';

import { bundledCatalog } from '@/lib/content/bundledCatalog';
import { PURCHASED } from '@/test/factories';
import { finishSession, pressControl, renderApp } from '@/test/renderApp';

const [path] = bundledCatalog.paths;
const url = `/path/${path.id}`;

test('shows a free learner every step title', async () => {
  await renderApp({ url });
  expect(screen.getAllByRole('button', { name: /^Step \d+,.*Locked$/ })).toHaveLength(
    path.steps.length,
  );
});

test('opens Unlock from a locked step', async () => {
  const app = await renderApp({ url });
  await pressControl(/^Step 2,/);
  expect(app.getPathname()).toBe('/unlock');
});

test('marks a lesson done and offers the next step', async () => {
  await renderApp({ url, profile: { entitlement: PURCHASED } });
  await pressControl('Start the path');
  await pressControl('Mark as done');
  expect(screen.getByRole('button', { name: 'Continue with step 2' })).toBeOnTheScreen();
});

test('returns from a practice set with its step done', async () => {
  const app = await renderApp({ url, profile: { entitlement: PURCHASED } });
  await pressControl(/^Step 2,/);
  await finishSession(app);
  await pressControl('Back to the path');
  expect(screen.getByRole('button', { name: /^Step 2,.*done$/ })).toBeOnTheScreen();
});

test('completes a practice step whose items are all excluded', async () => {
  await renderApp({
    url,
    profile: { entitlement: PURCHASED, excludedItemIds: path.steps[1].itemIds },
  });
  await pressControl(/^Step 2,/);
  expect(screen.getByRole('button', { name: /^Step 2,.*done$/ })).toBeOnTheScreen();
});

test('leads from a finished path to the list', async () => {
  const pathProgress = [{ pathId: path.id, completedStepIds: path.steps.map(({ id }) => id) }];
  await renderApp({ url, profile: { entitlement: PURCHASED, pathProgress } });
  await pressControl('Choose another path');
  expect(
    screen.getByRole('button', { name: new RegExp(`^${path.title}.*Done$`) }),
  ).toBeOnTheScreen();
});
