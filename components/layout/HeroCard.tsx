import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { blendColors, COLORS_BY_SCHEME, type ColorToken } from '../theme/colors';
import { ThemeScope } from '../theme/ThemeScope';

const COLORS = COLORS_BY_SCHEME.dark;

interface HeroCardProps {
  /** Replaces the brand's green. */
  hue?: ColorToken;
  art: ReactNode;
  children?: ReactNode;
}

function getGradientColors(hue: ColorToken | undefined): [string, string, string] {
  if (!hue) return [COLORS.heroTop, COLORS.heroMiddle, COLORS.heroBottom];
  const getShade = (opacity: number): string =>
    blendColors(COLORS[hue], COLORS.background, opacity);
  return [getShade(0.24), getShade(0.11), getShade(0.04)];
}

/** Uses the dark tokens in both themes. */
export function HeroCard({ hue, art, children }: HeroCardProps): ReactNode {
  return (
    <ThemeScope scheme="dark">
      <View
        className="overflow-hidden rounded-xxl border bg-heroMiddle"
        style={{ borderColor: blendColors(COLORS[hue ?? 'primaryText'], COLORS.background, 0.3) }}
      >
        <LinearGradient
          colors={getGradientColors(hue)}
          locations={[0, 0.64, 1]}
          style={StyleSheet.absoluteFill}
        />
        {art}
        <View className="gap-1 px-5 pb-5">{children}</View>
      </View>
    </ThemeScope>
  );
}
