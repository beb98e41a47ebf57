import type { Catalog } from '@/lib/content/catalog';
import { getBestOption } from '@/lib/content/options';
import type { Option, ScoredItem } from '@/lib/content/schema';
import { toLocalDate } from '@/lib/dates';
import { applyAnswer } from '@/lib/practice/applyAnswer';
import { applySessionFinish } from '@/lib/practice/applySessionFinish';
import { buildSession } from '@/lib/practice/buildSession';
import { advanceSession, appendSession, updateOpenSession } from '@/lib/practice/sessions';
import { pickRandomValue, type RandomSource } from '@/lib/random';
import type { Profile } from '@/lib/storage/records';
import { addDays } from 'date-fns/addDays';

const ERROR_RATE_FACTOR_PER_REPEAT = 0.7;
const PARTIAL_CREDIT_SHARE_OF_ERRORS = 0.5;

export interface SimulationOptions {
  catalog: Catalog;
  initialProfile: Profile;
  startTime: Date;
  dayCount: number;
  firstSightAccuracy: number;
  random: RandomSource;
}

export interface SimulatedDay {
  dayIndex: number;
  answers: { item: ScoredItem; option: Option; isRepeat: boolean }[];
  /** The profile after the day's session has finished. */
  profile: Profile;
}

export function createSeededUuid(random: RandomSource): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(random() * 16).toString(16),
  );
}

/** Only some items offer credit 0.5, so they must give it more often to reach the overall share. */
function getPartialCreditRate({ scoredItems }: Catalog): number {
  const partialCreditItems = scoredItems.filter(({ options }) =>
    options.some(({ credit }) => credit === 0.5),
  );
  return (PARTIAL_CREDIT_SHARE_OF_ERRORS * scoredItems.length) / partialCreditItems.length;
}

/** Takes the other error credit when the item has no option with the drawn one. */
function chooseErrorOption(
  item: ScoredItem,
  partialCreditRate: number,
  random: RandomSource,
): Option {
  const credit = random() < partialCreditRate ? 0.5 : 0;
  const errorOptions = item.options.filter((option) => option.credit < 1);
  const matchingOptions = errorOptions.filter((option) => option.credit === credit);
  const candidates = matchingOptions.length > 0 ? matchingOptions : errorOptions;
  return pickRandomValue(candidates, random) ?? getBestOption(item);
}

/** Plays one daily session a day through the app's own rules. */
export function* simulateDays(options: SimulationOptions): Generator<SimulatedDay> {
  const { catalog, startTime, dayCount, firstSightAccuracy, random } = options;
  const answerCountsByItemId = new Map<string, number>();
  const partialCreditRate = getPartialCreditRate(catalog);
  const source = { type: 'daily' } as const;
  let profile = options.initialProfile;

  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    const now = addDays(startTime, dayIndex);
    const { items } = buildSession(source, { catalog, profile, today: toLocalDate(now), random });
    const fields = { id: createSeededUuid(random), source, itemIds: items.map(({ id }) => id) };
    profile = { ...profile, sessions: appendSession(profile.sessions, fields, now) };

    const answers: SimulatedDay['answers'] = [];
    for (const item of items) {
      const repeatCount = answerCountsByItemId.get(item.id) ?? 0;
      const errorRate = (1 - firstSightAccuracy) * ERROR_RATE_FACTOR_PER_REPEAT ** repeatCount;
      const option =
        random() < errorRate
          ? chooseErrorOption(item, partialCreditRate, random)
          : getBestOption(item);
      const attemptId = createSeededUuid(random);
      profile = { ...profile, ...applyAnswer(profile, { attemptId, item, option, now }) };
      profile = { ...profile, sessions: updateOpenSession(profile.sessions, advanceSession) };
      answerCountsByItemId.set(item.id, repeatCount + 1);
      answers.push({ item, option, isRepeat: repeatCount > 0 });
    }

    profile = { ...profile, ...applySessionFinish(profile, now) };
    yield { dayIndex, answers, profile };
  }
}
