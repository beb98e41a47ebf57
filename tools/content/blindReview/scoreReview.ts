import fs from 'node:fs';
import path from 'node:path';

import {
  FAILURES_FILE_NAME,
  getAnswersFileName,
  KEY_FILE_NAME,
  SHEETS_DIRECTORY_NAME,
} from './fileNames';
import { formatFailures, formatScores } from './formatResults';
import { parseAnswers, type ParsedAnswers } from './parseAnswers';
import { LIMITS_BY_REVIEW_TYPE, scoreAnswers } from './scoring';
import { answerKeySchema, type KeyEntry } from './types';

interface ReviewResult {
  report: string;
  /** Missing and malformed answers. The report covers only the valid ones. */
  errors: string[];
  isLimitMet: boolean;
}

function readAnswers(filePath: string, questions: readonly KeyEntry[]): ParsedAnswers {
  if (!fs.existsSync(filePath)) return { answers: [], errors: [`${filePath}: file is missing`] };
  const { answers, errors } = parseAnswers(fs.readFileSync(filePath, 'utf8'), questions);
  return { answers, errors: errors.map((error) => `${filePath}: ${error}`) };
}

/** Scores the answer files in `outputDirectory` and writes the list of failures there. */
export function scoreReview(outputDirectory: string): ReviewResult {
  const keyPath = path.join(outputDirectory, KEY_FILE_NAME);
  if (!fs.existsSync(keyPath)) throw new Error(`${keyPath} is missing; run "write" first`);
  const { type, sheets } = answerKeySchema.parse(JSON.parse(fs.readFileSync(keyPath, 'utf8')));

  const sheetsDirectory = path.join(outputDirectory, SHEETS_DIRECTORY_NAME);
  const results = sheets.map((sheet) =>
    readAnswers(path.join(sheetsDirectory, getAnswersFileName(sheet.name)), sheet.questions),
  );
  const answers = results.flatMap((result) => result.answers);
  fs.writeFileSync(path.join(outputDirectory, FAILURES_FILE_NAME), formatFailures(answers, type));
  return {
    report: formatScores(answers, type),
    errors: results.flatMap((result) => result.errors),
    isLimitMet: LIMITS_BY_REVIEW_TYPE[type].isMet(scoreAnswers(answers)),
  };
}
