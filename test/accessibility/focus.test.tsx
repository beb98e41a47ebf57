import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { bundledCatalog } from '@/lib/content/bundledCatalog';

import { findThreeCreditItems, findItems, PURCHASED } from '../factories';
import { getReadableText } from '../hostTree';
import { answerItem, finishSession, pressControl, renderApp, renderSession } from '../renderApp';

const [textItem] = findThreeCreditItems(1);
const [photoItem] = findItems({ kind: 'choice', mediaType: 'photo', skill: 'bodyCues' });

/** Lays out every heading, and returns the texts of those that then took focus. */
function layOutHeadings() {
  const sendEvent = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mockClear();
  act(() => screen.getAllByRole('heading').forEach(({ props }) => props.onLayout?.()));
  return sendEvent.mock.calls.map(([element]) => element.props.children);
}

test('focus moves to the feedback', async () => {
  const app = await renderSession([textItem]);
  layOutHeadings();
  await answerItem(app, 0);
  expect(layOutHeadings()).toEqual(['Another way to read it']);
});

test('focus moves to the top of the next item', async () => {
  await answerItem(await renderSession([textItem, photoItem]), 1);
  layOutHeadings();
  await pressControl('Next');
  expect(layOutHeadings()).toEqual(['Facial and body cues']);
});

test('focus moves to the Summary', async () => {
  await finishSession(await renderSession([textItem]));
  expect(layOutHeadings()).toEqual(['1 moment read']);
});

test('focus moves to the next story step', async () => {
  await renderApp({ url: '/story/airport', profile: { entitlement: PURCHASED } });
  layOutHeadings();
  await pressControl('Next');
  expect(layOutHeadings()).toEqual([bundledCatalog.findStory('airport').steps[1].title]);
});

test('a second layout does not move focus again', async () => {
  await renderSession([textItem]);
  layOutHeadings();
  expect(layOutHeadings()).toEqual([]);
});

test.each([
  { kind: 'choice', mediaType: 'photo' },
  { kind: 'choice', mediaType: 'video' },
  { kind: 'whatChanged', mediaType: 'photo' },
])('the description of a $mediaType $kind item precedes its options', async (fields) => {
  const [item] = findItems(fields);
  await renderSession([item]);
  const [, followingText] = getReadableText().split(item.descriptionB ?? item.description);
  expect(item.options.filter(({ text }) => !followingText.includes(text))).toEqual([]);
});
