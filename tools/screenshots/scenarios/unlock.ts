import { pressControl, type Scenario, type Step } from '../scenario';

const pressBuy = pressControl(/^Buy/);
const pressRestore = pressControl('Restore');

function createUnlockScenario(name: string, devOptions: string, ...steps: Step[]): Scenario {
  return {
    name: `unlock-${name}`,
    url: `/unlock?delay=0&${devOptions}`,
    profile: 'firstDay',
    steps,
  };
}

export const UNLOCK_SCENARIOS: Scenario[] = [
  createUnlockScenario('ready', ''),
  createUnlockScenario('loading-price', 'delay=60000'),
  createUnlockScenario('no-price', 'price=none'),
  createUnlockScenario('buying', 'delay=4000', pressBuy),
  createUnlockScenario('purchased', '', pressBuy),
  createUnlockScenario('pending', 'buy=pending', pressBuy),
  createUnlockScenario('cancelled', 'buy=cancelled', pressBuy),
  createUnlockScenario('failed', 'buy=failed', pressBuy),
  createUnlockScenario('no-purchase', 'restore=none', pressRestore),
  createUnlockScenario('unreachable', 'restore=unreachable', pressRestore),
  { name: 'unlock-owned', url: '/unlock', profile: 'month' },
];
