import { createSeededRandom } from '@/lib/random';

import { createList, createVariantGroup } from '../fixtures';
import { assignSheets } from './assignSheets';
import { createItemQuestion } from './itemQuestions';

const ITEMS = createList(21, (index) => createVariantGroup(`group${index}`)).flat();

function createSheets(sheetCount?: number): ReturnType<typeof assignSheets> {
  const random = createSeededRandom(1);
  const questions = ITEMS.map((item) => createItemQuestion(item, 'whole', random));
  return assignSheets(questions, random, sheetCount);
}

test('assigns every item once', () => {
  const ids = createSheets(4).flatMap((sheet) =>
    sheet.questions.map((question) => question.sourceId),
  );
  expect(ids.sort()).toEqual(ITEMS.map((item) => item.id).sort());
});

test.each([3, 4, 7])('separates the items of a variant group over %i sheets', (sheetCount) => {
  for (const { questions } of createSheets(sheetCount)) {
    expect(new Set(questions.map((question) => question.exclusionKey)).size).toBe(questions.length);
  }
});

test('balances sheet sizes', () => {
  expect(createSheets(4).map((sheet) => sheet.questions.length)).toEqual([16, 16, 16, 15]);
});

test('defaults to as many sheets as the largest group has items', () => {
  expect(createSheets()).toHaveLength(3);
});

test('rejects a sheet count below the size of the largest group', () => {
  expect(() => createSheets(2)).toThrow('--sheet-count must be at least 3');
});

test('returns equal sheets for equal seeds', () => {
  expect(createSheets()).toEqual(createSheets());
});
