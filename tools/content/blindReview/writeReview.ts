import fs from 'node:fs';
import path from 'node:path';

import type { ContentBank } from '@/lib/content/schema';
import { createSeededRandom } from '@/lib/random';

import { assignSheets } from './assignSheets';
import { createQuestions } from './createQuestions';
import { getImageFileName, KEY_FILE_NAME, SHEETS_DIRECTORY_NAME } from './fileNames';
import { formatSheet } from './formatSheet';
import { answerKeySchema, type Question, type ReviewSelection, type ReviewType } from './types';
import { writeImage } from './writeImage';
import { MEDIA_DIRECTORY } from '../../common/directories';

interface ReviewRequest {
  type: ReviewType;
  outputDirectory: string;
  selection: ReviewSelection;
  seed: string;
  sheetCount?: number;
}

function assertMediaExists(questions: readonly Question[]): void {
  const missingAssets = questions
    .flatMap((question) => question.imagePanels.map((panel) => panel.asset))
    .filter((asset) => !fs.existsSync(path.join(MEDIA_DIRECTORY, asset)));
  if (missingAssets.length > 0) throw new Error(`Missing media files: ${missingAssets.join(', ')}`);
}

/** Writes the sheets, their images and the answer key. Returns one summary line for each sheet. */
export function writeReview(
  bank: ContentBank,
  { type, outputDirectory, selection, seed, sheetCount }: ReviewRequest,
): string[] {
  const keyPath = path.join(outputDirectory, KEY_FILE_NAME);
  // Replacing a key would cause existing answers to be scored against different questions.
  if (fs.existsSync(keyPath)) throw new Error(`${keyPath} exists; use a new --output-directory`);

  const random = createSeededRandom(seed);
  const questions = createQuestions(bank, type, selection, random);
  assertMediaExists(questions);
  const sheets = assignSheets(questions, random, sheetCount);

  const sheetsDirectory = path.join(outputDirectory, SHEETS_DIRECTORY_NAME);
  fs.mkdirSync(sheetsDirectory, { recursive: true });
  const summaryLines: string[] = [];
  for (const sheet of sheets) {
    for (const { imagePanels, questionNumber } of sheet.questions) {
      if (imagePanels.length === 0) continue;
      writeImage(imagePanels, path.join(sheetsDirectory, getImageFileName(questionNumber)));
    }
    const sheetPath = path.join(sheetsDirectory, `${sheet.name}.md`);
    fs.writeFileSync(sheetPath, formatSheet(sheet, type));
    summaryLines.push(`${sheetPath}: ${sheet.questions.length} questions`);
  }
  // Parsing drops the fields that only the sheets need.
  const answerKey = answerKeySchema.parse({ type, seed, sheets });
  fs.writeFileSync(keyPath, JSON.stringify(answerKey, null, 2));
  return summaryLines;
}
