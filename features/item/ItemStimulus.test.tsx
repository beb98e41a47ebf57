import { act, fireEvent, screen } from '@testing-library/react-native';

import { findThreeCreditItems, findItems } from '@/test/factories';
import { activePlayers } from '@/test/fakeVideo';
import { navigateTo, pressControl, renderSession } from '@/test/renderApp';

const [photoItem] = findItems({ kind: 'choice', mediaType: 'photo' });
const [pairItem] = findItems({ kind: 'pair', mediaType: 'photo' });
const [videoItem] = findItems({ mediaType: 'video' });

const getPlayer = () => [...activePlayers][0];
const failFirstImage = () =>
  fireEvent(screen.getAllByTestId('media-image')[0], 'error', {
    nativeEvent: { error: 'decode error' },
  });

describe('a picture', () => {
  test('shows its description after one tap', async () => {
    await renderSession([photoItem]);
    expect(screen.queryByText(photoItem.description)).toBeNull();
    await pressControl('Read the description');
    expect(screen.getByText(photoItem.description)).toBeOnTheScreen();
  });

  test('shows its description at once with alwaysShowDescriptions', async () => {
    await renderSession([photoItem], { settings: { alwaysShowDescriptions: true } });
    expect(screen.getByText(photoItem.description)).toBeOnTheScreen();
  });

  test('enlarges on a tap', async () => {
    await renderSession([photoItem]);
    await pressControl(/Enlarge$/);
    expect(screen.getByRole('button', { name: 'Close the picture' })).toBeOnTheScreen();
  });

  test('is replaced by its description when it fails to load', async () => {
    await renderSession([photoItem]);
    failFirstImage();
    expect(screen.getByText(photoItem.description)).toBeOnTheScreen();
  });

  test('fails independently of the other side of a pair', async () => {
    await renderSession([pairItem]);
    failFirstImage();
    expect(screen.getByText(pairItem.description)).toBeOnTheScreen();
    expect(screen.getAllByTestId('media-image')).toHaveLength(1);
  });

  test('loads during the previous item', async () => {
    await renderSession([...findThreeCreditItems(1), photoItem]);
    expect(
      screen.getByTestId('media-preloader', { includeHiddenElements: true }),
    ).not.toBeEmptyElement();
  });
});

describe('a video', () => {
  test.each([
    [false, 0],
    [true, 1],
  ])('with autoplayVideo %p plays %i times by itself', async (autoplayVideo, expectedCount) => {
    await renderSession([videoItem], { settings: { autoplayVideo } });
    expect(getPlayer().play).toHaveBeenCalledTimes(expectedCount);
  });

  test('does not interrupt other audio', async () => {
    await renderSession([videoItem]);
    expect(getPlayer()).toMatchObject({ muted: true, audioMixingMode: 'mixWithOthers' });
  });

  test('offers Replay after it ends', async () => {
    await renderSession([videoItem]);
    await pressControl('Play');
    act(() => void getPlayer().events.emit('playingChange', { isPlaying: false }));
    await pressControl('Replay');
    expect(getPlayer().play).toHaveBeenCalledTimes(2);
  });

  test('plays at half speed', async () => {
    await renderSession([videoItem]);
    await pressControl(/half speed/i);
    expect(getPlayer().playbackRate).toBe(0.5);
  });

  test('is replaced by its description when it fails to load', async () => {
    await renderSession([videoItem]);
    act(() => void getPlayer().events.emit('statusChange', { status: 'error' }));
    expect(screen.getByText(videoItem.description)).toBeOnTheScreen();
  });

  test('pauses when another screen covers it', async () => {
    await renderSession([videoItem]);
    await pressControl('Play');
    expect(getPlayer().pause).not.toHaveBeenCalled();
    await navigateTo('/credits');
    expect(getPlayer().pause).toHaveBeenCalled();
  });

  test('releases its player on leaving', async () => {
    await renderSession([videoItem]);
    await pressControl('Pause');
    await pressControl('Finish later');
    expect(activePlayers.size).toBe(0);
  });
});
