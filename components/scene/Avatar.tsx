import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LEARNER_SPEAKER } from '@/lib/content/constants';

import { Icon } from '../graphics/Icon';
import { Text } from '../text/Text';
import { getTintStyle, type ColorToken } from '../theme/colors';
import { useColors } from '../theme/ThemeScope';
import { useLayout } from '../theme/useLayout';

/** Skips a leading article or title: "The coach" gives C and "Mr Shah" gives S. */
function getInitial(speaker: string): string {
  return speaker
    .replace(/^(The|A|An|Your|Mr|Mrs|Ms|Miss|Dr) /, '')
    .charAt(0)
    .toUpperCase();
}

/** Shows an initial, because a portrait's fixed expression would be a false cue. */
export function Avatar({ speaker, hue }: { speaker: string; hue: ColorToken }): ReactNode {
  const { isLargeText } = useLayout();
  const colors = useColors();
  const isLearner = speaker === LEARNER_SPEAKER;
  if (isLargeText) return null;
  return (
    <View
      aria-hidden
      className="h-9 w-9 items-center justify-center rounded-full border"
      style={getTintStyle(colors, isLearner ? 'textMuted' : hue)}
    >
      {isLearner ? (
        <Icon icon={User} size={16} color="textMuted" />
      ) : (
        <Text variant="caption" font="bold" color={hue}>
          {getInitial(speaker)}
        </Text>
      )}
    </View>
  );
}
