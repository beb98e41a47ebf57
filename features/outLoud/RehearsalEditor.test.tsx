import { fireEvent, screen } from '@testing-library/react-native';

import { bundledCatalog } from '@/lib/content/bundledCatalog';
import { PURCHASED } from '@/test/factories';
import { pressControl, renderApp } from '@/test/renderApp';
import { getProfile } from '@/test/testDevice';

const [item] = bundledCatalog.outLoudItems;
const TIMESTAMP = '2027-01-01T12:00:00.000Z';
const FAMILY_EMOJI = '👨‍👩‍👧';

const createRehearsal = (text) => ({
  id: 'rehearsal-1',
  itemId: item.id,
  text,
  createdAt: TIMESTAMP,
  updatedAt: TIMESTAMP,
});

async function typeReply(text, profile = {}) {
  const app = await renderApp({
    url: `/out-loud/${item.id}`,
    profile: { entitlement: PURCHASED, ...profile },
  });
  fireEvent.changeText(screen.getByLabelText('Your reply'), text);
  return app;
}

test('reveals the example replies on request', async () => {
  await typeReply('');
  expect(screen.queryByText(item.options[0].note)).toBeNull();
  await pressControl('Show example replies');
  expect(screen.getByText(item.options[0].note)).toBeOnTheScreen();
});

test('lists a blank save as "Practised aloud"', async () => {
  await typeReply('  \n ');
  await pressControl('Save');
  expect(screen.getByText('Practised aloud')).toBeOnTheScreen();
});

test('counts an emoji at the limit as one character and saves it whole', async () => {
  const text = 'a'.repeat(999) + FAMILY_EMOJI;
  const app = await typeReply(text);
  await pressControl('Save');
  expect(getProfile(app).rehearsals).toMatchObject([{ text }]);
});

test('keeps text over the limit and says how much to remove', async () => {
  await typeReply('a'.repeat(1003));
  expect(screen.getByText('1,003 / 1,000')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Remove 3 characters' })).toBeDisabled();
});

test.each([
  ['Keep writing', `/out-loud/${item.id}`],
  ['Leave without saving', '/'],
])('with unsaved text, Back then %p ends on %s', async (label, expectedPathname) => {
  const app = await typeReply('Draft');
  await pressControl('Go back');
  await pressControl(label);
  expect(app.getPathname()).toBe(expectedPathname);
});

describe('past 1 MB of rehearsals', () => {
  const profile = { rehearsals: [createRehearsal('é'.repeat(500_000))] };

  test('refuses a new one and keeps its text', async () => {
    await typeReply('Draft', profile);
    await pressControl('Save');
    expect(screen.getByText('There’s no room for more rehearsals')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your reply')).toHaveDisplayValue('Draft');
  });

  test('saves once an old one is deleted', async () => {
    const app = await typeReply('Draft', profile);
    for (const name of ['Save', 'Open list', /^Delete:/, 'Delete', 'Go back', 'Save'])
      await pressControl(name);
    expect(getProfile(app).rehearsals).toMatchObject([{ text: 'Draft' }]);
  });
});

test('keeps rehearsals readable after a relock', async () => {
  await renderApp({ url: '/out-loud', profile: { rehearsals: [createRehearsal('My own words')] } });
  await pressControl(/^Your rehearsals/);
  expect(screen.getByText('My own words')).toBeOnTheScreen();
});
