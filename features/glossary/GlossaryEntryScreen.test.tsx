import { fireEvent, screen } from '@testing-library/react-native';

import { bundledCatalog } from '@/lib/content/bundledCatalog';
import { advanceTime, pressControl, renderApp } from '@/test/renderApp';
import { getSessionItems } from '@/test/testDevice';

const url = '/cue/soft-no';

test('opens from a search for a phrase', async () => {
  const app = await renderApp({ url: '/library?section=glossary' });
  await pressControl('Subtext', 'radio');
  fireEvent.changeText(screen.getByLabelText('Search cues'), 'We’ll see');
  await pressControl(new RegExp(`^${bundledCatalog.findGlossaryEntry('soft-no').term}`));
  expect(app.getPathname()).toBe(url);
});

test('lists the related items of the learner’s audience', async () => {
  await renderApp({ url, profile: { settings: { teenMode: true } } });
  await pressControl(/^Show all/);
  const expectedItems = bundledCatalog
    .getItemsForCue('soft-no')
    .filter(({ audience }) => audience !== 'adult');
  expect(screen.getAllByRole('button', { name: /Level \d/ })).toHaveLength(expectedItems.length);
});

test('opens Unlock from a paid item', async () => {
  const app = await renderApp({ url });
  fireEvent.press(screen.getAllByRole('button', { name: /Locked$/ })[0]);
  await advanceTime();
  expect(app.getPathname()).toBe('/unlock');
});

test('gives a free learner a session of the cue’s level-1 items', async () => {
  const app = await renderApp({ url });
  await pressControl('Practise this cue');
  expect(new Set(getSessionItems(app).map(({ cueId, level }) => `${cueId} ${level}`))).toEqual(
    new Set(['soft-no 1']),
  );
});
