import {
  createItem,
  createItemBank,
  createPair,
  createPhotoItem,
  createScene,
  joinMessages,
} from '../fixtures';
import { checkSides } from './sides';

test('accepts complete items', () => {
  expect(checkSides(createItemBank(createItem(), createPair('A'), createPhotoItem()))).toEqual([]);
});

test.each([
  ['sceneB is required', createItem({ kind: 'whatChanged' })],
  ['sceneB is not allowed', createItem({ sceneB: createScene() })],
  ['mediaAssetB is required', createPhotoItem({ kind: 'pair' })],
  ['descriptionB is required', createPhotoItem({ kind: 'pair' })],
  ['description is required', createPhotoItem({ description: undefined })],
  ['does not match mediaType video', createPhotoItem({ mediaType: 'video' })],
  ['a bodyCues item requires media', createItem({ skill: 'bodyCues' })],
])('reports "%s"', (expectedMessage, item) => {
  expect(joinMessages(checkSides(createItemBank(item)))).toContain(expectedMessage);
});
