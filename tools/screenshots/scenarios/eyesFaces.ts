import { EYES_FACES_ITEM_COUNT } from '@/lib/practice/eyesFaces';

import { pressControl, type Scenario } from '../scenario';

const startRun = pressControl('Start');
const revealSteps = [pressControl(/./, 'radio'), pressControl('Show the whole face')];
const itemSteps = [...revealSteps, pressControl('Keep my first answer')];
const runSteps = [
  startRun,
  ...Array.from({ length: EYES_FACES_ITEM_COUNT }, () => itemSteps).flat(),
];

const STATES: (Partial<Scenario> & { name: string })[] = [
  { name: 'intro' },
  { name: 'eyes', steps: [startRun, pressControl(/./, 'radio')] },
  {
    name: 'face',
    steps: [startRun, ...revealSteps, (page) => page.getByRole('radio').first().click()],
  },
  { name: 'leave', steps: [startRun, ...itemSteps, pressControl('Close')] },
  { name: 'result', steps: runSteps },
  { name: 'recap', steps: runSteps, settings: { scoringOn: false } },
];

export const EYES_FACES_SCENARIOS: Scenario[] = STATES.map((state) => ({
  ...state,
  name: `eyes-faces-${state.name}`,
  url: '/eyes-faces',
  profile: 'month',
}));
