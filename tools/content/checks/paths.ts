import { isForAudience } from '@/lib/content/audience';
import { LEARNER_AUDIENCES } from '@/lib/content/constants';
import type { ContentBank, Path, PracticeStep, ScoredItem } from '@/lib/content/schema';

import { countAudienceRecords, countDistinctValues, getIds } from '../collections';
import type { Violation } from '../violation';

const MIN_STEP_COUNT = 7;
const MIN_ITEMS_PER_AUDIENCE = 3;

function getStructureErrors({ steps }: Path): string[] {
  const errors: string[] = [];
  if (steps.length < MIN_STEP_COUNT) {
    errors.push(`path has ${steps.length} steps, expected at least ${MIN_STEP_COUNT}`);
  }
  if (steps.some((step, index) => step.type === steps[index - 1]?.type)) {
    errors.push('lesson and practice steps must alternate');
  }
  if (countDistinctValues(getIds(steps)) < steps.length) errors.push('step ids must be unique');
  return errors;
}

function getPracticeErrors(
  path: Path,
  step: PracticeStep,
  itemsById: ReadonlyMap<string, ScoredItem>,
): string[] {
  const errors = step.itemIds
    .filter((id) => !itemsById.has(id))
    .map((id) => `${id} is not a scored item`);
  if (countDistinctValues(step.itemIds) < step.itemIds.length) {
    errors.push('itemIds must be unique');
  }
  const items = step.itemIds.flatMap((id) => itemsById.get(id) ?? []);
  for (const audience of LEARNER_AUDIENCES) {
    const itemCount = countAudienceRecords(items, audience);
    if (isForAudience(path, audience) && itemCount < MIN_ITEMS_PER_AUDIENCE) {
      errors.push(
        `${itemCount} items for ${audience}, expected at least ${MIN_ITEMS_PER_AUDIENCE}`,
      );
    }
  }
  return errors.map((error) => `step ${step.id}: ${error}`);
}

export function checkPaths(bank: ContentBank): Violation[] {
  const itemsById = new Map(bank.scoredItems.map((item) => [item.id, item]));
  return bank.paths.flatMap((path) => {
    const practiceErrors = path.steps
      .filter((step) => step.type === 'practice')
      .flatMap((step) => getPracticeErrors(path, step, itemsById));
    return [...getStructureErrors(path), ...practiceErrors].map((message): Violation => ({
      scope: 'paths',
      ids: [path.id],
      message,
    }));
  });
}
