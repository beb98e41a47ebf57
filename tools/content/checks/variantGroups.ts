import { groupByKey } from '@/lib/arrays';
import { SKILLS } from '@/lib/content/constants';
import type { ContentBank, ScoredItem } from '@/lib/content/schema';

import { getElement } from '../../common/lookup';
import { formatPercentage, getPercentage } from '../../common/statistics';
import { countDistinctValues, getIds } from '../collections';
import { getFullCreditOptions, getSkillItems } from '../items';
import type { Violation } from '../violation';

const MIN_GROUPED_PERCENTAGE = 85;
const SHARED_FIELDS = ['skill', 'audience', 'kind'] as const;

function getVariantGroups(items: readonly ScoredItem[]): ScoredItem[][] {
  const groupedItems = items.filter((item) => item.variantGroupId !== undefined);
  return [...groupByKey(groupedItems, (item) => item.variantGroupId).values()];
}

function getGroupErrors(group: ScoredItem[]): string[] {
  const errors = SHARED_FIELDS.filter(
    (field) => countDistinctValues(group.map((item) => item[field])) > 1,
  ).map((field) => `items differ in ${field}`);
  if (countDistinctValues(group.map((item) => item.level)) < group.length) {
    errors.push('items share a level');
  }
  if (countDistinctValues(group.map((item) => getIds(item.options).sort().join())) > 1) {
    errors.push('items differ in option ids');
  }
  const bestOptions = getFullCreditOptions(group);
  for (const { id } of getElement(group, 0).options) {
    const bestCount = bestOptions.filter((option) => option.id === id).length;
    if (bestCount !== 1) errors.push(`option ${id} is best ${bestCount} times, expected once`);
  }
  return errors;
}

/** Returns the percentage of `choice` and `whatChanged` items that are in a valid group. */
export function getGroupedPercentage(items: readonly ScoredItem[]): number {
  const eligibleItems = items.filter((item) => item.kind !== 'pair');
  const validGroups = getVariantGroups(eligibleItems).filter(
    (group) => getGroupErrors(group).length === 0,
  );
  const groupedItems = new Set(validGroups.flat());
  return getPercentage(eligibleItems, (item) => groupedItems.has(item));
}

export function checkVariantGroups(bank: ContentBank): Violation[] {
  return getVariantGroups(bank.scoredItems).flatMap((group) => {
    const { skill, variantGroupId } = getElement(group, 0);
    return getGroupErrors(group).map((error) => ({
      scope: skill,
      ids: getIds(group),
      message: `variant group ${variantGroupId}: ${error}`,
    }));
  });
}

export function checkVariantCoverage(bank: ContentBank): Violation[] {
  return SKILLS.flatMap((skill) => {
    const percentage = getGroupedPercentage(getSkillItems(bank, skill));
    const message = `${formatPercentage(percentage)} of choice and whatChanged items are in a complete variant group, expected at least ${MIN_GROUPED_PERCENTAGE}%`;
    return percentage < MIN_GROUPED_PERCENTAGE ? [{ scope: skill, ids: [], message }] : [];
  });
}
