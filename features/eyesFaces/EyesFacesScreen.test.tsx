import { screen } from '@testing-library/react-native';

import { bundledCatalog } from '@/lib/content/bundledCatalog';
import { getOption } from '@/test/factories';
import { getReadableText } from '@/test/hostTree';
import { pressControl, renderApp } from '@/test/renderApp';
import { getProfile } from '@/test/testDevice';

async function startRun(profile = {}) {
  const app = await renderApp({ url: '/eyes-faces', profile });
  await pressControl('Start');
  return app;
}

function getVisibleItem() {
  const { accessibilityLabel } = screen.getByRole('button', { name: /^Picture/ }).props;
  return bundledCatalog.eyesFacesItems.find(({ description }) =>
    accessibilityLabel.includes(description),
  );
}

async function answerItem(eyesCredit, faceCredit) {
  const item = getVisibleItem();
  await pressControl(getOption(item, eyesCredit).text, 'radio');
  await pressControl('Show the whole face');
  if (faceCredit === eyesCredit) return pressControl('Keep my first answer');
  await pressControl(getOption(item, faceCredit).text, 'radio');
  await pressControl(/^Change to/);
}

test('withholds the description of the face before the reveal', async () => {
  await startRun({ settings: { alwaysShowDescriptions: true } });
  expect(getReadableText()).not.toContain(getVisibleItem().descriptionB);
});

describe('a finished run', () => {
  async function finishRun() {
    const app = await startRun();
    for (let index = 0; index < 20; index++)
      await answerItem(index < 12 ? 1 : 0, index < 17 ? 1 : 0);
    return app;
  }

  test('reports eyes-only and full-face credit', async () => {
    await finishRun();
    expect(screen.getByLabelText('Eyes only: 12 of 20. Full face: 17 of 20.')).toBeOnTheScreen();
  });

  test('is stored as one result, not as attempts', async () => {
    expect(getProfile(await finishRun())).toMatchObject({
      attempts: [],
      eyesFacesResults: [{ eyesCredit: 12, faceCredit: 17 }],
    });
  });
});

test('ends with a recap and no figures when scoring is off', async () => {
  await startRun({ settings: { scoringOn: false } });
  for (let index = 0; index < 20; index++) await answerItem(1, 1);
  expect(screen.getByRole('heading', { name: 'The faces you saw' })).toBeOnTheScreen();
  expect(getReadableText()).not.toMatch(/\d/);
});

test('asks before discarding a run', async () => {
  await startRun();
  await answerItem(1, 1);
  await pressControl('Close');
  await pressControl('Carry on');
  expect(screen.getByText('2 of 20')).toBeOnTheScreen();
});
