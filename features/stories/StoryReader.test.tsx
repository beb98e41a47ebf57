import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { bundledCatalog } from '@/lib/content/bundledCatalog';
import { PURCHASED } from '@/test/factories';
import { advanceTime, pressControl, renderApp, restartApp } from '@/test/renderApp';

const story = bundledCatalog.findStory('dentist');
const renderStory = () => renderApp({ url: '/story/dentist', profile: { entitlement: PURCHASED } });
const getStepHeading = (index) => screen.getByRole('heading', { name: story.steps[index].title });

test('moves with Next and Back', async () => {
  await renderStory();
  for (const label of ['Next', 'Next', 'Back']) await pressControl(label);
  expect(getStepHeading(1)).toBeOnTheScreen();
});

test.each([
  [-120, 2],
  [120, 0],
  [-30, 1],
])('a swipe of %i dp from step index 1 shows index %i', async (translationX, expectedIndex) => {
  await renderStory();
  await pressControl('Next');
  act(() => fireGestureHandler(getByGestureTestId('story-swipe'), [{ translationX }]));
  await advanceTime();
  expect(getStepHeading(expectedIndex)).toBeOnTheScreen();
});

test('closes from the last step', async () => {
  const app = await renderStory();
  for (let index = 1; index < story.steps.length; index++) await pressControl('Next');
  await pressControl('Finish');
  expect(app.getPathname()).toBe('/');
});

test('lists a bookmarked story first after a restart', async () => {
  const app = await renderStory();
  await pressControl(/^Bookmark/);
  await restartApp(app, '/library?section=stories');
  expect(screen.getAllByRole('button', { name: /steps$/ })[0]).toHaveAccessibleName(
    new RegExp(story.title),
  );
});
