import { createContext, use, type ReactNode } from 'react';

import { splitBySubstrings } from './splitBySubstrings';
import { Text, type TextProps } from './Text';
import { getHighlightColor, type ColorToken } from '../theme/colors';
import { useColors } from '../theme/ThemeScope';

interface Highlight {
  substrings: readonly string[];
  hue: ColorToken;
}

/** The substrings that every `HighlightedText` below marks. None by default. */
export const HighlightContext = createContext<Highlight>({ substrings: [], hue: 'primaryText' });

export function HighlightedText({
  children,
  ...textProps
}: TextProps & { children: string }): ReactNode {
  const { substrings, hue } = use(HighlightContext);
  const colors = useColors();
  return (
    <Text {...textProps}>
      {splitBySubstrings(children, substrings).map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text
            key={index}
            variant={textProps.variant}
            font="bold"
            className="underline"
            style={{
              backgroundColor: getHighlightColor(colors, hue),
              textDecorationColor: colors[hue],
            }}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
