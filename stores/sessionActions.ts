import type { Option, ScoredItem } from '@/lib/content/schema';
import { toLocalDate } from '@/lib/dates';
import { applyAnswer } from '@/lib/practice/applyAnswer';
import { applySessionFinish } from '@/lib/practice/applySessionFinish';
import { buildSession } from '@/lib/practice/buildSession';
import {
  advanceSession,
  appendSession,
  closeExpiredSession,
  applySessionState,
} from '@/lib/practice/sessions';
import { createSeededRandom } from '@/lib/random';
import type { SessionSource } from '@/lib/storage/records';

import type { ActionContext } from './actionContext';
import { saveOpenSession } from './openSession';

export interface SessionActions {
  /** Replaces the open session. Returns the new id, or null when `source` has no eligible item. */
  startSession: (source: SessionSource) => string | null;
  resumeSession: (sessionId: string) => void;
  pauseSession: (sessionId: string) => void;
  submitAnswer: (item: ScoredItem, option: Option) => void;
  showNextItem: () => void;
  finishSession: () => Promise<void>;
}

export function createSessionActions(context: ActionContext): SessionActions {
  const { services, catalog, storage, profileStore, runtimeStore, updateProfile } = context;

  function changeSessionState(sessionId: string, state: 'active' | 'paused'): void {
    saveOpenSession(context, (session) =>
      session.id === sessionId ? applySessionState(session, state) : session,
    );
  }

  return {
    startSession(source) {
      const { items } = buildSession(source, {
        catalog,
        profile: profileStore.getState(),
        today: toLocalDate(services.getCurrentTime()),
        random: createSeededRandom(runtimeStore.getState().sessionSeed),
      });
      if (items.length === 0) return null;
      const fields = { id: services.createUuid(), source, itemIds: items.map((item) => item.id) };
      updateProfile(({ sessions }, now) => ({ sessions: appendSession(sessions, fields, now) }));
      runtimeStore.setState({ sessionSeed: services.random() });
      return fields.id;
    },

    resumeSession(sessionId) {
      saveOpenSession(context, closeExpiredSession);
      changeSessionState(sessionId, 'active');
    },

    pauseSession(sessionId) {
      changeSessionState(sessionId, 'paused');
      saveOpenSession(context, closeExpiredSession);
    },

    submitAnswer(item, option) {
      const attemptId = services.createUuid();
      updateProfile((profile, now) => applyAnswer(profile, { attemptId, item, option, now }));
    },

    showNextItem: () => saveOpenSession(context, advanceSession),

    finishSession: () => storage.runTransaction(() => updateProfile(applySessionFinish)),
  };
}
