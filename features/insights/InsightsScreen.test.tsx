import { fireEvent, screen } from '@testing-library/react-native';

import { bundledCatalog } from '@/lib/content/bundledCatalog';
import { createSchedule } from '@/test/factories';
import { getReadableText } from '@/test/hostTree';
import { advanceTime, renderApp } from '@/test/renderApp';

const findErrorOption = (item, errorType) =>
  item.options.find((option) => option.errorType === errorType);
const itemsWithBothErrorTypes = bundledCatalog.scoredItems.filter(
  (item) => findErrorOption(item, 'falsePositive') && findErrorOption(item, 'falseNegative'),
);

function createErrorSchedules(errorType, count) {
  return itemsWithBothErrorTypes.slice(0, count).map((item, index) =>
    createSchedule(item, {
      firstOptionId: findErrorOption(item, errorType).id,
      firstAnswerDate: index < 40 ? '2027-01-01' : '2027-01-08',
    }),
  );
}

const falsePositiveSchedules = createErrorSchedules('falsePositive', 40);
const twoWeekProfile = { reviewSchedules: createErrorSchedules('falsePositive', 50) };
const renderInsights = (profile = {}, fontScale = 1) =>
  renderApp({
    url: '/insights',
    fontScale,
    profile: { reviewSchedules: falsePositiveSchedules, ...profile },
  });

test.each([
  ['falsePositive', 'You tend to read too much in'],
  ['falseNegative', 'You tend to miss signals'],
])('names a %s tendency', async (errorType, name) => {
  await renderInsights({ reviewSchedules: createErrorSchedules(errorType, 40) });
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test('uses only the latest 160 first answers', async () => {
  const laterItems = bundledCatalog.scoredItems
    .filter((item) => !itemsWithBothErrorTypes.includes(item))
    .slice(0, 160);
  await renderInsights({
    reviewSchedules: [...falsePositiveSchedules, ...laterItems.map((item) => createSchedule(item))],
  });
  expect(screen.getByText(/^You saw a meaning that wasn’t there 0 of/)).toBeOnTheScreen();
});

test('shows the missing answer count and no tendency', async () => {
  await renderInsights({ reviewSchedules: falsePositiveSchedules.slice(12) });
  expect(screen.getByText(/^Answer 12 more new moments/)).toBeOnTheScreen();
  expect(screen.queryByText(/You tend to/)).toBeNull();
});

test('leaves out an excluded item', async () => {
  await renderInsights({ excludedItemIds: [falsePositiveSchedules[0].itemId] });
  expect(screen.getByText(/^Answer 1 more new moment /)).toBeOnTheScreen();
});

test('shows cues and no figures with scoring off', async () => {
  await renderInsights({ settings: { scoringOn: false } });
  expect(screen.getByRole('heading', { name: 'Cues to revisit' })).toBeOnTheScreen();
  expect(getReadableText()).not.toMatch(/\d/);
});

test('leads from a cue to its glossary entry', async () => {
  const app = await renderInsights();
  fireEvent.press(screen.getAllByRole('button', { name: /Best answer in/ })[0]);
  await advanceTime();
  expect(app.getPathname()).toMatch(/^\/cue\//);
});

test('gives each chart a text equivalent for screen readers', async () => {
  await renderInsights(twoWeekProfile);
  expect(screen.getAllByLabelText(/^Week of 28 Dec:/)).toHaveLength(2);
});

test('replaces each chart with text at 200%', async () => {
  await renderInsights(twoWeekProfile, 2);
  expect(screen.getAllByText(/^Week of 28 Dec:/)).toHaveLength(2);
});
