import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { findThreeCreditItems, findItems } from '../factories';
import { activePlayers } from '../fakeVideo';
import { getAccessibleElements, getHostElements } from '../hostTree';
import { answerItem, finishSession, pressControl, renderSession, selectCredit } from '../renderApp';

const [textItem] = findThreeCreditItems(1);

describe.each([true, false])('after reduce motion changes to %p', (isReduced) => {
  async function renderWithSetting(items = [textItem]) {
    const app = await renderSession(items, { settings: { autoplayVideo: true } });
    const [, listener] = jest
      .mocked(AccessibilityInfo.addEventListener)
      .mock.calls.find(([name]) => name === 'reduceMotionChanged');
    act(() => listener(isReduced));
    return app;
  }

  test(`the feedback starts at opacity ${Number(isReduced)}`, async () => {
    await selectCredit(await renderWithSetting(), 1);
    fireEvent.press(screen.getByRole('button', { name: 'Submit' }));
    const transitions = getAccessibleElements().filter(({ props }) => props.jestAnimatedStyle);
    expect(transitions.map((element) => getAnimatedStyle(element).opacity)).toEqual([
      Number(isReduced),
    ]);
  });

  test(`the Summary has ${Number(!isReduced)} Lottie animations`, async () => {
    await finishSession(await renderWithSetting());
    expect(
      screen.queryAllByTestId('lottie-animation', { includeHiddenElements: true }),
    ).toHaveLength(Number(!isReduced));
  });

  test(`a video autoplays ${Number(!isReduced)} times`, async () => {
    await answerItem(await renderWithSetting([textItem, ...findItems({ mediaType: 'video' })]), 1);
    await pressControl('Next');
    expect([...activePlayers][0].play).toHaveBeenCalledTimes(Number(!isReduced));
  });

  test(`screen transitions are ${isReduced ? 'off' : 'on'}`, async () => {
    await renderWithSetting();
    const topScreen = getHostElements().findLast(({ props }) => props.stackAnimation);
    expect(topScreen.props.stackAnimation).toBe(isReduced ? 'none' : 'default');
  });
});
