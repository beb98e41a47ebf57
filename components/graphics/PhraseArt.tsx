import type { ReactNode } from 'react';
import { View } from 'react-native';

import { WaveBands } from './WaveBands';
import { Text } from '../text/Text';
import { getTintColor, applyOpacity, type ColorToken } from '../theme/colors';
import { useColors } from '../theme/ThemeScope';
import { useLayout } from '../theme/useLayout';

interface PhraseArtProps {
  phrase: string;
  label: string;
  meaning: string;
  hue?: ColorToken;
}

/** The app's motif: what is said above the wave bands, and what it means below them. */
export function PhraseArt({
  phrase,
  label,
  meaning,
  hue = 'primaryText',
}: PhraseArtProps): ReactNode {
  const colors = useColors();
  const { columnStyle } = useLayout();
  return (
    <View accessible aria-label={`${phrase} ${label}: ${meaning}`}>
      <View style={columnStyle}>
        <View className="max-w-full self-start rounded-md rounded-bl-xs bg-inverseSurface px-4 py-2">
          <Text font="bold" color="onInverseSurface">
            {phrase}
          </Text>
        </View>
      </View>
      <WaveBands hue={hue} shape="ribbon" className="-mb-6 mt-3 h-[68px]" />
      <View style={columnStyle}>
        <View
          className="max-w-full flex-row flex-wrap items-center gap-x-2 self-end rounded-md border px-4 py-2"
          style={{
            backgroundColor: getTintColor(colors, hue),
            borderColor: applyOpacity(colors[hue], 0.5),
          }}
        >
          <Text variant="overline" color="textSecondary" className="shrink">
            {label}
          </Text>
          <Text font="italic" color={hue} className="shrink">
            {meaning}
          </Text>
        </View>
      </View>
    </View>
  );
}
