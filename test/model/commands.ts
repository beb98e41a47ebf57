import * as fc from 'fast-check';

import { bundledCatalog } from '@/lib/content/bundledCatalog';
import { LEVELS } from '@/lib/content/constants';
import { findOpenSession } from '@/lib/practice/sessions';
import type { Stores } from '@/stores/createStores';

import { getOption } from '../factories';
import { getCurrentItem, getProfile, type TestDevice } from '../testDevice';

const HOUR_MILLISECONDS = 3_600_000;
const [path] = bundledCatalog.paths;

const sourceArbitrary = fc.constantFrom(
  { type: 'daily' },
  { type: 'daily' },
  { type: 'cue', cueId: 'soft-no' },
  { type: 'path', pathId: path.id, stepId: path.steps[1].id },
  ...LEVELS.slice(0, 3).map((level) => ({ type: 'skill', skill: 'tone', level })),
);

const settingsArbitrary = fc.record(
  { teenMode: fc.boolean(), scoringOn: fc.boolean(), dailyCount: fc.integer({ min: 5, max: 15 }) },
  { requiredKeys: [] },
);

const createActionArbitrary = (type, valueArbitrary = fc.constant(null)) =>
  fc.record({ type: fc.constant(type), value: valueArbitrary });

const answerArbitrary = createActionArbitrary('answer', fc.constantFrom(1, 1, 1, 1, 1, 1, 0.5, 0));

const actionArbitrary = fc.oneof(
  answerArbitrary,
  createActionArbitrary('start', sourceArbitrary),
  createActionArbitrary('settings', settingsArbitrary),
  createActionArbitrary('buy', fc.constantFrom('purchased', 'pending', 'cancelled', 'failed')),
  createActionArbitrary('ownership', fc.constantFrom('owned', 'revoked', 'unknown')),
  createActionArbitrary('clockJump', fc.constantFrom(-30, -13, -1, 1, 13, 30, 24 * 400, -24 * 400)),
  ...['next', 'finish', 'pause', 'resume', 'reset'].map((type) => createActionArbitrary(type)),
);

/** The action's first `writeCount` writes succeed. The rest throw, or the app is killed. */
const faultArbitrary = fc.option(
  fc.record({ type: fc.constantFrom('writeError', 'kill'), writeCount: fc.nat(4) }),
  { freq: 2 },
);

/** A run of faultless commands that completes a session, so that level-ups are reachable. */
const wholeSessionArbitrary = fc
  .tuple(
    sourceArbitrary,
    fc.array(answerArbitrary, { minLength: 15, maxLength: 15 }),
    faultArbitrary,
  )
  .map(([source, answers, fault]) => [
    { action: { type: 'start', value: source } },
    ...answers.flatMap((action) => [{ action }, { action: { type: 'next' } }]),
    { action: { type: 'finish' }, fault },
  ]);

export const commandsArbitrary = fc
  .array(
    fc.oneof(
      { weight: 4, arbitrary: fc.record({ action: actionArbitrary, fault: faultArbitrary }) },
      { weight: 1, arbitrary: wholeSessionArbitrary },
    ),
    { minLength: 5, maxLength: 40, size: 'max' },
  )
  .map((commands) => commands.flat());

export async function runAction({ type, value }, stores: Stores, device: TestDevice) {
  const { actions } = stores;
  const session = findOpenSession(getProfile(stores).sessions);
  switch (type) {
    case 'start':
      return actions.startSession(value);
    case 'answer': {
      const item = session && getCurrentItem(stores);
      return item && actions.submitAnswer(item, getOption(item, value) ?? getOption(item, 1));
    }
    case 'next':
      return actions.showNextItem();
    case 'finish':
      return actions.finishSession();
    case 'pause':
      return session && actions.pauseSession(session.id);
    case 'resume':
      return session && actions.resumeSession(session.id);
    case 'settings':
      return actions.updateSettings(value);
    case 'reset':
      return actions.resetProgress();
    case 'buy':
      device.billing.updateScript({ buyResult: value });
      return actions.buyFullUnlock();
    case 'ownership':
      device.billing.updateScript({ ownership: value });
      return actions.refreshOwnership();
    case 'clockJump':
      device.setTime(device.getCurrentTime().getTime() + value * HOUR_MILLISECONDS);
      return actions.refreshDate();
  }
}
