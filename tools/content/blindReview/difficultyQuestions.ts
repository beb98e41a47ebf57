import type { ScoredItem } from '@/lib/content/schema';
import { getVariantKey } from '@/lib/content/variants';
import { type RandomSource, shuffleArray } from '@/lib/random';

import { isTextItem } from '../items';
import { createItemQuestion } from './itemQuestions';
import type { Question } from './types';

const MIN_HARD_LEVEL = 5;

function formatExercise(heading: string, item: ScoredItem, random: RandomSource): string {
  const { body, choices } = createItemQuestion(item, 'whole', random);
  return [`### ${heading}`, body, ...choices.map((choice) => `- ${choice.text}`)].join('\n');
}

function createComparison(
  easyItem: ScoredItem,
  hardItem: ScoredItem,
  random: RandomSource,
): Question {
  const [firstItem, secondItem] = random() < 0.5 ? [easyItem, hardItem] : [hardItem, easyItem];
  return {
    sourceId: `${firstItem.id} (first), ${secondItem.id} (second)`,
    category: easyItem.skill,
    exclusionKey: easyItem.id,
    body: [
      formatExercise('First exercise', firstItem, random),
      formatExercise('Second exercise', secondItem, random),
      '**Which exercise is harder?**',
    ].join('\n\n'),
    imagePanels: [],
    choices: [
      { label: 'A', text: 'The first', isExpected: firstItem === hardItem },
      { label: 'B', text: 'The second', isExpected: secondItem === hardItem },
    ],
  };
}

/** Pairs level-1 text items with hard ones of the same skill, using each variant group once. */
export function createDifficultyQuestions(
  items: readonly ScoredItem[],
  random: RandomSource,
): Question[] {
  const textItems = shuffleArray(items.filter(isTextItem), random);
  const hardItems = textItems.filter((item) => item.level >= MIN_HARD_LEVEL);
  const usedVariantKeys = new Set<string>();
  const questions: Question[] = [];
  for (const easyItem of textItems.filter((item) => item.level === 1)) {
    if (usedVariantKeys.has(getVariantKey(easyItem))) continue;
    usedVariantKeys.add(getVariantKey(easyItem));
    const hardItem = hardItems.find(
      (item) => item.skill === easyItem.skill && !usedVariantKeys.has(getVariantKey(item)),
    );
    if (!hardItem) continue;
    usedVariantKeys.add(getVariantKey(hardItem));
    questions.push(createComparison(easyItem, hardItem, random));
  }
  return questions;
}
