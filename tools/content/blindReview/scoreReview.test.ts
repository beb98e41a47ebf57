import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { createItemBank, createList, createPair } from '../fixtures';
import { scoreReview } from './scoreReview';
import { writeReview } from './writeReview';

let outputDirectory: string;
beforeEach(() => {
  outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'content-review-test-'));
});
afterEach(() => fs.rmSync(outputDirectory, { recursive: true }));

/** Writes one sheet of two questions whose expected answer is B. */
function writeSheet(type: 'whole' | 'context'): void {
  const mediaType = type === 'whole' ? 'none' : 'photo';
  const pairs = createList(2, (index) => createPair('B', { id: `pair-${index}`, mediaType }));
  writeReview(createItemBank(...pairs), { type, outputDirectory, selection: {}, seed: '1' });
}

function scoreSheet(
  type: 'whole' | 'context',
  answersText: string,
): ReturnType<typeof scoreReview> {
  writeSheet(type);
  fs.writeFileSync(path.join(outputDirectory, 'sheets/sheet-1.answers.txt'), answersText);
  return scoreReview(outputDirectory);
}

test('counts a flagged answer only in the rate that ignores flags', () => {
  expect(scoreSheet('whole', '1 B\n2 B | staged dialogue').report).toContain(
    'tone: 1/2 pass (50.0%), 100.0% ignoring flags, chance 50.0%',
  );
});

test.each([
  ['whole', '1 B\n2 B', true],
  ['whole', '1 B\n2 A', false],
  ['context', '1 B\n2 A', true],
  ['context', '1 B\n2 B', false],
] as const)('a %s review with answers %j has isLimitMet %s', (type, answersText, expected) => {
  expect(scoreSheet(type, answersText).isLimitMet).toBe(expected);
});

test('lists a failure under its skill', () => {
  scoreSheet('whole', '1 B\n2 A | absurd option');
  expect(fs.readFileSync(path.join(outputDirectory, 'failures.md'), 'utf8')).toMatch(
    /## tone\s+- pair-\d\s+- Chosen: A\s+- Best: B\s+- Flag: absurd option\n$/,
  );
});

test('reports a missing answer file', () => {
  writeSheet('whole');
  expect(scoreReview(outputDirectory).errors).toEqual([
    expect.stringContaining('sheet-1.answers.txt: file is missing'),
  ]);
});

test('refuses to overwrite an answer key', () => {
  writeSheet('whole');
  expect(() => writeSheet('whole')).toThrow('use a new --output-directory');
});
