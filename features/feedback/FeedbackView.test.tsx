import { screen } from '@testing-library/react-native';

import { isSafetyItem } from '@/lib/content/safety';
import { findItems, findThreeCreditItems, getOption } from '@/test/factories';
import { answerItem, pressControl, renderSession } from '@/test/renderApp';
import { getProfile } from '@/test/testDevice';

const item = findThreeCreditItems(20).find(({ clarifyingQuestion }) => clarifyingQuestion);

async function showFeedback(credit, settings = {}) {
  const app = await renderSession([item], { settings });
  await answerItem(app, credit);
  return app;
}

test.each([
  [1, false, 'Best reading'],
  [0.5, false, 'Partial credit'],
  [0, false, 'Not the likeliest reading'],
  [1, true, 'You chose the best reading'],
  [0.5, true, 'Another way to read it'],
])('credit %p with calmFeedback %p is headed %p', async (credit, calmFeedback, name) => {
  await showFeedback(credit, { calmFeedback });
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test('shows the note of the chosen option', async () => {
  await showFeedback(0);
  expect(screen.getByText(getOption(item, 0).note)).toBeOnTheScreen();
});

test('shows the clarifying question', async () => {
  await showFeedback(0);
  expect(screen.getByText(`“${item.clarifyingQuestion}”`)).toBeOnTheScreen();
});

test('underlines the evidence', async () => {
  await showFeedback(1);
  expect(screen.getAllByText(item.evidenceSubstrings[0])[0]).toHaveStyle({
    textDecorationLine: 'underline',
  });
});

test('introduces the 0.5 option after a best answer in Calm feedback', async () => {
  await showFeedback(1);
  expect(screen.getByText(getOption(item, 0.5).text)).toBeOnTheScreen();
});

test('adds safety advice to a missed safety item in Calm feedback', async () => {
  await answerItem(await renderSession(findItems().filter(isSafetyItem)), 0);
  expect(screen.getByText(/^This one is about staying safe/)).toBeOnTheScreen();
});

test('names the credit when XP is hidden', async () => {
  await showFeedback(0.5, { showXpStreak: false });
  expect(screen.getByText('Half credit')).toBeOnTheScreen();
});

test('expands to the full item with its prompt', async () => {
  await showFeedback(1);
  await pressControl(/^Show all/);
  expect(screen.getByText(item.prompt)).toBeOnTheScreen();
});

test('returns from the glossary entry to the same feedback', async () => {
  const app = await showFeedback(0);
  await pressControl(/^Glossary:/);
  expect(app.getPathname()).toBe(`/cue/${item.cueId}`);
  await pressControl('Go back');
  expect(screen.getByText(item.explanation)).toBeOnTheScreen();
});

describe('"I read it differently"', () => {
  test.each([
    ['Keep it', []],
    ['Don’t show this again', [item.id]],
  ])('%p leaves %j excluded', async (label, expectedIds) => {
    const app = await showFeedback(0);
    await pressControl('I read it differently');
    await pressControl(label);
    expect(getProfile(app).excludedItemIds).toEqual(expectedIds);
  });
});
