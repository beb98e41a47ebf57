import {
  createItem,
  createItemBank,
  createPair,
  createPhotoItem,
  createScene,
  createText,
} from '../fixtures';
import { checkExplanationLengths, checkSceneLengths } from './wordCounts';

test.each([
  [60, 0],
  [61, 1],
])('an explanation of %i words has %i violations', (wordCount, expectedCount) => {
  const item = createItem({ explanation: createText(wordCount) });
  expect(checkExplanationLengths(createItemBank(item))).toHaveLength(expectedCount);
});

test.each([
  [19, 1],
  [20, 0],
  [70, 0],
  [71, 1],
])('a scene of %i words has %i violations', (wordCount, expectedCount) => {
  const lines = [{ speaker: 'Ana', deliveryNote: 'quietly', text: 'Hello.' }];
  const item = createItem({ scene: { ...createScene(createText(wordCount - 2)), lines } });
  expect(checkSceneLengths(createItemBank(item))).toHaveLength(expectedCount);
});

test.each([
  [9, 10, 1],
  [10, 10, 0],
  [70, 70, 0],
  [10, 71, 1],
])('scenes of %i and %i words have %i violations', (firstCount, secondCount, expectedCount) => {
  const item = createPair('A', {
    scene: createScene(createText(firstCount)),
    sceneB: createScene(createText(secondCount)),
  });
  expect(checkSceneLengths(createItemBank(item))).toHaveLength(expectedCount);
});

test('accepts a short context in a media item', () => {
  expect(
    checkSceneLengths(createItemBank(createPhotoItem({ scene: createScene('At lunch.') }))),
  ).toEqual([]);
});
