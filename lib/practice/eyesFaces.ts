import { groupByKey, sumValues } from '../arrays';
import { getBestOption } from '../content/options';
import type { EyesFacesItem, Option } from '../content/schema';
import { shuffleArray, type RandomSource } from '../random';

export const EYES_FACES_ITEM_COUNT = 20;

export interface EyesFacesAnswer {
  item: EyesFacesItem;
  eyesOption: Option;
  faceOption: Option;
}

export interface EyesFacesCredits {
  eyesCredit: number;
  faceCredit: number;
}

/** Draws one item per feeling in rotation, so the counts of any two feelings differ by at most 1. */
export function buildEyesFacesRun(
  pool: readonly EyesFacesItem[],
  random: RandomSource,
): EyesFacesItem[] {
  const itemsByFeeling = groupByKey(shuffleArray(pool, random), (item) => getBestOption(item).id);
  const items = [...itemsByFeeling.values()]
    .flatMap((feelingItems) => feelingItems.map((item, roundIndex) => ({ item, roundIndex })))
    .sort((first, second) => first.roundIndex - second.roundIndex)
    .slice(0, EYES_FACES_ITEM_COUNT)
    .map(({ item }) => ({ ...item, options: shuffleArray(item.options, random) }));
  return shuffleArray(items, random);
}

export function sumEyesFacesCredits(answers: readonly EyesFacesAnswer[]): EyesFacesCredits {
  return {
    eyesCredit: sumValues(answers.map((answer) => answer.eyesOption.credit)),
    faceCredit: sumValues(answers.map((answer) => answer.faceOption.credit)),
  };
}

/** Returns [feeling label, answers] entries in alphabetical order. */
export function groupAnswersByFeeling(
  answers: readonly EyesFacesAnswer[],
): [string, EyesFacesAnswer[]][] {
  return [...groupByKey(answers, ({ item }) => getBestOption(item).text)].sort(
    ([first], [second]) => (first < second ? -1 : 1),
  );
}
