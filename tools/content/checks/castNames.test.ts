import { createItem, createItemBank, createPhotoItem, joinMessages } from '../fixtures';
import { checkCastNames } from './castNames';

test('accepts a cast name that the description uses', () => {
  const item = createPhotoItem({ castNames: ['Tessa'], description: 'Tessa raises her brows.' });
  expect(checkCastNames(createItemBank(item))).toEqual([]);
});

test.each([
  { item: createPhotoItem(), expectedMessage: 'castNames is required with media' },
  {
    item: createItem({ castNames: ['Tessa'] }),
    expectedMessage: 'castNames is not allowed without media',
  },
  {
    item: createPhotoItem({ castNames: ['Tessa'] }),
    expectedMessage: 'cast name Tessa is not in the scene or a description',
  },
])('reports "$expectedMessage"', ({ item, expectedMessage }) => {
  expect(joinMessages(checkCastNames(createItemBank(item)))).toBe(expectedMessage);
});
