import { pressControl, type Scenario, type Step } from '../scenario';

const pressBuy = pressControl(/^Buy/);
const pressRestore = pressControl('Restore');

function showUnlock(name: string, devOptions: string, ...steps: Step[]): Scenario {
  return {
    name: `unlock-${name}`,
    url: `/unlock?delay=0&${devOptions}`,
    profile: 'firstDay',
    steps,
  };
}

export const UNLOCK_SCENARIOS: Scenario[] = [
  showUnlock('ready', ''),
  showUnlock('loading-price', 'delay=60000'),
  showUnlock('no-price', 'price=none'),
  showUnlock('buying', 'delay=4000', pressBuy),
  showUnlock('purchased', '', pressBuy),
  showUnlock('pending', 'buy=pending', pressBuy),
  showUnlock('cancelled', 'buy=cancelled', pressBuy),
  showUnlock('failed', 'buy=failed', pressBuy),
  showUnlock('no-purchase', 'restore=none', pressRestore),
  showUnlock('unreachable', 'restore=unreachable', pressRestore),
  { name: 'unlock-owned', url: '/unlock', profile: 'month' },
];
