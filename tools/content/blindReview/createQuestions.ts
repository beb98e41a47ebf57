import type { ContentBank, ScoredItem } from '@/lib/content/schema';
import { type RandomSource, shuffleArray } from '@/lib/random';

import { isTextItem } from '../items';
import { createAppearanceQuestions } from './appearanceQuestions';
import { createDifficultyQuestions } from './difficultyQuestions';
import { createEyesFacesQuestions, createItemQuestion, type ItemReviewType } from './itemQuestions';
import { assertIdsExist, selectItems } from './selection';
import type { Question, ReviewSelection, ReviewType } from './types';

function isEligibleItem(item: ScoredItem, type: ItemReviewType): boolean {
  if (type === 'whole') return true;
  return type === 'options' ? item.kind === 'choice' : !isTextItem(item);
}

function createCandidates(
  bank: ContentBank,
  type: ReviewType,
  selection: ReviewSelection,
  random: RandomSource,
): Question[] {
  if (type === 'appearance') return createAppearanceQuestions(bank, selection);
  const scoredItems = selectItems(bank.scoredItems, selection);
  if (type === 'difficulty') return createDifficultyQuestions(scoredItems, random);

  // Eyes & Faces items are reviewed only when the selection names their scope or their ids.
  const eyesFacesItems =
    selection.scopes || selection.ids ? selectItems(bank.eyesFacesItems, selection) : [];
  return [
    ...scoredItems
      .filter((item) => isEligibleItem(item, type))
      .map((item) => createItemQuestion(item, type, random)),
    ...eyesFacesItems.flatMap((item) => createEyesFacesQuestions(item, type, random)),
  ];
}

/** Returns a random sample of `selection.sampleSize` questions, or all of them when it is unset. */
export function createQuestions(
  bank: ContentBank,
  type: ReviewType,
  selection: ReviewSelection,
  random: RandomSource,
): Question[] {
  assertIdsExist(bank, selection.ids ?? []);
  const candidates = createCandidates(bank, type, selection, random);
  if (candidates.length === 0)
    throw new Error(`No content matches the selection for --type ${type}`);
  return shuffleArray(candidates, random).slice(0, selection.sampleSize);
}
