import { z } from 'zod';

import type { Level } from '@/lib/content/constants';

import type { Scope } from '../violation';

export const REVIEW_TYPES = [
  'whole',
  'description',
  'context',
  'options',
  'difficulty',
  'appearance',
] as const;
export type ReviewType = (typeof REVIEW_TYPES)[number];

export interface ReviewSelection {
  scopes?: readonly Scope[];
  ids?: readonly string[];
  media?: 'none' | 'only';
  level?: Level;
  sampleSize?: number;
}

const choiceSchema = z.object({
  /** What the reader writes to select this choice: a letter, or a digit for a rating. */
  label: z.string(),
  text: z.string(),
  isExpected: z.boolean(),
});

const keyEntrySchema = z.object({
  questionNumber: z.number(),
  /** The item id, both ids of a difficulty pair, or an id with its picture's path. */
  sourceId: z.string(),
  /** The heading under which results are grouped, usually a skill. */
  category: z.string(),
  choices: z.array(choiceSchema),
});

export const answerKeySchema = z.object({
  type: z.enum(REVIEW_TYPES),
  seed: z.string(),
  sheets: z.array(z.object({ name: z.string(), questions: z.array(keyEntrySchema) })),
});

export type Choice = z.infer<typeof choiceSchema>;
export type KeyEntry = z.infer<typeof keyEntrySchema>;

export interface ImagePanel {
  asset: string;
  label?: string;
}

export interface Question extends Omit<KeyEntry, 'questionNumber'> {
  /** Questions with equal keys reveal each other's answer, so they go on different sheets. */
  exclusionKey: string;
  /** The Markdown shown above the choices. */
  body: string;
  imagePanels: ImagePanel[];
}

export type NumberedQuestion = Question & KeyEntry;

export interface Sheet {
  name: string;
  questions: NumberedQuestion[];
}
