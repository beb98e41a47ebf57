import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LEARNER_SPEAKER } from '@/lib/content/constants';
import type { SceneLine } from '@/lib/content/schema';

import { getLineText } from './sceneText';
import { HighlightedText } from '../text/HighlightedText';
import { Text } from '../text/Text';
import { getHighlightColor, type ColorToken } from '../theme/colors';
import { useColors } from '../theme/ThemeScope';

interface MessageBubbleProps {
  line: SceneLine;
  hue: ColorToken;
  /** False when the previous message has the same sender. */
  startsTurn: boolean;
}

export function MessageBubble({ line, hue, startsTurn }: MessageBubbleProps): ReactNode {
  const colors = useColors();
  const isOutgoing = line.speaker === LEARNER_SPEAKER;
  return (
    <View
      accessible
      aria-label={getLineText(line)}
      className={clsx('gap-1', !startsTurn && '-mt-2')}
    >
      {line.deliveryNote && (
        <HighlightedText
          variant="caption"
          font="italic"
          color="textMuted"
          className="py-1 text-center"
        >
          {line.deliveryNote}
        </HighlightedText>
      )}
      {startsTurn && !isOutgoing && (
        <Text variant="caption" font="bold" color={hue} className="pl-1">
          {line.speaker}
        </Text>
      )}
      <View
        className={clsx(
          'max-w-[88%] rounded-md px-3.5 py-2',
          isOutgoing ? 'self-end rounded-br-xs' : 'self-start rounded-bl-xs',
        )}
        style={{
          backgroundColor: isOutgoing ? getHighlightColor(colors, hue) : colors.surfaceRaised,
        }}
      >
        <HighlightedText>{line.text}</HighlightedText>
      </View>
    </View>
  );
}
