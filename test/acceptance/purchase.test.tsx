import { screen } from '@testing-library/react-native';

import { SKILLS } from '@/lib/content/constants';

import { navigateTo, pressControl, renderApp } from '../renderApp';

describe('check 8: locked level', () => {
  test.each(SKILLS)('level 2 of %s opens Unlock', async (skill) => {
    await renderApp({ url: `/skill/${skill}` });
    await pressControl(/^Level 2,/);

    expect(screen.getByRole('heading', { name: 'Unlock everything' })).toBeOnTheScreen();
  });
});

describe('check 9: restore offline', () => {
  test('reports an unreachable store after a reinstall', async () => {
    const app = await renderApp({ profile: null });
    app.device.billing.updateScript({ displayPrice: null, restoreResult: 'unreachable' });
    await pressControl('Save and continue');
    await navigateTo('/unlock');
    await pressControl('Restore');

    expect(screen.getByText('Store unreachable, try again')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Restore' })).toBeEnabled();
  });
});
