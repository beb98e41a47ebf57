import { createSampleProfile } from '@/dev/sampleProfiles';
import { bundledCatalog } from '@/lib/content/bundledCatalog';

import {
  createProfile,
  createSession,
  findThreeCreditItems,
  findItems,
  getOption,
  NOON,
  TODAY,
} from '../factories';
import { pressControl, renderApp } from '../renderApp';

const buyer = createSampleProfile('month', bundledCatalog, new Date(NOON));
const freeLearner = createProfile();
const [path] = bundledCatalog.paths;
const [textItem] = findThreeCreditItems(1);

function createSessionState(item, credit?, sessionFields = {}, calmFeedback = false) {
  const answers =
    credit === undefined
      ? []
      : [{ itemId: item.id, optionId: getOption(item, credit).id, credit, xp: credit * 10 }];
  const sessions = [createSession([item], { answers, ...sessionFields })];
  return {
    url: '/session/session-1',
    profile: createProfile({ sessions, settings: { calmFeedback } }),
  };
}

const summaryState = createSessionState(textItem, 1, {
  state: 'done',
  finishDate: TODAY,
  levelUps: [{ skill: 'tone', level: 2 }],
});
const ITEM_LAYOUTS = [
  { kind: 'pair', mediaType: 'none' },
  { kind: 'whatChanged', mediaType: 'none' },
  { kind: 'choice', mediaType: 'photo' },
  { kind: 'choice', mediaType: 'video' },
  { kind: 'pair', mediaType: 'photo' },
  { kind: 'whatChanged', mediaType: 'photo' },
];

/** The states of each route. The keys are the file paths below `app/`. */
export const STATES_BY_ROUTE = {
  welcome: [{ url: '/', profile: createProfile({ settings: { hasCompletedWelcome: false } }) }],
  '(tabs)/index': [{ url: '/' }, { url: '/', profile: freeLearner }, { ...summaryState, url: '/' }],
  '(tabs)/skills': [{ url: '/skills' }],
  '(tabs)/library': ['paths', 'stories', 'glossary'].map((section) => ({
    url: `/library?section=${section}`,
  })),
  '(tabs)/settings': [{ url: '/settings' }, { url: '/settings', pressedLabel: 'Reset progress' }],
  'session/[sessionId]/index': [
    createSessionState(textItem),
    { ...createSessionState(textItem), pressedLabel: 'Pause' },
    createSessionState(findItems().find(({ scene }) => scene.format === 'chat')),
    ...ITEM_LAYOUTS.map((fields) => createSessionState(findItems(fields)[0])),
    ...[0, 0.5, 1].map((credit) => createSessionState(textItem, credit)),
    createSessionState(textItem, 0.5, {}, true),
    summaryState,
  ],
  'session/[sessionId]/[itemId]': [{ ...summaryState, url: `/session/session-1/${textItem.id}` }],
  'skill/[skill]': [buyer, freeLearner].map((profile) => ({ url: '/skill/tone', profile })),
  'path/[pathId]/index': [buyer, freeLearner].map((profile) => ({
    url: `/path/${path.id}`,
    profile,
  })),
  'path/[pathId]/[stepId]': [{ url: `/path/${path.id}/${path.steps[0].id}` }],
  'story/[storyId]': [buyer, freeLearner].map((profile) => ({ url: '/story/airport', profile })),
  'cue/[cueId]': [{ url: '/cue/soft-no', profile: freeLearner }],
  'out-loud/index': [{ url: '/out-loud' }],
  'out-loud/[itemId]': [{ url: '/out-loud/outLoud-0001', pressedLabel: 'Show example replies' }],
  'rehearsals/index': [{ url: '/rehearsals' }],
  'rehearsals/[rehearsalId]': [{ url: `/rehearsals/${buyer.rehearsals[0].id}` }],
  'eyes-faces': [{ url: '/eyes-faces' }, { url: '/eyes-faces', pressedLabel: 'Start' }],
  insights: [{ url: '/insights' }],
  unlock: [{ url: '/unlock', profile: freeLearner, pressedLabel: 'Restore' }],
  credits: [{ url: '/credits' }],
  '+not-found': [{ url: '/missing' }],
};

export const SCREEN_STATES = Object.entries(STATES_BY_ROUTE).flatMap(([route, states]) =>
  states.map((state, index) => ({ name: `${route}, state ${index + 1}`, ...state })),
);

export async function renderScreenState(
  { url, profile = buyer, pressedLabel },
  { appearance = 'dark', fontScale = 1 } = {},
) {
  await renderApp({
    url,
    fontScale,
    profile: { ...profile, settings: { ...profile.settings, appearance } },
  });
  if (pressedLabel) await pressControl(pressedLabel);
}
