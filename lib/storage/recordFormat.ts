import { z } from 'zod';

import {
  attemptSchema,
  entitlementSchema,
  eyesFacesResultSchema,
  pathProgressSchema,
  rehearsalSchema,
  reviewScheduleSchema,
  sessionSchema,
  settingsSchema,
  skillProgressSchema,
  storyBookmarkSchema,
  type Profile,
  type RecordName,
} from './records';

const FORMAT_VERSION = 1;

/** `value` holds whatever could be recovered. It is absent when nothing could. */
export interface ParseResult<T> {
  status: 'valid' | 'corrupt' | 'unreadable';
  value?: T;
}

type DataParser<T> = (data: unknown) => ParseResult<T>;

const envelopeSchema = z.object({
  formatVersion: z.int().positive(),
  data: z.unknown().optional(),
});

/** Drops invalid elements and keeps the others. */
function createListParser<T>(elementSchema: z.ZodType<T>): DataParser<T[]> {
  const listSchema = z.array(elementSchema.nullable().catch(null));
  return (data) => {
    const { data: elements } = listSchema.safeParse(data);
    if (!elements) return { status: 'corrupt' };
    const value = elements.filter((element) => element !== null);
    return { status: value.length === elements.length ? 'valid' : 'corrupt', value };
  };
}

/** Replaces invalid fields with their defaults and keeps the others. */
function createObjectParser<T>(schema: z.ZodType<T>): DataParser<T> {
  return (data) => {
    const result = schema.safeParse(data);
    if (result.success) return { status: 'valid', value: result.data };
    const invalidKeys = result.error.issues.map((issue) => issue.path[0]);
    const validEntries = Object.entries(data ?? {}).filter(([key]) => !invalidKeys.includes(key));
    return { status: 'corrupt', value: schema.parse(Object.fromEntries(validEntries)) };
  };
}

/**
 * The key order is the write order. `sessions` is first because it records which items are
 * answered: termination between two keys can then lose an answer but never count it twice.
 */
const DATA_PARSERS: { [Name in RecordName]: DataParser<Profile[Name]> } = {
  sessions: createListParser(sessionSchema),
  attempts: createListParser(attemptSchema),
  reviewSchedules: createListParser(reviewScheduleSchema),
  skillProgress: createListParser(skillProgressSchema),
  pathProgress: createListParser(pathProgressSchema),
  eyesFacesResults: createListParser(eyesFacesResultSchema),
  excludedItemIds: createListParser(z.string()),
  rehearsals: createListParser(rehearsalSchema),
  storyBookmarks: createListParser(storyBookmarkSchema),
  settings: createObjectParser(settingsSchema),
  entitlement: createObjectParser(entitlementSchema),
};

export const RECORD_NAMES = Object.keys(DATA_PARSERS) as RecordName[];

export function getStorageKey(name: RecordName): string {
  return `undertone/${name}`;
}

export function getBackupKey(name: RecordName): string {
  return `undertone/backup/${name}`;
}

export function serializeRecord(data: Profile[RecordName]): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, data });
}

function parseEnvelope(text: string): z.infer<typeof envelopeSchema> | null {
  try {
    return envelopeSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export function parseRecord<Name extends RecordName>(
  name: Name,
  text: string,
): ParseResult<Profile[Name]> {
  const envelope = parseEnvelope(text);
  if (!envelope) return { status: 'corrupt' };
  if (envelope.formatVersion > FORMAT_VERSION) return { status: 'unreadable' };
  return DATA_PARSERS[name](envelope.data);
}
