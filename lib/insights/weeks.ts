import { sumValues } from '../arrays';
import { getWeekStartDate, type LocalDate } from '../dates';
import { getBalance, type Balance } from './balance';
import { ANSWER_WINDOW_SIZE, MIN_ANSWER_COUNT, type FirstAnswer } from './firstAnswers';

const MAX_WEEK_COUNT = 6;

export interface WeekSummary {
  startDate: LocalDate;
  answerCount: number;
  meanCredit: number;
  /** The balance as of the end of the week. Null while there were too few answers. */
  balance: Balance | null;
}

/** Summarizes the latest weeks that have first answers, oldest first. */
export function summarizeWeeks(answers: readonly FirstAnswer[]): WeekSummary[] {
  const weeks: WeekSummary[] = [];
  let remainingAnswers = answers;
  while (weeks.length < MAX_WEEK_COUNT) {
    const lastAnswer = remainingAnswers.at(-1);
    if (!lastAnswer) break;
    const startDate = getWeekStartDate(lastAnswer.date);
    const startIndex = remainingAnswers.findLastIndex(({ date }) => date < startDate) + 1;
    const credits = remainingAnswers.slice(startIndex).map(({ option }) => option.credit);
    const windowAnswers = remainingAnswers.slice(-ANSWER_WINDOW_SIZE);
    weeks.unshift({
      startDate,
      answerCount: credits.length,
      meanCredit: sumValues(credits) / credits.length,
      balance: windowAnswers.length >= MIN_ANSWER_COUNT ? getBalance(windowAnswers) : null,
    });
    remainingAnswers = remainingAnswers.slice(0, startIndex);
  }
  return weeks;
}
