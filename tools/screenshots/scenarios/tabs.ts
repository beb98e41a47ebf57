import { bundledCatalog } from '@/lib/content/bundledCatalog';
import { getBestOption } from '@/lib/content/options';
import type { Option, ScoredItem } from '@/lib/content/schema';
import { toLocalDate } from '@/lib/dates';
import { updateSchedule } from '@/lib/practice/schedule';
import type { ReviewSchedule, SkillProgress } from '@/lib/storage/records';

import { pressControl, runBeforeLoad, scrollToEnd, type Scenario } from '../scenario';
import { FINISHED_SESSION, PAUSED_SESSION } from './session';

const TODAY = toLocalDate(new Date());
const QUALIFIED_PROGRESS: SkillProgress = {
  skill: 'tone',
  level: 1,
  xp: 200,
  levelUpDates: [],
  recentCredits: Array(20).fill(1),
};

/** Answers `items` today, choosing an `errorType` option on every third item that offers one. */
function createSchedules(
  items: readonly ScoredItem[],
  errorType?: Option['errorType'],
): ReviewSchedule[] {
  return items.slice(0, 160).map((item, index) => {
    const errorOption = item.options.find(
      (option) => index % 3 === 0 && option.errorType === errorType,
    );
    const { id, credit } = errorOption ?? getBestOption(item);
    return {
      ...updateSchedule(undefined, { itemId: item.id, optionId: id, credit }, TODAY),
      lastCountedDate: TODAY,
    };
  });
}

export const TAB_SCENARIOS: Scenario[] = [
  { name: 'welcome', url: '/', profile: 'firstDay', settings: { hasCompletedWelcome: false } },
  { name: 'today-first-day', url: '/', profile: 'firstDay' },
  { name: 'today-daily', url: '/', profile: 'month' },
  { name: 'today-paused', url: '/', profile: 'month', records: { sessions: [PAUSED_SESSION] } },
  {
    name: 'today-caught-up',
    url: '/',
    profile: 'month',
    records: { sessions: [FINISHED_SESSION] },
  },
  {
    name: 'today-teen-no-xp',
    url: '/',
    profile: 'month',
    settings: { showXpStreak: false, teenMode: true },
  },
  {
    name: 'today-paused-skill',
    url: '/',
    profile: 'month',
    records: {
      sessions: [{ ...PAUSED_SESSION, source: { type: 'skill', skill: 'tone', level: 1 } }],
    },
  },
  { name: 'today-five-years', url: '/', profile: 'fiveYears' },
  { name: 'skills', url: '/skills', profile: 'month' },
  { name: 'skill-free', url: '/skill/tone', profile: 'firstDay' },
  { name: 'skill-purchased', url: '/skill/subtext', profile: 'month' },
  { name: 'skill-top-level', url: '/skill/pressure', profile: 'fiveYears' },
  {
    name: 'skill-ready',
    url: '/skill/tone',
    profile: 'firstDay',
    records: { skillProgress: [QUALIFIED_PROGRESS] },
  },
  {
    name: 'skill-not-counting',
    url: '/skill/tone',
    profile: 'firstDay',
    records: {
      reviewSchedules: createSchedules(bundledCatalog.getItemsForLevel('tone', 1)),
      skillProgress: [{ ...QUALIFIED_PROGRESS, recentCredits: Array(20).fill(0.5) }],
    },
  },
  {
    name: 'skill-resume-or-new',
    url: '/skill/tone',
    profile: 'month',
    records: { sessions: [PAUSED_SESSION] },
    steps: [pressControl(/^Practise Level/)],
  },
  { name: 'insights', url: '/insights', profile: 'month' },
  { name: 'insights-cues', url: '/insights', profile: 'month', steps: [scrollToEnd] },
  {
    name: 'insights-over-reading',
    url: '/insights',
    profile: 'month',
    records: { reviewSchedules: createSchedules(bundledCatalog.scoredItems, 'falsePositive') },
  },
  {
    name: 'insights-under-reading',
    url: '/insights',
    profile: 'month',
    records: { reviewSchedules: createSchedules(bundledCatalog.scoredItems, 'falseNegative') },
  },
  { name: 'insights-too-few', url: '/insights', profile: 'firstDay' },
  {
    name: 'insights-scoring-off',
    url: '/insights',
    profile: 'month',
    settings: { scoringOn: false },
  },
  {
    name: 'settings',
    url: '/settings',
    profile: 'month',
    records: { excludedItemIds: ['tone-0001', 'tone-0002'] },
  },
  { name: 'settings-purchased', url: '/settings', profile: 'month', steps: [scrollToEnd] },
  { name: 'settings-free', url: '/settings', profile: 'firstDay', steps: [scrollToEnd] },
  {
    name: 'settings-reset',
    url: '/settings',
    profile: 'month',
    steps: [pressControl('Reset progress')],
  },
  { name: 'settings-credits', url: '/credits', profile: 'firstDay' },
  { name: 'error-not-found', url: '/no-such-page', profile: 'firstDay' },
  {
    name: 'error-render',
    url: '/',
    profile: 'month',
    preparePage: runBeforeLoad(
      'Intl.NumberFormat = class { format() { throw new Error("Injected render error"); } }',
    ),
  },
  {
    name: 'error-write',
    url: '/settings',
    profile: 'firstDay',
    preparePage: runBeforeLoad(
      'Storage.prototype.setItem = () => { throw new Error("Injected write error"); }',
    ),
    steps: [pressControl('More daily moments')],
  },
  {
    name: 'error-read-only',
    url: '/',
    profile: 'month',
    preparePage: runBeforeLoad(
      `localStorage.setItem('undertone/attempts', '{"formatVersion":99}')`,
    ),
  },
  {
    name: 'error-repaired',
    url: '/',
    profile: 'month',
    preparePage: runBeforeLoad(`localStorage.setItem('undertone/attempts', '{')`),
  },
];
