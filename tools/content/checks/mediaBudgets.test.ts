import { createList, joinMessages } from '../fixtures';
import { checkMediaBudgets } from './mediaBudgets';

test('accepts files at the size limits', () => {
  expect(
    checkMediaBudgets(
      new Map([
        ['a.webp', 50_000],
        ['a.mp4', 200_000],
      ]),
    ),
  ).toEqual([]);
});

test.each([
  ['mean still size', new Map([['a.webp', 51_000]])],
  ['mean video size', new Map([['a.mp4', 201_000]])],
  ['total media size', new Map(createList(901, (index) => [`${index}.webp`, 50_000]))],
])('rejects an excessive %s', (label, mediaSizes) => {
  expect(joinMessages(checkMediaBudgets(mediaSizes))).toContain(label);
});
