import { z } from 'zod';

import { LEVELS, SKILLS } from '@/lib/content/constants';
import {
  type ContentBank,
  eyesFacesItemSchema,
  glossaryEntrySchema,
  outLoudItemSchema,
  pathSchema,
  scoredItemSchema,
  storySchema,
} from '@/lib/content/schema';

import type { FileTexts } from './files';
import type { Scope, Violation } from './violation';

export interface ParsedContent {
  /** The records that match their schema. */
  bank: ContentBank;
  violations: Violation[];
}

interface ContentFile<T> {
  filePath: string;
  scope: Scope;
  schema: z.ZodType<T>;
  rootType: 'array' | 'object';
  /** Field values that `filePath` implies for each record. */
  expectedFields?: Record<string, string | number>;
}

interface ParsedFile<T> {
  records: T[];
  violations: Violation[];
}

const identifiedRecordSchema = z.object({ id: z.string() });

function parseRecord<T extends Record<string, unknown>>(
  value: unknown,
  file: ContentFile<T>,
): ParsedFile<T> {
  const id = identifiedRecordSchema.safeParse(value).data?.id;
  const createViolation = (message: string): Violation => ({
    scope: file.scope,
    ids: id ? [id] : [],
    message: `${file.filePath}: ${message}`,
  });

  const result = file.schema.safeParse(value);
  if (!result.success) {
    const messages = result.error.issues.map(
      (issue) => `${issue.path.join('.') || 'record'}: ${issue.message}`,
    );
    return { records: [], violations: messages.map(createViolation) };
  }
  const messages = Object.entries(file.expectedFields ?? {})
    .filter(([field, expected]) => result.data[field] !== expected)
    .map(([field, expected]) => `${field} is ${result.data[field]}, expected ${expected}`);
  return { records: [result.data], violations: messages.map(createViolation) };
}

function mergeResults<T>(results: readonly ParsedFile<T>[]): ParsedFile<T> {
  return {
    records: results.flatMap((result) => result.records),
    violations: results.flatMap((result) => result.violations),
  };
}

function parseFile<T extends Record<string, unknown>>(
  fileTexts: FileTexts,
  file: ContentFile<T>,
): ParsedFile<T> {
  const rejectFile = (message: string): ParsedFile<T> => ({
    records: [],
    violations: [{ scope: file.scope, ids: [file.filePath], message }],
  });

  const text = fileTexts.get(file.filePath);
  if (text === undefined) return rejectFile('file is missing');
  let root: unknown;
  try {
    root = JSON.parse(text);
  } catch (error) {
    return rejectFile(`invalid JSON: ${String(error)}`);
  }
  if (file.rootType === 'object') return parseRecord(root, file);
  if (!Array.isArray(root)) return rejectFile('root value must be an array');
  return mergeResults(root.map((value) => parseRecord(value, file)));
}

/** Parses every `<scope>/<id>.json` file. */
function parseDirectory<T extends Record<string, unknown>>(
  fileTexts: FileTexts,
  scope: 'paths' | 'stories',
  schema: z.ZodType<T>,
): ParsedFile<T> {
  const filePaths = [...fileTexts.keys()].filter((filePath) => filePath.startsWith(`${scope}/`));
  return mergeResults(
    filePaths.map((filePath) => {
      const id = filePath.slice(`${scope}/`.length, -'.json'.length);
      return parseFile(fileTexts, {
        filePath,
        scope,
        schema,
        rootType: 'object',
        expectedFields: { id },
      });
    }),
  );
}

/** Validates each record separately, so that an invalid one does not hide the rest of its file. */
export function parseContent(fileTexts: FileTexts): ParsedContent {
  const scoredItems = mergeResults(
    SKILLS.flatMap((skill) =>
      LEVELS.map((level) =>
        parseFile(fileTexts, {
          filePath: `items/${skill}/level-${level}.json`,
          scope: skill,
          schema: scoredItemSchema,
          rootType: 'array',
          expectedFields: { skill, level },
        }),
      ),
    ),
  );
  const glossaryEntries = mergeResults(
    SKILLS.map((skill) =>
      parseFile(fileTexts, {
        filePath: `glossary/${skill}.json`,
        scope: skill,
        schema: glossaryEntrySchema,
        rootType: 'array',
        expectedFields: { skill },
      }),
    ),
  );
  const eyesFacesItems = parseFile(fileTexts, {
    filePath: 'eyes-faces.json',
    scope: 'eyesFaces',
    schema: eyesFacesItemSchema,
    rootType: 'array',
  });
  const outLoudItems = parseFile(fileTexts, {
    filePath: 'out-loud.json',
    scope: 'outLoud',
    schema: outLoudItemSchema,
    rootType: 'array',
  });
  const paths = parseDirectory(fileTexts, 'paths', pathSchema);
  const stories = parseDirectory(fileTexts, 'stories', storySchema);

  const results = [scoredItems, glossaryEntries, eyesFacesItems, outLoudItems, paths, stories];
  return {
    bank: {
      scoredItems: scoredItems.records,
      eyesFacesItems: eyesFacesItems.records,
      outLoudItems: outLoudItems.records,
      glossaryEntries: glossaryEntries.records,
      paths: paths.records,
      stories: stories.records,
    },
    violations: results.flatMap((result) => result.violations),
  };
}
