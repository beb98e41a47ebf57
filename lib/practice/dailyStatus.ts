import { buildSession, type BuildContext } from './buildSession';
import { findOpenSession, getUnansweredItemIds } from './sessions';
import type { Session } from '../storage/records';

/** `reviewCount` covers the offered session only, never the whole backlog. */
export type DailyStatus = { reviewCount: number } & (
  | { type: 'first'; itemCount: number }
  | { type: 'ready'; itemCount: number; unseenCount: number }
  | { type: 'paused'; session: Session }
  | { type: 'caughtUp' }
);

export function getDailyStatus(context: BuildContext): DailyStatus {
  const { sessions, reviewSchedules } = context.profile;

  const session = findOpenSession(sessions);
  if (session) {
    const unansweredItemIds = new Set(getUnansweredItemIds(session));
    const dueSchedules = reviewSchedules.filter(
      ({ itemId, dueDate }) => unansweredItemIds.has(itemId) && dueDate <= context.today,
    );
    return { type: 'paused', session, reviewCount: dueSchedules.length };
  }

  const isFinishedToday = sessions.some(
    ({ source, finishDate }) => source.type === 'daily' && finishDate === context.today,
  );
  if (isFinishedToday) return { type: 'caughtUp', reviewCount: 0 };

  const { items, reviewCount } = buildSession({ type: 'daily' }, context);
  const itemCount = items.length;
  if (reviewSchedules.length === 0) return { type: 'first', itemCount, reviewCount };
  const itemIds = new Set(items.map((item) => item.id));
  const seenCount = reviewSchedules.filter(({ itemId }) => itemIds.has(itemId)).length;
  return { type: 'ready', itemCount, reviewCount, unseenCount: itemCount - seenCount };
}
