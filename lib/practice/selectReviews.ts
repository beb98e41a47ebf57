import { groupByKey } from '../arrays';
import type { ScoredItem } from '../content/schema';
import type { LocalDate } from '../dates';
import type { SchedulesByItemId } from './schedule';

const NOT_DUE_KEY = '';

/** Returns up to `limit` due items, by last credit and then due date, one per variant group. */
export function selectReviews(
  pool: readonly ScoredItem[],
  schedules: SchedulesByItemId,
  today: LocalDate,
  limit: number,
): ScoredItem[] {
  // Sorting the distinct keys, not the items, keeps the cost linear in the size of the backlog.
  const itemsBySortKey = groupByKey(pool, (item) => {
    const schedule = schedules.get(item.id);
    const isDue = schedule && schedule.dueDate <= today;
    return isDue ? `${schedule.lastCredit} ${schedule.dueDate}` : NOT_DUE_KEY;
  });
  itemsBySortKey.delete(NOT_DUE_KEY);
  const dueItems = [...itemsBySortKey.keys()]
    .sort()
    .flatMap((key) => itemsBySortKey.get(key) ?? []);
  return takeDistinctVariants(dueItems, limit);
}

/** Returns the first `limit` items, skipping any whose variant group is already taken. */
export function takeDistinctVariants(items: readonly ScoredItem[], limit: number): ScoredItem[] {
  const itemsByGroupId = new Map<string, ScoredItem>();
  for (const item of items) {
    if (itemsByGroupId.size === limit) break;
    const groupId = item.variantGroupId ?? item.id;
    if (!itemsByGroupId.has(groupId)) itemsByGroupId.set(groupId, item);
  }
  return [...itemsByGroupId.values()];
}
