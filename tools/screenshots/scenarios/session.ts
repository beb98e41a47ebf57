import { bundledCatalog } from '@/lib/content/bundledCatalog';
import type { Credit } from '@/lib/content/constants';
import { getBestOption } from '@/lib/content/options';
import { isSafetyItem } from '@/lib/content/safety';
import type { ScoredItem } from '@/lib/content/schema';
import { toLocalDate } from '@/lib/dates';
import type { Session } from '@/lib/storage/records';

import { blockRequests, pressControl, scrollToEnd, type Scenario } from '../scenario';

const CALM_OFF = { calmFeedback: false };

/** Returns every adult item that has `fields`. A scenario with no item shows the closed state. */
function findItems(fields: Partial<ScoredItem>, format = 'spoken'): ScoredItem[] {
  return bundledCatalog.scoredItems.filter(
    (item) =>
      item.audience !== 'teen' &&
      item.scene.format === format &&
      (item.kind !== 'choice' || new Set(item.options.map(({ credit }) => credit)).size === 3) &&
      Object.entries(fields).every(([key, value]) => item[key as keyof ScoredItem] === value),
  );
}

const textFields = { kind: 'choice', mediaType: 'none', isNullSignal: false } as const;
const spokenItems = findItems({ ...textFields, skill: 'subtext' });
const chatItems = findItems({ ...textFields, skill: 'tone' }, 'chat');
const pairItems = findItems({ kind: 'pair', mediaType: 'none' });
const photoItems = findItems({ kind: 'choice', mediaType: 'photo', isNullSignal: false });
const photoPairItems = findItems({ kind: 'pair', mediaType: 'photo' });
const videoItems = findItems({ mediaType: 'video' });
const fillerItems = (['conflict', 'groupDynamics', 'pressure'] as const)
  .flatMap((skill) => findItems({ ...textFields, skill }).slice(0, 3))
  .slice(0, 7);

/** Returns an 8-item session whose third item is the first of `items`. */
function createSession(
  items: ScoredItem[],
  credits: Credit[],
  fields: Partial<Session> = {},
): Session {
  const sessionItems = [...fillerItems.slice(0, 2), ...items.slice(0, 1), ...fillerItems.slice(2)];
  const answers = sessionItems.slice(0, credits.length).map((item, index) => {
    const { id, credit } =
      item.options.find((option) => option.credit === credits[index]) ?? getBestOption(item);
    return { itemId: item.id, optionId: id, credit, xp: credit * 10 };
  });
  return {
    id: 'sample',
    source: { type: 'daily' },
    state: 'paused',
    startedAt: new Date().toISOString(),
    itemIds: sessionItems.map(({ id }) => id),
    index: 2,
    answers,
    levelUps: [],
    ...fields,
  };
}

export const PAUSED_SESSION = createSession(spokenItems, [1, 1, 0.5, 1, 1], { index: 5 });
export const FINISHED_SESSION = createSession(spokenItems, [1, 1, 1, 1, 0.5, 1, 1, 0.5], {
  state: 'done',
  finishDate: toLocalDate(new Date()),
});

function createSessionScenario(
  name: string,
  session: Session,
  fields: Partial<Scenario> = {},
): Scenario {
  return {
    name,
    url: '/session/sample',
    profile: 'month',
    records: { sessions: [session] },
    ...fields,
  };
}

function createQuestionScenario(
  name: string,
  items: ScoredItem[],
  fields?: Partial<Scenario>,
): Scenario {
  return createSessionScenario(`session-${name}`, createSession(items, [1, 1]), {
    settings: CALM_OFF,
    ...fields,
  });
}

function createFeedbackScenario(
  name: string,
  items: ScoredItem[],
  credit: Credit,
  fields?: Partial<Scenario>,
): Scenario {
  return createSessionScenario(`feedback-${name}`, createSession(items, [1, 1, credit]), fields);
}

const selectLastOption = pressControl(/./, 'radio');
const openDisagreementSheet = pressControl('I read it differently');

