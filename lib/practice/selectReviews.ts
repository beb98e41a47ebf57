import { groupByKey } from '../arrays';
import { createVarietyPredicate, takeAcceptedItems } from './variety';
import { CREDITS } from '../content/constants';
import type { ScoredItem } from '../content/schema';
import type { LocalDate } from '../dates';
import type { ReviewSchedule } from '../storage/records';

/** Returns undefined for an item that the session cannot contain. */
export type ReviewItemLookup = (itemId: string) => ScoredItem | undefined;

/** Lazy, because a session takes only the first few items of a large backlog. */
function* iterateByPriority(
  dueSchedules: readonly ReviewSchedule[],
  findItem: ReviewItemLookup,
): Generator<ScoredItem> {
  for (const credit of CREDITS) {
    const schedules = dueSchedules.filter(({ lastCredit }) => lastCredit === credit);
    const schedulesByDate = groupByKey(schedules, ({ dueDate }) => dueDate);
    for (const dueDate of [...schedulesByDate.keys()].sort()) {
      yield* (schedulesByDate.get(dueDate) ?? []).flatMap(({ itemId }) => findItem(itemId) ?? []);
    }
  }
}

/** Returns up to `limit` due items, by last credit and then due date. */
export function selectReviews(
  schedules: readonly ReviewSchedule[],
  findItem: ReviewItemLookup,
  today: LocalDate,
  limit: number,
): ScoredItem[] {
  const dueSchedules = schedules.filter(({ dueDate }) => dueDate <= today);
  return takeAcceptedItems(
    iterateByPriority(dueSchedules, findItem),
    limit,
    createVarietyPredicate,
  );
}
