import { findThreeCreditItems, createSession } from './factories';
import { getAccessibleElements, getHostElements } from './hostTree';
import { answerItem, navigateTo, pressControl, renderApp } from './renderApp';

/** A re-render gives a native element a new props object. */
function getCoveredScreenProps() {
  const visibleElements = new Set(getAccessibleElements());
  return getHostElements()
    .filter((element) => element.type === 'RNSScreen' && !visibleElements.has(element))
    .flatMap((coveredScreen) => getHostElements(coveredScreen).map(({ props }) => props));
}

test('an answer re-renders nothing outside the session', async () => {
  const app = await renderApp({ profile: { sessions: [createSession(findThreeCreditItems(3))] } });
  for (const label of ['Library', 'Settings', 'Skills']) await pressControl(label, 'tab');
  await navigateTo('/skill/tone');
  await navigateTo('/session/session-1');
  const propsBefore = getCoveredScreenProps();

  await answerItem(app, 1);

  expect(propsBefore.length).toBeGreaterThan(500);
  expect(
    getCoveredScreenProps().filter((props, index) => props !== propsBefore[index]),
  ).toHaveLength(0);
});
