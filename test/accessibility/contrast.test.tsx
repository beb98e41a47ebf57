import {
  COLORS_BY_SCHEME,
  getColorChannels,
  getGlowColor,
  getHighlightColor,
  getTintColor,
} from '@/components/theme/colors';
import { SKILLS } from '@/lib/content/constants';

import { getAccessibleElements, getStyle, getTextContent } from '../hostTree';
import { renderScreenState, SCREEN_STATES } from './screenStates';

const MIN_CONTRAST_RATIO = 4.5;

function getLuminance(color) {
  const [red, green, blue] = getColorChannels(color)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findBackgroundColor(element) {
  const ownColor = typeof element.type === 'string' && getStyle(element).backgroundColor;
  return ownColor || findBackgroundColor(element.parent);
}

describe.each(['dark', 'light'] as const)('the %s theme', (appearance) => {
  const colors = COLORS_BY_SCHEME[appearance];

  test.each(SCREEN_STATES)('$name has 4.5:1 text on its solid backgrounds', async (state) => {
    await renderScreenState(state, { appearance });
    const lowContrastTexts = getAccessibleElements()
      .filter(({ type }) => type === 'Text')
      .filter(
        (text) =>
          !(
            getContrastRatio(getStyle(text).color, findBackgroundColor(text)) >= MIN_CONTRAST_RATIO
          ),
      );
    expect(lowContrastTexts.map(getTextContent)).toEqual([]);
  });

  describe.each([...SKILLS, 'primaryText', 'info'] as const)('with hue %s', (hue) => {
    const neutralTokens = ['text', 'textSecondary', 'textMuted'];

    test.each([
      ['the page glow', getGlowColor(appearance, hue), [...neutralTokens, hue]],
      ['a tint', getTintColor(colors, hue), [...neutralTokens, hue]],
      ['a selected option', colors.surfaceRaised, [...neutralTokens, hue]],
      ['a highlight', getHighlightColor(colors, hue), ['text']],
      ['a filled marker', colors[hue], ['onPrimary']],
    ])('text on %s has 4.5:1', (_, backgroundColor, tokens) => {
      expect(
        tokens.filter(
          (token) => getContrastRatio(colors[token], backgroundColor) < MIN_CONTRAST_RATIO,
        ),
      ).toEqual([]);
    });
  });
});

test.each(['text', 'textSecondary', 'primaryText'])(
  '%s has 4.5:1 on the lightest part of a hero card',
  (token) => {
    const colors = COLORS_BY_SCHEME.dark;
    expect(getContrastRatio(colors[token], colors.heroTop)).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  },
);
