import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { SceneLine } from '@/lib/content/schema';

import { Avatar } from './Avatar';
import { HighlightedText } from '../text/HighlightedText';
import { Text } from '../text/Text';
import type { ColorToken } from '../theme/colors';

export function SpeakerLine({ line, hue }: { line: SceneLine; hue: ColorToken }): ReactNode {
  return (
    <View accessible className="flex-row gap-3">
      <Avatar speaker={line.speaker} hue={hue} />
      <View className="flex-1 gap-0.5">
        <Text variant="caption" font="bold" color="textSecondary">
          {line.speaker}
          {line.deliveryNote && (
            <HighlightedText variant="caption" font="italic" color="textMuted">
              {`  ${line.deliveryNote}`}
            </HighlightedText>
          )}
        </Text>
        <HighlightedText variant="bodyLarge" font="medium">
          {line.text}
        </HighlightedText>
      </View>
    </View>
  );
}
