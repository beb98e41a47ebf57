import { act, screen } from '@testing-library/react-native';

import { bundledCatalog } from '@/lib/content/bundledCatalog';
import { PURCHASED } from '@/test/factories';
import { advanceTime, enterForeground, pressControl, renderApp } from '@/test/renderApp';
import { createTestDevice, getProfile } from '@/test/testDevice';

const [path] = bundledCatalog.paths;

async function openUnlockFromSkill(script = {}) {
  const app = await renderApp({ url: '/skill/tone' });
  app.device.billing.updateScript(script);
  await pressControl('Unlock');
  return app;
}

test('shows the price from the store', async () => {
  await openUnlockFromSkill({ displayPrice: '12,99 €' });
  expect(screen.getByRole('button', { name: 'Buy · 12,99 €' })).toBeEnabled();
});

test('loads the price again after it was unavailable', async () => {
  const { device } = await openUnlockFromSkill({ displayPrice: null });
  device.billing.updateScript({ displayPrice: '£9' });
  await pressControl('Check the price again');
  expect(screen.getByRole('button', { name: 'Buy · £9' })).toBeEnabled();
});

test.each([/^Buy/, 'Restore'])(
  'success of %s returns to the previous screen, unlocked',
  async (name) => {
    await openUnlockFromSkill({ restoreResult: 'found' });
    await pressControl(name);
    expect(screen.getByRole('button', { name: /^Level 2,.*Not reached yet$/ })).toBeOnTheScreen();
  },
);

test.each([
  [{ buyResult: 'pending' }, /^Buy/, 'Pending'],
  [{ buyResult: 'failed' }, /^Buy/, 'The purchase didn’t go through'],
  [{ restoreResult: 'none' }, 'Restore', 'No purchase found'],
])('%j after %s shows %p', async (script, name, expectedText) => {
  await openUnlockFromSkill(script);
  await pressControl(name);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('confirms a purchase on the screen that it returns to', async () => {
  await openUnlockFromSkill();
  await pressControl(/^Buy/);
  expect(screen.getByText('Everything is unlocked')).toBeOnTheScreen();
});

test('disables both buttons during a slow call', async () => {
  const { device } = await openUnlockFromSkill();
  device.billing.updateScript({ delayMilliseconds: 5000 });
  await pressControl(/^Buy/);
  expect(screen.getByRole('button', { name: /^Buy/, busy: true })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
});

test('offers no Buy button to an owner', async () => {
  await renderApp({ url: '/unlock', profile: { entitlement: PURCHASED } });
  expect(screen.getByText('It’s all unlocked')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Buy/ })).toBeNull();
});

test('offers Buy again after an owner’s Restore finds no purchase', async () => {
  await renderApp({ url: '/unlock', profile: { entitlement: PURCHASED } });
  await pressControl('Restore');
  expect(screen.getByRole('button', { name: /^Buy/ })).toBeEnabled();
});

describe('a purchase that completes later', () => {
  test('unlocks at launch', async () => {
    const device = createTestDevice();
    device.billing.updateScript({ ownership: 'owned' });
    expect(getProfile(await renderApp({ device })).entitlement.fullUnlock).toBe(true);
  });

  test('unlocks on foreground', async () => {
    const app = await renderApp();
    app.device.billing.updateScript({ ownership: 'owned' });
    await enterForeground();
    expect(getProfile(app).entitlement.fullUnlock).toBe(true);
  });

  test('closes Unlock on the store event', async () => {
    const app = await openUnlockFromSkill();
    act(() => app.device.billing.emitOwnership('owned'));
    await advanceTime();
    expect(app.getPathname()).toBe('/skill/tone');
  });
});

describe('a deep link', () => {
  test.each(['/story/airport', '/out-loud/outLoud-0001', `/path/${path.id}/${path.steps[0].id}`])(
    'to %s is blocked without the entitlement',
    async (url) => {
      await renderApp({ url });
      expect(screen.getByText(/This comes with the full unlock/)).toBeOnTheScreen();
    },
  );

  test('to adult content is not found in Teen mode', async () => {
    await renderApp({
      url: '/story/job-interview',
      profile: { entitlement: PURCHASED, settings: { teenMode: true } },
    });
    expect(screen.getByText('We can’t find that page')).toBeOnTheScreen();
  });
});
