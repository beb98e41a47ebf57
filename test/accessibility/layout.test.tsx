import { fireEvent, screen } from '@testing-library/react-native';

import { getAccessibleElements, getHostElements, getStyle, getTextContent } from '../hostTree';
import { renderScreenState, SCREEN_STATES } from './screenStates';

const INSETS = { top: 59, bottom: 34, left: 47, right: 47 };

function getHostAncestors({ parent }) {
  if (!parent) return [];
  return typeof parent.type === 'string'
    ? [parent, ...getHostAncestors(parent)]
    : getHostAncestors(parent);
}

/** Text must wrap, have no ancestor of fixed height, and either scroll or limit its scale. */
function canBeClipped(text) {
  const ancestors = getHostAncestors(text);
  const isScrollable = ancestors.some(({ type }) => type === 'RCTScrollView');
  return (
    text.props.numberOfLines !== undefined ||
    ancestors.some((ancestor) => typeof getStyle(ancestor).height === 'number') ||
    !(isScrollable || text.props.maxFontSizeMultiplier <= 2)
  );
}

describe.each(SCREEN_STATES)('$name', (state) => {
  test('stays inside the safe area', async () => {
    await renderScreenState({ ...state, pressedLabel: undefined });
    const provider = getHostElements().find(({ type }) => type === 'RNCSafeAreaProvider');
    fireEvent(provider, 'insetsChange', { nativeEvent: { insets: INSETS } });
    expect(screen.getByTestId('screen-safe-area')).toHaveStyle({
      paddingTop: INSETS.top,
      paddingLeft: INSETS.left,
      paddingRight: INSETS.right,
    });
    expect(screen.queryByTestId('tab-bar') ?? screen.getByTestId('screen-footer')).toHaveStyle({
      paddingBottom: INSETS.bottom,
    });
  });

  test.each([2, 3.57])('has no text that can be clipped at scale %p', async (fontScale) => {
    await renderScreenState(state, { fontScale });
    const texts = getAccessibleElements().filter(({ type }) => type === 'Text');
    expect(texts.filter(canBeClipped).map(getTextContent)).toEqual([]);
  });
});

test.each([
  [1.3, true],
  [2, false],
])('at scale %p, statistics are in a row: %p', async (fontScale, expectedIsRow) => {
  await renderScreenState({ url: '/' }, { fontScale });
  const [, container] = getHostAncestors(screen.getByLabelText(/day streak$/));
  expect(getStyle(container).flexDirection === 'row').toBe(expectedIsRow);
});
