import type { ScoredItem } from '../content/schema';
import type { LocalDate } from '../dates';
import type { SchedulesByItemId } from './schedule';
import type { ReviewSchedule } from '../storage/records';

interface Review {
  item: ScoredItem;
  schedule: ReviewSchedule;
}

function compareReviews({ schedule: first }: Review, { schedule: second }: Review): number {
  if (first.lastCredit !== second.lastCredit) return first.lastCredit - second.lastCredit;
  if (first.dueDate === second.dueDate) return 0;
  return first.dueDate < second.dueDate ? -1 : 1;
}

/** Returns up to `limit` due items, lowest last credit first, with one item per variant group. */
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

  const itemsByGroupId = new Map<string, ScoredItem>();
  for (const { item } of dueReviews.sort(compareReviews)) {
    if (itemsByGroupId.size === limit) break;
    const groupId = item.variantGroupId ?? item.id;
    if (!itemsByGroupId.has(groupId)) itemsByGroupId.set(groupId, item);
  }
  return [...itemsByGroupId.values()];
}
