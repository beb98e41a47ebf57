import { addHours } from 'date-fns/addHours';

import type { ItemPredicate } from './access';
import type { Catalog } from '../content/catalog';
import type { Session, SessionAnswer } from '../storage/records';

const MAX_STORED_SESSION_COUNT = 50;
const SESSION_TIMEOUT_HOURS = 24;

export function findOpenSession(sessions: readonly Session[]): Session | undefined {
  const lastSession = sessions.at(-1);
  return lastSession?.state === 'done' ? undefined : lastSession;
}

export function findAnswer(
  session: Session,
  itemId: string | undefined,
): SessionAnswer | undefined {
  return session.answers.find((answer) => answer.itemId === itemId);
}

export function getUnansweredItemIds(session: Session): string[] {
  return session.itemIds.filter((itemId) => !findAnswer(session, itemId));
}

/** Returns `sessions` itself when none is open or `update` returns its argument. */
export function updateOpenSession(
  sessions: Session[],
  update: (session: Session) => Session,
): Session[] {
  const session = findOpenSession(sessions);
  if (!session) return sessions;
  const updatedSession = update(session);
  return updatedSession === session ? sessions : [...sessions.slice(0, -1), updatedSession];
}

export function closeSession(session: Session, now: Date): Session {
  return { ...session, state: 'done', endedAt: now.toISOString() };
}

/** Closes the open session, if any, and appends a new active one. */
export function appendSession(
  sessions: Session[],
  fields: Pick<Session, 'id' | 'source' | 'itemIds'>,
  now: Date,
): Session[] {
  const closedSessions = updateOpenSession(sessions, (session) => closeSession(session, now));
  const session: Session = {
    ...fields,
    state: 'active',
    startedAt: now.toISOString(),
    index: 0,
    answers: [],
    levelUps: [],
  };
  return [...closedSessions, session].slice(-MAX_STORED_SESSION_COUNT);
}

export function applySessionState(session: Session, state: 'active' | 'paused'): Session {
  return session.state === state ? session : { ...session, state };
}

/** Moves to the next item. Has no effect on an unanswered item or on the last one. */
export function advanceSession(session: Session): Session {
  const isAnswered = findAnswer(session, session.itemIds[session.index]) !== undefined;
  const isLastItem = session.index === session.itemIds.length - 1;
  return isAnswered && !isLastItem ? { ...session, index: session.index + 1 } : session;
}

export function getExpiryTime(session: Session): Date {
  return addHours(session.startedAt, SESSION_TIMEOUT_HOURS);
}

export function isSessionExpired(session: Session, now: Date): boolean {
  return now >= getExpiryTime(session);
}

/** Only a paused session expires, so a session never closes mid-question. */
export function closeExpiredSession(session: Session, now: Date): Session {
  const isExpired = isSessionExpired(session, now);
  return session.state === 'paused' && isExpired ? closeSession(session, now) : session;
}

/** Drops removed items and unanswered ineligible ones. Closes a session that has no item left. */
export function removeIneligibleItems(
  session: Session,
  catalog: Catalog,
  isEligible: ItemPredicate,
  now: Date,
): Session {
  function isRetained(itemId: string): boolean {
    const item = catalog.findScoredItem(itemId);
    return item !== undefined && (findAnswer(session, itemId) !== undefined || isEligible(item));
  }

  const itemIds = session.itemIds.filter(isRetained);
  if (itemIds.length === session.itemIds.length) return session;
  if (itemIds.length === 0) return closeSession({ ...session, itemIds, index: 0 }, now);
  const precedingItemCount = session.itemIds.slice(0, session.index).filter(isRetained).length;
  return { ...session, itemIds, index: Math.min(precedingItemCount, itemIds.length - 1) };
}
