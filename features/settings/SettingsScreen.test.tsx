import { screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import { COLORS_BY_SCHEME } from '@/components/theme/colors';
import { createProgress, NOT_PURCHASED, PURCHASED } from '@/test/factories';
import { pressControl, renderApp } from '@/test/renderApp';
import { getProfile } from '@/test/testDevice';

const renderSettings = (profile = {}) => renderApp({ url: '/settings', profile });

test.each([
  [6, 'Fewer daily moments'],
  [14, 'More daily moments'],
])('from %i, one press of %p reaches the limit', async (dailyCount, name) => {
  await renderSettings({ settings: { dailyCount } });
  await pressControl(name);
  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test.each([
  ['Light', 'dark', 'light'],
  ['Dark', 'light', 'dark'],
  ['Match phone', 'light', 'light'],
  ['Match phone', 'dark', 'dark'],
])('appearance %s on a %s phone uses the %s theme', async (label, systemScheme, expectedScheme) => {
  jest.mocked(useColorScheme).mockReturnValue(systemScheme);
  await renderSettings();
  await pressControl(label, 'tab');
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: COLORS_BY_SCHEME[expectedScheme].text,
  });
});

test.each([
  [PURCHASED, 'Full unlock. Purchased'],
  [NOT_PURCHASED, 'Full unlock. Not purchased'],
])('shows %j as %p', async (entitlement, name) => {
  await renderSettings({ entitlement });
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('restores excluded items', async () => {
  await renderSettings({ excludedItemIds: ['tone-0001', 'tone-0002'] });
  expect(screen.getByText('2 hidden')).toBeOnTheScreen();
  await pressControl(/^Bring back/);
  expect(screen.getByText('None hidden')).toBeOnTheScreen();
});

test.each([
  ['Keep my progress', 1],
  ['Delete my progress', 0],
])('%p in the reset dialog leaves %i progress records', async (label, expectedCount) => {
  const app = await renderSettings({ skillProgress: [createProgress({ xp: 50 })] });
  await pressControl('Reset progress');
  await pressControl(label);
  expect(getProfile(app).skillProgress).toHaveLength(expectedCount);
});
