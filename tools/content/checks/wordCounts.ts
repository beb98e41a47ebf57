import { sumValues } from '@/lib/arrays';
import type { ContentBank } from '@/lib/content/schema';

import { getAllItems, isTextItem } from '../items';
import { countSceneWords, getScenes, splitWords } from '../text';
import { checkEachItem, type Violation } from '../violation';

const MAX_EXPLANATION_WORDS = 60;
const MAX_WORDS_PER_SCENE = 70;
const MIN_SCENE_WORDS_PER_ITEM = 20;

export function checkExplanationLengths(bank: ContentBank): Violation[] {
  return checkEachItem(getAllItems(bank), (item) => {
    const wordCount = splitWords(item.explanation).length;
    if (wordCount <= MAX_EXPLANATION_WORDS) return [];
    return [`explanation has ${wordCount} words, expected at most ${MAX_EXPLANATION_WORDS}`];
  });
}

export function checkSceneLengths(bank: ContentBank): Violation[] {
  return checkEachItem([...bank.scoredItems.filter(isTextItem), ...bank.outLoudItems], (item) => {
    const wordCounts = getScenes(item).map(countSceneWords);
    const totalWordCount = sumValues(wordCounts);
    if (totalWordCount < MIN_SCENE_WORDS_PER_ITEM) {
      return [
        `scene text has ${totalWordCount} words, expected at least ${MIN_SCENE_WORDS_PER_ITEM}`,
      ];
    }
    return wordCounts
      .filter((wordCount) => wordCount > MAX_WORDS_PER_SCENE)
      .map((wordCount) => `scene has ${wordCount} words, expected at most ${MAX_WORDS_PER_SCENE}`);
  });
}
