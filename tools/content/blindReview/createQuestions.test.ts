import { createSeededRandom, type RandomSource } from '@/lib/random';

import {
  createBank,
  createEyesFacesItem,
  createItem,
  createItemBank,
  createList,
  createPair,
  createPhotoItem,
} from '../fixtures';
import { createQuestions } from './createQuestions';

const ITEMS = createList(30, (index) => createItem({ id: `item-${index}` }));
const EYES_FACES_BANK = createBank({ eyesFacesItems: [createEyesFacesItem()] });

let random: RandomSource;
beforeEach(() => {
  random = createSeededRandom(1);
});

function getExpectedLabels(questions: ReturnType<typeof createQuestions>): Set<string> {
  const expectedChoices = questions
    .flatMap((question) => question.choices)
    .filter((choice) => choice.isExpected);
  return new Set(expectedChoices.map((choice) => choice.label));
}

test('shuffles options', () => {
  const questions = createQuestions(createItemBank(...ITEMS), 'whole', {}, random);
  expect(getExpectedLabels(questions)).toEqual(new Set(['A', 'B', 'C']));
});

test('keeps the order of pair options', () => {
  const bank = createItemBank(...createList(20, () => createPair('B')));
  expect(getExpectedLabels(createQuestions(bank, 'whole', {}, random))).toEqual(new Set(['B']));
});

test('limits the questions to the sample size', () => {
  expect(
    createQuestions(createItemBank(...ITEMS), 'whole', { sampleSize: 5 }, random),
  ).toHaveLength(5);
});

test.each([{ scopes: ['bodyCues'] }, { ids: ['photo'] }, { media: 'only' }, { level: 2 }] as const)(
  'applies the selection %j',
  (selection) => {
    const bank = createItemBank(createItem(), createPhotoItem({ id: 'photo', level: 2 }));
    expect(createQuestions(bank, 'whole', selection, random)).toMatchObject([
      { sourceId: 'photo' },
    ]);
  },
);

test('rejects an unknown id', () => {
  expect(() => createQuestions(createBank(), 'whole', { ids: ['absent'] }, random)).toThrow(
    'unknown ids: absent',
  );
});

test('gives the eyes and face questions of an item one exclusion key', () => {
  const questions = createQuestions(EYES_FACES_BANK, 'whole', { scopes: ['eyesFaces'] }, random);
  expect(questions.map((question) => question.exclusionKey)).toEqual(['eyes-1', 'eyes-1']);
});

test('excludes eye crops from the appearance review', () => {
  expect(createQuestions(EYES_FACES_BANK, 'appearance', {}, random)).toMatchObject([
    { imagePanels: [{ asset: 'faces/face.webp' }] },
  ]);
});

test.each([
  { expectedLabel: 'A', orderPattern: /Hard prompt[^]*Easy prompt/ },
  { expectedLabel: 'B', orderPattern: /Easy prompt[^]*Hard prompt/ },
])(
  'expects $expectedLabel when that exercise has the higher level',
  ({ expectedLabel, orderPattern }) => {
    const bank = createItemBank(
      createItem({ id: 'easy', prompt: 'Easy prompt' }),
      createItem({ id: 'hard', level: 6, prompt: 'Hard prompt' }),
    );
    const questions = createList(20, () => createQuestions(bank, 'difficulty', {}, random))
      .flat()
      .filter(({ body }) => orderPattern.test(body));
    expect(getExpectedLabels(questions)).toEqual(new Set([expectedLabel]));
  },
);
