import { SKILLS } from '@/lib/content/constants';
import type { ContentBank, ScoredItem } from '@/lib/content/schema';

import { formatPercentage, getMean, getPercentage } from '../../common/statistics';
import { getSkillItems, isTextItem } from '../items';
import { getEvidenceTexts, getScenes, getSceneTexts, splitWords } from '../text';
import type { Scope, Violation } from '../violation';

// Allowed distances from chance in either direction, in percentage points.
const BANK_TOLERANCE_POINTS = 5;
const SKILL_TOLERANCE_POINTS = 10;
const PAIR_TOLERANCE_POINTS = 10;

interface HeuristicResult {
  name: string;
  hitPercentage: number;
  chancePercentage: number;
}

interface Heuristic {
  name: string;
  /** Returns one value for each option of `item`, in order. */
  getValues: (item: ScoredItem) => number[];
  pickValue: (...values: number[]) => number;
}

function getOptionLengths(item: ScoredItem): number[] {
  return item.options.map((option) => option.text.length);
}

function getSharedWordCounts(item: ScoredItem): number[] {
  const sceneWords = new Set(getEvidenceTexts(item).flatMap(splitWords));
  return item.options.map(
    (option) => new Set(splitWords(option.text).filter((word) => sceneWords.has(word))).size,
  );
}

function getSceneLengths(item: ScoredItem): number[] {
  return getScenes(item).map((scene) => getSceneTexts(scene).join(' ').length);
}

const OPTION_HEURISTICS: readonly Heuristic[] = [
  { name: 'most characters', getValues: getOptionLengths, pickValue: Math.max },
  { name: 'fewest characters', getValues: getOptionLengths, pickValue: Math.min },
  { name: 'most shared words', getValues: getSharedWordCounts, pickValue: Math.max },
  { name: 'fewest shared words', getValues: getSharedWordCounts, pickValue: Math.min },
];
const LONGER_SCENE_HEURISTIC: Heuristic = {
  name: 'longer scene of a pair',
  getValues: getSceneLengths,
  pickValue: Math.max,
};

/** Tied options split the point. */
function getHitPercentage(item: ScoredItem, heuristic: Heuristic): number {
  const values = heuristic.getValues(item);
  const pickedValue = heuristic.pickValue(...values);
  const pickedOptions = item.options.filter((_, index) => values[index] === pickedValue);
  return getPercentage(pickedOptions, (option) => option.credit === 1);
}

function measureHeuristic(items: readonly ScoredItem[], heuristic: Heuristic): HeuristicResult {
  return {
    name: heuristic.name,
    hitPercentage: getMean(items.map((item) => getHitPercentage(item, heuristic))),
    chancePercentage: getMean(items.map((item) => 100 / item.options.length)),
  };
}

export function measureOptionHeuristics(items: readonly ScoredItem[]): HeuristicResult[] {
  const eligibleItems = items.filter((item) => item.kind !== 'pair');
  return OPTION_HEURISTICS.map((heuristic) => measureHeuristic(eligibleItems, heuristic));
}

export function measureLongerScene(items: readonly ScoredItem[]): HeuristicResult {
  const textPairs = items.filter((item) => item.kind === 'pair' && isTextItem(item));
  return measureHeuristic(textPairs, LONGER_SCENE_HEURISTIC);
}

export function formatHeuristicResult(result: HeuristicResult): string {
  return `${formatPercentage(result.hitPercentage)} (chance ${formatPercentage(result.chancePercentage)})`;
}

function checkResults(
  scope: Scope,
  results: readonly HeuristicResult[],
  tolerance: number,
): Violation[] {
  return results
    .filter((result) => Math.abs(result.hitPercentage - result.chancePercentage) > tolerance)
    .map((result) => ({
      scope,
      ids: [],
      message: `heuristic "${result.name}" scores ${formatHeuristicResult(result)}, expected within ${tolerance} points of chance`,
    }));
}

export function checkHeuristics(bank: ContentBank): Violation[] {
  return [
    ...SKILLS.flatMap((skill) =>
      checkResults(
        skill,
        measureOptionHeuristics(getSkillItems(bank, skill)),
        SKILL_TOLERANCE_POINTS,
      ),
    ),
    ...checkResults('bank', measureOptionHeuristics(bank.scoredItems), BANK_TOLERANCE_POINTS),
    ...checkResults('bank', [measureLongerScene(bank.scoredItems)], PAIR_TOLERANCE_POINTS),
  ];
}
