import { isForAudience } from '@/lib/content/audience';
import { LEARNER_AUDIENCES } from '@/lib/content/constants';
import type { ContentBank } from '@/lib/content/schema';

import { countDistinctValues, getIds } from '../collections';
import { getFullCreditOptions } from '../items';
import { checkEachItem, checkMinimumCount, type Violation } from '../violation';

const MIN_FEELING_COUNT = 8;
const MIN_PERSON_COUNT = 12;

export const FEELINGS: readonly string[] = [
  'afraid',
  'amused',
  'angry',
  'bored',
  'concentrating',
  'confused',
  'contemptuous',
  'disgusted',
  'embarrassed',
  'happy',
  'interested',
  'neutral',
  'polite',
  'sad',
  'sceptical',
  'surprised',
  'tired',
  'worried',
];

/** Feelings that the eyes alone cannot separate. */
const CONFUSABLE_FEELINGS = [
  ['angry', 'disgusted'],
  ['afraid', 'surprised'],
  ['neutral', 'polite'],
  ['neutral', 'contemptuous'],
  ['polite', 'contemptuous'],
  ['worried', 'sad'],
  ['confused', 'sceptical'],
  ['bored', 'tired'],
  ['interested', 'polite'],
  ['concentrating', 'angry'],
  ['happy', 'tired'],
  ['sad', 'embarrassed'],
] as const;

export function checkEyesFacesOptions(bank: ContentBank): Violation[] {
  return checkEachItem(bank.eyesFacesItems, (item) => {
    const optionIds = getIds(item.options);
    const unknownIds = optionIds.filter((id) => !FEELINGS.includes(id));
    const confusablePairs = CONFUSABLE_FEELINGS.filter((pair) =>
      pair.every((feeling) => optionIds.includes(feeling)),
    );
    return [
      ...unknownIds.map((id) => `option id ${id} is not in FEELINGS`),
      ...confusablePairs.map(([first, second]) => `options include both ${first} and ${second}`),
    ];
  });
}

export function checkEyesFacesVariety(bank: ContentBank): Violation[] {
  return LEARNER_AUDIENCES.flatMap((audience) => {
    const items = bank.eyesFacesItems.filter((item) => isForAudience(item, audience));
    const feelingCount = countDistinctValues(getIds(getFullCreditOptions(items)));
    const personCount = countDistinctValues(items.map((item) => item.personName));
    return [
      ...checkMinimumCount(
        'eyesFaces',
        `feelings for ${audience}`,
        feelingCount,
        MIN_FEELING_COUNT,
      ),
      ...checkMinimumCount('eyesFaces', `people for ${audience}`, personCount, MIN_PERSON_COUNT),
    ];
  });
}
