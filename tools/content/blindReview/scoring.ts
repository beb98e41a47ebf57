import type { Answer } from './parseAnswers';
import type { ReviewType } from './types';
import { getMean, getPercentage } from '../../common/statistics';

interface Score {
  answerCount: number;
  /** Answers that have the expected choice and no flag. */
  passCount: number;
  passPercentage: number;
  /** Answers that have the expected choice, with or without a flag. */
  hitPercentage: number;
  chancePercentage: number;
  /** NaN unless the choices are ratings. */
  meanRating: number;
}

interface Limit {
  description: string;
  isMet: (score: Score) => boolean;
}

const GUESSING_LIMIT: Limit = {
  description: 'at most 15 points above chance',
  isMet: (score) => score.hitPercentage <= score.chancePercentage + 15,
};

export const LIMITS_BY_REVIEW_TYPE: Record<ReviewType, Limit> = {
  whole: { description: 'every item passes', isMet: (score) => score.passPercentage === 100 },
  description: { description: 'at least 90% pass', isMet: (score) => score.passPercentage >= 90 },
  context: GUESSING_LIMIT,
  options: GUESSING_LIMIT,
  difficulty: {
    description: 'the higher level is picked in at least 80%',
    isMet: (score) => score.hitPercentage >= 80,
  },
  appearance: {
    description: 'mean rating of at least 4, and no rating of 2 or below',
    isMet: (score) => score.meanRating >= 4 && score.hitPercentage === 100,
  },
};

function isPassingAnswer(answer: Answer): boolean {
  return answer.choice.isExpected && answer.flag === undefined;
}

export function scoreAnswers(answers: readonly Answer[]): Score {
  return {
    answerCount: answers.length,
    passCount: answers.filter(isPassingAnswer).length,
    passPercentage: getPercentage(answers, isPassingAnswer),
    hitPercentage: getPercentage(answers, (answer) => answer.choice.isExpected),
    chancePercentage: getMean(answers.map((answer) => 100 / answer.question.choices.length)),
    meanRating: getMean(answers.map((answer) => Number(answer.choice.label))),
  };
}

export function isEvidenceWithheld(type: ReviewType): boolean {
  return type === 'context' || type === 'options';
}

/** Where the evidence is withheld, the suspect items are those that the reader still solved. */
export function getFailures(answers: readonly Answer[], type: ReviewType): Answer[] {
  return answers.filter((answer) =>
    isEvidenceWithheld(type) ? answer.choice.isExpected : !isPassingAnswer(answer),
  );
}
