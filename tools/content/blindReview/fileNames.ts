export const KEY_FILE_NAME = 'key.json';
export const FAILURES_FILE_NAME = 'failures.md';
export const SHEETS_DIRECTORY_NAME = 'sheets';

export function getAnswersFileName(sheetName: string): string {
  return `${sheetName}.answers.txt`;
}

export function getImageFileName(questionNumber: number): string {
  return `question-${questionNumber}.png`;
}
