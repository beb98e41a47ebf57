import { readFileSync } from 'node:fs';
import path from 'node:path';

const EXPECTED_PLIST_ENTRIES = [
  { fileName: 'Info.plist', key: 'RCTAsyncStorageExcludeFromBackup', value: '<true/>' },
  { fileName: 'PrivacyInfo.xcprivacy', key: 'NSPrivacyTracking', value: '<false/>' },
  { fileName: 'PrivacyInfo.xcprivacy', key: 'NSPrivacyCollectedDataTypes', value: '<array/>' },
];

/** `targetDirectory` contains the property lists of the generated iOS app target. */
export function checkIosPrivacy(targetDirectory: string): string[] {
  return EXPECTED_PLIST_ENTRIES.flatMap(({ fileName, key, value }) => {
    const xml = readFileSync(path.join(targetDirectory, fileName), 'utf8').replace(/\s/g, '');
    const hasEntry = xml.includes(`<key>${key}</key>${value}`);
    return hasEntry ? [] : [`${fileName} does not set ${key} to ${value}`];
  });
}
