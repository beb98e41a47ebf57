import { parseAnswers } from './parseAnswers';

const CHOICES = [
  { label: 'A', text: 'First', isExpected: true },
  { label: 'B', text: 'Second', isExpected: false },
];
const QUESTIONS = [{ questionNumber: 12, sourceId: 'item-1', category: 'tone', choices: CHOICES }];

test('parses an answer', () => {
  expect(parseAnswers('12 B\n', QUESTIONS)).toEqual({
    answers: [{ question: QUESTIONS[0], choice: CHOICES[1] }],
    errors: [],
  });
});

test('parses a flag', () => {
  expect(parseAnswers('12 B | staged dialogue', QUESTIONS).answers).toMatchObject([
    { flag: 'staged dialogue' },
  ]);
});

test.each([
  ['line 1: expected "NUMBER ANSWER"', 'twelve B'],
  ['question 13 is not on this sheet', '13 B'],
  ['question 12 has no choice C', '12 C'],
  ['line 2: question 12 is answered more than once', '12 A\n12 B'],
  ['no answer for questions 12', ''],
])('reports %s', (expectedMessage, text) => {
  expect(parseAnswers(text, QUESTIONS).errors.join('\n')).toContain(expectedMessage);
});
