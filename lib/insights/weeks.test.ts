import { findThreeCreditItems, getOption } from '@/test/factories';

import { addLocalDays } from '../dates';
import { summarizeWeeks } from './weeks';

const [item] = findThreeCreditItems(1);
const createAnswer = (date, credit = 1) => ({ item, date, option: getOption(item, credit) });

test('averages credit over weeks that start on Monday', () => {
  const answers = [
    createAnswer('2027-01-03', 0),
    createAnswer('2027-01-04', 1),
    createAnswer('2027-01-10', 0.5),
  ];
  expect(summarizeWeeks(answers)).toMatchObject([
    { startDate: '2026-12-28', answerCount: 1, meanCredit: 0 },
    { startDate: '2027-01-04', answerCount: 2, meanCredit: 0.75 },
  ]);
});

test('keeps the latest 6 weeks', () => {
  const dates = Array.from({ length: 9 }, (_, index) => addLocalDays('2027-01-04', index * 7));
  const weeks = summarizeWeeks(dates.map((date) => createAnswer(date)));
  expect(weeks.map(({ startDate }) => startDate)).toEqual(dates.slice(3));
});

test('reports a balance from the week of the 40th answer', () => {
  const weeks = summarizeWeeks([
    ...Array(39).fill(createAnswer('2027-01-04')),
    createAnswer('2027-01-11'),
  ]);
  expect(weeks.map(({ balance }) => balance !== null)).toEqual([false, true]);
});
