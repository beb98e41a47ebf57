import { createEligibilityPredicate, type EligibilityRecords } from './access';
import { isForAudience } from '../content/audience';
import type { Catalog } from '../content/catalog';
import type { LearnerAudience } from '../content/constants';
import type { Path, PathStep, PracticeStep, ScoredItem } from '../content/schema';
import type { PathProgress } from '../storage/records';

export interface PathStatus {
  completedSteps: PathStep[];
  /** The first step that is not done. Undefined when the path is finished. */
  nextStep: PathStep | undefined;
}

function getCompletedStepIds(records: readonly PathProgress[], pathId: string): string[] {
  return records.find((record) => record.pathId === pathId)?.completedStepIds ?? [];
}

export function getPathStatus(path: Path, records: readonly PathProgress[]): PathStatus {
  const completedStepIds = getCompletedStepIds(records, path.id);
  return {
    completedSteps: path.steps.filter((step) => completedStepIds.includes(step.id)),
    nextStep: path.steps.find((step) => !completedStepIds.includes(step.id)),
  };
}

export function markStepCompleted(
  records: readonly PathProgress[],
  pathId: string,
  stepId: string,
): PathProgress[] {
  const completedStepIds = [...new Set([...getCompletedStepIds(records, pathId), stepId])];
  return [...records.filter((record) => record.pathId !== pathId), { pathId, completedStepIds }];
}

/** Returns the most recently advanced path that has steps left. */
export function findPathInProgress(
  records: readonly PathProgress[],
  catalog: Catalog,
  audience: LearnerAudience,
): Path | undefined {
  return records
    .flatMap((record) => catalog.findPath(record.pathId) ?? [])
    .findLast((path) => isForAudience(path, audience) && getPathStatus(path, records).nextStep);
}

export function getStepItems(
  step: PracticeStep,
  catalog: Catalog,
  records: EligibilityRecords,
): ScoredItem[] {
  return step.itemIds
    .flatMap((itemId) => catalog.findScoredItem(itemId) ?? [])
    .filter(createEligibilityPredicate(records));
}
