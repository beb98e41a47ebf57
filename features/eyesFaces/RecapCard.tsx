import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/layout/Card';
import { DecorativeImage } from '@/components/media/FillImage';
import { Text } from '@/components/text/Text';
import { useLayout } from '@/components/theme/useLayout';
import { getBestOption } from '@/lib/content/options';
import type { EyesFacesAnswer } from '@/lib/practice/eyesFaces';

export function RecapCard({ answer }: { answer: EyesFacesAnswer }): ReactNode {
  const { item, eyesOption, faceOption } = answer;
  const isRow = !useLayout().isLargeText;
  const choices =
    eyesOption === faceOption ? eyesOption.text : `${eyesOption.text}, then ${faceOption.text}`;
  return (
    <Card className="gap-3 p-4">
      <View className={clsx('gap-4', isRow && 'flex-row items-center')}>
        <View
          accessible
          role="img"
          aria-label={item.descriptionB}
          className="aspect-square w-1/3 max-w-28 overflow-hidden rounded-md bg-surfaceRaised"
        >
          <DecorativeImage mediaPath={item.mediaAssetB} />
        </View>
        <View accessible className={clsx('gap-1', isRow && 'flex-1')}>
          <Text variant="overline" color="textMuted">
            {item.personName}
          </Text>
          <Text variant="heading">{getBestOption(item).text}</Text>
          <Text variant="caption" color="textMuted">
            You chose {choices}
          </Text>
        </View>
      </View>
      <Text color="textSecondary">
        {faceOption.credit === 1 ? item.explanation : `${item.explanation} ${faceOption.note}`}
      </Text>
    </Card>
  );
}
