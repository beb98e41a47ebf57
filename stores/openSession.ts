import { createEligibilityPredicate } from '@/lib/practice/access';
import { removeIneligibleItems, updateOpenSession } from '@/lib/practice/sessions';
import type { Session } from '@/lib/storage/records';

import type { ActionContext } from './actionContext';

/** Has no effect when no session is open. */
export function saveOpenSession(
  { updateProfile }: ActionContext,
  update: (session: Session, now: Date) => Session,
): void {
  updateProfile(({ sessions }, now) => ({
    sessions: updateOpenSession(sessions, (session) => update(session, now)),
  }));
}

/** Call after any change to the audience, the entitlement or the content. */
export function revalidateOpenSession(context: ActionContext): void {
  const isEligible = createEligibilityPredicate(context.profileStore.getState());
  saveOpenSession(context, (session, now) =>
    removeIneligibleItems(session, context.catalog, isEligible, now),
  );
}
