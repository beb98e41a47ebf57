import { screen } from '@testing-library/react-native';

import { createSession, findItems } from '../factories';
import { answerItem, renderApp } from '../renderApp';
import { createTestDevice } from '../testDevice';

describe.each([
  { kind: 'choice', mediaType: 'photo' },
  { kind: 'choice', mediaType: 'video' },
  { kind: 'pair', mediaType: 'photo' },
] as const)('check 12: missing media in a $mediaType $kind item', (fields) => {
  const [item] = findItems(fields);

  function renderWithoutAsset() {
    const session = createSession([item]);
    const device = createTestDevice({ sessions: [session] });
    device.missingMediaPaths.add(item.mediaAsset!);
    return renderApp({ url: `/session/${session.id}`, device });
  }

  test('shows the description as text', async () => {
    await renderWithoutAsset();

    expect(screen.getByText(item.description!)).toBeOnTheScreen();
  });

  test('still accepts an answer', async () => {
    await answerItem(await renderWithoutAsset(), 1);

    expect(screen.getByText(item.explanation)).toBeOnTheScreen();
  });
});
