import {
  type Audience,
  AUDIENCES,
  LEARNER_AUDIENCES,
  LEVELS,
  type Skill,
} from '@/lib/content/constants';
import type { ContentBank, ScoredItem } from '@/lib/content/schema';

import { formatPercentage } from '../common/statistics';
import { getChatPercentage } from './checks/chatShare';
import {
  formatHeuristicResult,
  measureLongerScene,
  measureOptionHeuristics,
} from './checks/heuristics';
import { getKindPercentage } from './checks/kindShares';
import { measureMedia } from './checks/mediaBudgets';
import { getNullSignalPercentage } from './checks/nullSignals';
import { countBestSides } from './checks/pairBalance';
import { getGroupedPercentage } from './checks/variantGroups';
import { countAudienceRecords } from './collections';
import type { FileSizes } from './files';
import { getSkillItems, INTERPRETATION_SKILLS } from './items';
import type { Scope } from './violation';

const LABEL_WIDTH = 28;

type Figure = [label: string, value: string | number];

function getAudienceFigures(records: readonly { audience: Audience }[]): Figure[] {
  return [
    ['total', records.length],
    ...LEARNER_AUDIENCES.map((audience): Figure => [
      `for ${audience}`,
      countAudienceRecords(records, audience),
    ]),
  ];
}

function getItemFigures(items: readonly ScoredItem[]): Figure[] {
  const { sideACount, sideBCount } = countBestSides(items);
  const heuristicResults = [...measureOptionHeuristics(items), measureLongerScene(items)];
  return [
    ['scored items', items.length],
    [
      'pair',
      `${formatPercentage(getKindPercentage(items, 'pair'))} (A best ${sideACount}, B best ${sideBCount})`,
    ],
    ['whatChanged', formatPercentage(getKindPercentage(items, 'whatChanged'))],
    ['in a complete variant group', formatPercentage(getGroupedPercentage(items))],
    ['chat, of text items', formatPercentage(getChatPercentage(items))],
    ...heuristicResults.map((result): Figure => [result.name, formatHeuristicResult(result)]),
  ];
}

function getLevelFigures(items: readonly ScoredItem[], skill: Skill): Figure[] {
  return LEVELS.map((level) => {
    const counts = AUDIENCES.map(
      (audience) =>
        `${items.filter((item) => item.level === level && item.audience === audience).length} ${audience}`,
    ).join(', ');
    if (!INTERPRETATION_SKILLS.includes(skill)) return [`level ${level}`, counts];
    const nullSignals = LEARNER_AUDIENCES.map(
      (audience) =>
        `${formatPercentage(getNullSignalPercentage(items, level, audience))} ${audience}`,
    ).join(', ');
    return [`level ${level}`, `${counts}; null-signal ${nullSignals}`];
  });
}

function getMediaFigures(mediaSizes: FileSizes): Figure[] {
  return measureMedia(mediaSizes).map(({ label, size, unit }) => [
    label,
    Number.isNaN(size) ? 'n/a' : `${size.toFixed(1)} ${unit}`,
  ]);
}

function getScopeFigures(bank: ContentBank, mediaSizes: FileSizes, scope: Scope): Figure[] {
  switch (scope) {
    case 'eyesFaces':
      return getAudienceFigures(bank.eyesFacesItems);
    case 'outLoud':
      return getAudienceFigures(bank.outLoudItems);
    case 'paths':
    case 'stories':
      return getAudienceFigures(bank[scope]);
    case 'bank':
      return [
        ...getItemFigures(bank.scoredItems),
        ['glossary entries', bank.glossaryEntries.length],
        ...getMediaFigures(mediaSizes),
      ];
    default: {
      const items = getSkillItems(bank, scope);
      return [...getItemFigures(items), ...getLevelFigures(items, scope)];
    }
  }
}

export function formatScopeFigures(bank: ContentBank, mediaSizes: FileSizes, scope: Scope): string {
  const lines = getScopeFigures(bank, mediaSizes, scope).map(
    ([label, value]) => `  ${label.padEnd(LABEL_WIDTH)} ${value}`,
  );
  return [scope, ...lines].join('\n');
}
