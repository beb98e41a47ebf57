import { isForAudience } from '@/lib/content/audience';
import type { Audience, LearnerAudience } from '@/lib/content/constants';

export function countDistinctValues(values: readonly unknown[]): number {
  return new Set(values).size;
}

export function getIds(records: readonly { id: string }[]): string[] {
  return records.map((record) => record.id);
}

export function countAudienceRecords(
  records: readonly { audience: Audience }[],
  audience: LearnerAudience,
): number {
  return records.filter((record) => isForAudience(record, audience)).length;
}
