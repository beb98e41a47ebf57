import type { Choice, KeyEntry } from './types';

const ANSWER_LINE_PATTERN = /^(\d+)\s+(\w)\s*(?:\|(.*))?$/;

export interface Answer {
  question: KeyEntry;
  choice: Choice;
  flag?: string;
}

export interface ParsedAnswers {
  answers: Answer[];
  errors: string[];
}

/** Parses the answer file of the sheet that holds `questions`. Blank lines are ignored. */
export function parseAnswers(text: string, questions: readonly KeyEntry[]): ParsedAnswers {
  const answersByQuestion = new Map<KeyEntry, Answer>();
  const errors: string[] = [];
  for (const [index, rawLine] of text.split('\n').entries()) {
    const line = rawLine.trim();
    if (line === '') continue;
    const [, questionNumber, label, flag] = ANSWER_LINE_PATTERN.exec(line) ?? [];
    const question = questions.find((entry) => entry.questionNumber === Number(questionNumber));
    const choice = question?.choices.find((entry) => entry.label === label?.toUpperCase());
    const location = `line ${index + 1}`;
    if (!questionNumber) {
      errors.push(
        `${location}: expected "NUMBER ANSWER" or "NUMBER ANSWER | flag", received "${line}"`,
      );
    } else if (!question) {
      errors.push(`${location}: question ${questionNumber} is not on this sheet`);
    } else if (!choice) {
      errors.push(`${location}: question ${questionNumber} has no choice ${label}`);
    } else if (answersByQuestion.has(question)) {
      errors.push(`${location}: question ${questionNumber} is answered more than once`);
    } else {
      answersByQuestion.set(question, { question, choice, flag: flag?.trim() || undefined });
    }
  }
  const missingNumbers = questions
    .filter((question) => !answersByQuestion.has(question))
    .map((question) => question.questionNumber);
  if (missingNumbers.length > 0)
    errors.push(`no answer for questions ${missingNumbers.join(', ')}`);
  return { answers: [...answersByQuestion.values()], errors };
}
