import type { KeyValueStorage } from './keyValueStorage';
import { readProfile } from './readProfile';
import { getStorageKey, RECORD_NAMES, serializeRecord } from './recordFormat';
import type { Profile } from './records';

export interface StorageStatus {
  /** A record could not be read, so nothing is written until the next launch. */
  isReadOnly: boolean;
  hasRepairedRecords: boolean;
  hasWriteError: boolean;
}

/** All reads and writes run in one serialized queue. Storage errors go to `onStatusChange`. */
export interface ProfileStorage {
  loadProfile: () => Promise<Profile>;
  /** Queues a write of `records` and of anything that an earlier write failed to store. */
  saveRecords: (records: Partial<Profile>) => void;
  /** Runs `task` in the queue and writes what it saves before any later task starts. */
  runTransaction: (task: () => void) => Promise<void>;
  /** Resolves after one more attempt to write every outstanding record. */
  flushWrites: () => Promise<void>;
}

export function createProfileStorage(
  keyValueStorage: KeyValueStorage,
  onStatusChange: (status: Partial<StorageStatus>) => void,
): ProfileStorage {
  let queueTail: Promise<unknown> = Promise.resolve();
  let pendingRecords: Partial<Profile> = {};
  let isReadOnly = true;

  function enqueueTask<T>(task: () => Promise<T>): Promise<T> {
    const result = queueTail.then(task, task);
    queueTail = result;
    return result;
  }

  async function writePendingRecords(): Promise<void> {
    if (isReadOnly) return;
    // Writing from a snapshot keeps a later key from being newer than the stored `sessions`.
    const records = pendingRecords;
    pendingRecords = {};
    try {
      for (const name of RECORD_NAMES) {
        const data = records[name];
        if (data) await keyValueStorage.setItem(getStorageKey(name), serializeRecord(data));
      }
      onStatusChange({ hasWriteError: false });
    } catch {
      pendingRecords = { ...records, ...pendingRecords };
      onStatusChange({ hasWriteError: true });
    }
  }

  async function readAndRepairProfile(): Promise<Profile> {
    const { profile, repairedRecords, hasUnreadableRecord } = await readProfile(keyValueStorage);
    isReadOnly = hasUnreadableRecord;
    onStatusChange({ isReadOnly, hasRepairedRecords: Object.keys(repairedRecords).length > 0 });
    saveRecords(repairedRecords);
    return profile;
  }

  function saveRecords(records: Partial<Profile>): void {
    pendingRecords = { ...pendingRecords, ...records };
    void enqueueTask(writePendingRecords);
  }

  return {
    loadProfile: () => enqueueTask(readAndRepairProfile),
    saveRecords,
    runTransaction: (task) =>
      enqueueTask(() => {
        task();
        return writePendingRecords();
      }),
    flushWrites: () => enqueueTask(writePendingRecords),
  };
}
