import { screen } from '@testing-library/react-native';

import { pressControl, renderApp, restartApp } from '@/test/renderApp';
import { getProfile } from '@/test/testDevice';

test('saves the three answers', async () => {
  const app = await renderApp({ profile: null });
  for (const name of [/^Teen mode/, /^Calm feedback/, /^Show XP/])
    await pressControl(name, 'switch');
  await pressControl('Save and continue');
  expect(getProfile(app).settings).toMatchObject({
    teenMode: true,
    calmFeedback: false,
    showXpStreak: false,
  });
});

test('is not shown after a restart', async () => {
  const app = await renderApp({ profile: null });
  await pressControl('Save and continue');
  await restartApp(app);
  expect(screen.getByText('Your first session')).toBeOnTheScreen();
});

test('comes before a deep link on a fresh install', async () => {
  await renderApp({ profile: null, url: '/skill/tone' });
  expect(screen.getByText('Practise reading people.')).toBeOnTheScreen();
});
