import { screen } from '@testing-library/react-native';

import { SKILLS } from '@/lib/content/constants';

import { navigateTo, pressControl, renderApp, restartApp } from '../renderApp';

describe('check 8: locked level', () => {
  test.each(SKILLS)('level 2 of %s opens Unlock', async (skill) => {
    await renderApp({ url: `/skill/${skill}` });
    await pressControl(/^Level 2,/);

    expect(screen.getByRole('heading', { name: 'Unlock everything' })).toBeOnTheScreen();
  });
});

describe('check 9: restore offline', () => {
  async function buyAndGoOffline() {
    const app = await renderApp({ url: '/unlock' });
    await pressControl(/^Buy/);
    app.device.billing.updateScript({ displayPrice: null, restoreResult: 'unreachable' });
    return app;
  }

  test('keeps a stored entitlement', async () => {
    await restartApp(await buyAndGoOffline(), '/unlock');
    await pressControl('Restore');

    expect(screen.getByText('It’s all unlocked')).toBeOnTheScreen();
  });

  test('reports an unreachable store after a reinstall', async () => {
    const app = await buyAndGoOffline();
    app.device.keyValueStorage.values.clear();
    await restartApp(app);
    await pressControl('Save and continue');
    await navigateTo('/unlock');
    await pressControl('Restore');

    expect(screen.getByText('Store unreachable, try again')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Restore' })).toBeEnabled();
  });
});
