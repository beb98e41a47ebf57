import { upsertRecord } from '@/lib/arrays';
import { exceedsStorageLimit } from '@/lib/rehearsals';
import type { Rehearsal } from '@/lib/storage/records';

import type { ActionContext } from './actionContext';

export type RehearsalSaveResult = 'saved' | 'storageFull';

export interface LibraryActions {
  createRehearsal: (itemId: string, text: string) => RehearsalSaveResult;
  updateRehearsal: (rehearsal: Rehearsal, text: string) => RehearsalSaveResult;
  deleteRehearsal: (rehearsalId: string) => void;
  toggleStoryBookmark: (storyId: string) => void;
}

export function createLibraryActions(context: ActionContext): LibraryActions {
  const { services, profileStore, updateProfile } = context;

  function saveRehearsal(rehearsal: Rehearsal): RehearsalSaveResult {
    const rehearsals = upsertRecord(profileStore.getState().rehearsals, rehearsal, 'id');
    if (exceedsStorageLimit(rehearsals)) return 'storageFull';
    updateProfile(() => ({ rehearsals }));
    return 'saved';
  }

  return {
    createRehearsal(itemId, text) {
      const createdAt = services.getCurrentTime().toISOString();
      const id = services.createUuid();
      return saveRehearsal({ id, itemId, text: text.trim(), createdAt, updatedAt: createdAt });
    },

    updateRehearsal(rehearsal, text) {
      const updatedAt = services.getCurrentTime().toISOString();
      return saveRehearsal({ ...rehearsal, text: text.trim(), updatedAt });
    },

    deleteRehearsal(rehearsalId) {
      updateProfile(({ rehearsals }) => ({
        rehearsals: rehearsals.filter(({ id }) => id !== rehearsalId),
      }));
    },

    toggleStoryBookmark(storyId) {
      updateProfile(({ storyBookmarks }, now) => ({
        storyBookmarks: storyBookmarks.some((bookmark) => bookmark.storyId === storyId)
          ? storyBookmarks.filter((bookmark) => bookmark.storyId !== storyId)
          : [...storyBookmarks, { storyId, savedAt: now.toISOString() }],
      }));
    },
  };
}
