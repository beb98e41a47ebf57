import { groupByKey } from '../arrays';
import type { SchedulesByItemId } from './schedule';
import { createVarietyPredicate, takeAcceptedItems } from './variety';
import { CREDITS } from '../content/constants';
import type { ScoredItem } from '../content/schema';
import type { LocalDate } from '../dates';
import type { ReviewSchedule } from '../storage/records';

interface Review {
  item: ScoredItem;
  schedule: ReviewSchedule;
}

/** Sorts the distinct dates, not the reviews, so the cost is linear in the size of the backlog. */
function sortByDueDate(reviews: readonly Review[]): Review[] {
  const reviewsByDate = groupByKey(reviews, ({ schedule }) => schedule.dueDate);
  return [...reviewsByDate.keys()].sort().flatMap((date) => reviewsByDate.get(date) ?? []);
}

/** Returns up to `limit` due items, by last credit and then due date. */
export function selectReviews(
  pool: readonly ScoredItem[],
  schedules: SchedulesByItemId,
  today: LocalDate,
  limit: number,
): ScoredItem[] {
  const dueReviews: Review[] = [];
  for (const item of pool) {
    const schedule = schedules.get(item.id);
    if (schedule && schedule.dueDate <= today) dueReviews.push({ item, schedule });
  }

  const orderedItems = CREDITS.flatMap((credit) =>
    sortByDueDate(dueReviews.filter(({ schedule }) => schedule.lastCredit === credit)),
  ).map(({ item }) => item);
  return takeAcceptedItems(orderedItems, limit, createVarietyPredicate);
}
