import type { KeyValueStorage } from './keyValueStorage';
import {
  getBackupKey,
  getStorageKey,
  parseRecord,
  RECORD_NAMES,
  type ParseResult,
} from './recordFormat';
import { createDefaultProfile, type Profile, type RecordName } from './records';

export interface ProfileReadResult {
  profile: Profile;
  /** The replacements for corrupt values. The original text is already under a backup key. */
  repairedRecords: Partial<Profile>;
  hasUnreadableRecord: boolean;
}

interface RecordReadResult extends ParseResult<Profile[RecordName]> {
  name: RecordName;
}

/** A corrupt value that cannot be backed up is reported as unreadable, so it is not overwritten. */
async function readRecord(storage: KeyValueStorage, name: RecordName): Promise<RecordReadResult> {
  try {
    const text = await storage.getItem(getStorageKey(name));
    if (text === null) return { name, status: 'valid' };
    const result = parseRecord(name, text);
    if (result.status === 'corrupt') await storage.setItem(getBackupKey(name), text);
    return { name, ...result };
  } catch {
    return { name, status: 'unreadable' };
  }
}

export async function readProfile(storage: KeyValueStorage): Promise<ProfileReadResult> {
  const defaultProfile = createDefaultProfile();
  const results = await Promise.all(RECORD_NAMES.map((name) => readRecord(storage, name)));

  function collectRecords(selectedResults: RecordReadResult[]): Partial<Profile> {
    return Object.fromEntries(
      selectedResults.map(({ name, value }) => [name, value ?? defaultProfile[name]]),
    );
  }

  return {
    profile: { ...defaultProfile, ...collectRecords(results) },
    repairedRecords: collectRecords(results.filter(({ status }) => status === 'corrupt')),
    hasUnreadableRecord: results.some(({ status }) => status === 'unreadable'),
  };
}
