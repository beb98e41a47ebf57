import { screen } from '@testing-library/react-native';

import { bundledCatalog } from '@/lib/content/bundledCatalog';
import { createProgress, createSchedule, PURCHASED, repeatCredit, TODAY } from '@/test/factories';
import { getReadableText } from '@/test/hostTree';
import { pressControl, renderApp } from '@/test/renderApp';
import { getSessionItems } from '@/test/testDevice';

const levelOneItems = bundledCatalog.getItemsForLevel('tone', 1);
const renderSkill = (profile) => renderApp({ url: '/skill/tone', profile });

test('lets a buyer open a level above the current one', async () => {
  const app = await renderSkill({ entitlement: PURCHASED });
  await pressControl(/^Level 5,/);
  expect(getSessionItems(app).map(({ level }) => level)).toEqual(Array(8).fill(5));
});

test('practises level 1 after a relock', async () => {
  await renderSkill({ skillProgress: [createProgress({ level: 4 })] });
  expect(screen.getByRole('button', { name: 'Practise Level 1' })).toBeOnTheScreen();
});

test('says when answers count again if none can', async () => {
  await renderSkill({
    reviewSchedules: levelOneItems.map((item) => createSchedule(item, { lastCountedDate: TODAY })),
  });
  expect(screen.getByText(/again from Friday 15 January/)).toBeOnTheScreen();
});

test('shows no percentage with scoring off', async () => {
  await renderSkill({
    settings: { scoringOn: false },
    skillProgress: [createProgress({ recentCredits: repeatCredit(0.5) })],
  });
  expect(getReadableText()).not.toContain('%');
});

test('explains a level whose items are all excluded', async () => {
  await renderSkill({ excludedItemIds: levelOneItems.map(({ id }) => id) });
  await pressControl('Practise Level 1');
  expect(screen.getByText('These moments are hidden')).toBeOnTheScreen();
});
