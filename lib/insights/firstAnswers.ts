import type { Catalog } from '../content/catalog';
import { findOption } from '../content/options';
import type { Option, ScoredItem } from '../content/schema';
import type { LocalDate } from '../dates';
import type { PracticeRecords } from '../storage/records';

/** The number of latest first answers from which a pattern is computed. */
export const ANSWER_WINDOW_SIZE = 160;
/** Below this count, no pattern is reported. */
export const MIN_ANSWER_COUNT = 40;
/** Six weeks of the largest daily sessions, and one window before them. */
const MAX_HISTORY_SIZE = 800;

export interface FirstAnswer {
  item: ScoredItem;
  option: Option;
  date: LocalDate;
}

/** Returns the latest first answers to items, oldest first, without excluded or removed items. */
export function getFirstAnswers(
  records: Pick<PracticeRecords, 'reviewSchedules' | 'excludedItemIds'>,
  catalog: Catalog,
): FirstAnswer[] {
  const excludedItemIds = new Set(records.excludedItemIds);
  const latestSchedules = records.reviewSchedules.slice(-MAX_HISTORY_SIZE);
  const answers: FirstAnswer[] = [];
  for (const { itemId, firstOptionId, firstAnswerDate } of latestSchedules) {
    const item = catalog.findScoredItem(itemId);
    if (!item || excludedItemIds.has(itemId)) continue;
    const option = findOption(item, firstOptionId);
    if (option) answers.push({ item, option, date: firstAnswerDate });
  }
  return answers;
}