export const SESSION_SCENARIOS: Scenario[] = [
  createQuestionScenario('spoken', spokenItems, { steps: [selectLastOption] }),
  createQuestionScenario('chat', chatItems),
  createQuestionScenario('review', spokenItems, { profile: 'fiveYears' }),
  createQuestionScenario('pair', pairItems, { steps: [selectLastOption] }),
  createQuestionScenario('what-changed', findItems({ kind: 'whatChanged', mediaType: 'none' })),
  createQuestionScenario('reply', findItems({ skill: 'outLoudPractice' })),
  createQuestionScenario('pause', spokenItems, { steps: [pressControl('Pause')] }),
  createQuestionScenario('picture', photoItems, { steps: [selectLastOption] }),
  createQuestionScenario(
    'picture-group',
    findItems({ skill: 'groupDynamics', mediaType: 'photo' }),
  ),
  createQuestionScenario('picture-description', photoItems, {
    steps: [pressControl('Read the description')],
  }),
  createQuestionScenario('picture-enlarged', photoItems, { steps: [pressControl(/Enlarge$/)] }),
  createQuestionScenario('picture-missing', photoItems, { preparePage: blockRequests(/\.webp/) }),
  createQuestionScenario('picture-pair', photoPairItems, { steps: [selectLastOption] }),
  createQuestionScenario('picture-pair-missing', photoPairItems, {
    preparePage: blockRequests(/-b\..*webp/),
  }),
  createQuestionScenario(
    'picture-what-changed',
    findItems({ kind: 'whatChanged', mediaType: 'photo' }),
  ),
  createQuestionScenario('video-waiting', videoItems),
  createQuestionScenario('video-playing', videoItems, { steps: [pressControl('Half speed')] }),
  createQuestionScenario('video-ended', videoItems, {
    steps: [pressControl('Play'), (page) => page.waitForTimeout(4000)],
  }),
  createQuestionScenario('video-missing', videoItems, { preparePage: blockRequests(/\.mp4/) }),
  createSessionScenario('session-closed', createSession(spokenItems, [1], { state: 'done' })),
  createFeedbackScenario('best', spokenItems, 1, { settings: CALM_OFF }),
  createFeedbackScenario('partial', chatItems, 0.5, { settings: CALM_OFF }),
  createFeedbackScenario('none', spokenItems, 0, { settings: CALM_OFF }),
  createFeedbackScenario('calm', spokenItems, 0),
  createFeedbackScenario('calm-best', spokenItems, 1),
  createFeedbackScenario('scoring-off', chatItems, 0.5, {
    settings: { ...CALM_OFF, scoringOn: false },
  }),
  createFeedbackScenario('pair', pairItems, 0),
  createFeedbackScenario('picture', photoItems, 1, { settings: CALM_OFF }),
  createFeedbackScenario('video', videoItems, 0),
  createFeedbackScenario('evidence-toggled', chatItems, 1, {
    steps: [pressControl(/of the moment$/)],
  }),
  createFeedbackScenario('safety', findItems(textFields).filter(isSafetyItem), 0),
  createFeedbackScenario('picture-pair', photoPairItems, 0),
  createFeedbackScenario('disagree', spokenItems, 0, { steps: [openDisagreementSheet] }),
  createFeedbackScenario('excluded', spokenItems, 0, {
    steps: [openDisagreementSheet, pressControl('Don’t show this again'), scrollToEnd],
  }),
  createSessionScenario('summary', FINISHED_SESSION),
  createSessionScenario('summary-skill', {
    ...FINISHED_SESSION,
    source: { type: 'skill', skill: 'subtext', level: 1 },
  }),
  createSessionScenario('summary-level-up', {
    ...FINISHED_SESSION,
    levelUps: [{ skill: 'subtext', level: 3 }],
  }),
  createSessionScenario('summary-scoring-off', FINISHED_SESSION, {
    settings: { scoringOn: false, showXpStreak: false },
  }),
  createSessionScenario('summary-look-back', FINISHED_SESSION, { steps: [scrollToEnd] }),
  createSessionScenario('summary-answer', FINISHED_SESSION, {
    url: `/session/sample/${FINISHED_SESSION.itemIds[4]}`,
  }),
];
