import { screen } from '@testing-library/react-native';

import { navigateTo, pressControl, renderApp } from '@/test/renderApp';
import { createTestDevice } from '@/test/testDevice';

const WRITE_ERROR_TEXT = 'Couldn’t save, try again';

async function renderWithStoredAttempts(text) {
  const device = createTestDevice();
  await device.keyValueStorage.setItem('undertone/attempts', text);
  return renderApp({ device });
}

test.each([
  '/missing',
  '/skill/missing',
  '/cue/missing',
  '/path/missing',
  '/path/sarcasm/missing',
  '/story/missing',
  '/out-loud/missing',
  '/rehearsals/missing',
  '/session/missing',
  '/session/missing/missing',
])('%s is not found and leads to Today', async (url) => {
  await renderApp({ url });
  await pressControl('Go to Today');
  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test('shows a write error until a retry succeeds', async () => {
  const { device } = await renderApp({ url: '/settings' });
  const setItem = jest
    .spyOn(device.keyValueStorage, 'setItem')
    .mockRejectedValue(new Error('disk full'));
  await pressControl('More daily moments');
  expect(screen.getByText(WRITE_ERROR_TEXT)).toBeOnTheScreen();
  setItem.mockRestore();
  await pressControl('Retry');
  expect(screen.queryByText(WRITE_ERROR_TEXT)).toBeNull();
});

test('says that it cannot save when the stored format is newer', async () => {
  await renderWithStoredAttempts('{"formatVersion":2}');
  expect(screen.getByText('Undertone can’t save right now')).toBeOnTheScreen();
});

test('shows the notice about corrupt data until it is dismissed', async () => {
  await renderWithStoredAttempts('{');
  await pressControl('OK');
  expect(screen.queryByText('Some saved data was damaged')).toBeNull();
});

test('recovers from a render error on "Try again"', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { device } = await renderApp();
  const findMediaSource = jest.spyOn(device, 'findMediaSource').mockImplementation(() => {
    throw new Error('Injected render error');
  });
  await navigateTo('/unlock');
  findMediaSource.mockRestore();
  await pressControl('Try again');
  consoleError.mockRestore();
  expect(screen.getByRole('heading', { name: /^(Today|Unlock everything)$/ })).toBeOnTheScreen();
});
