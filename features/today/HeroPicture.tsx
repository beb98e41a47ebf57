import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DecorativeImage } from '@/components/media/FillImage';
import { applyOpacity } from '@/components/theme/colors';
import { useColors } from '@/components/theme/ThemeScope';
import { useLayout } from '@/components/theme/useLayout';
import { useLearnerAudience, useRuntimeState } from '@/stores/hooks';

const PICTURE_COUNT_PER_AUDIENCE = 4;

/** A picture that changes each day and fades into the card. */
export function HeroPicture(): ReactNode {
  const { isLargeText } = useLayout();
  const { heroMiddle } = useColors();
  const audience = useLearnerAudience();
  const dayOfMonth = Number(useRuntimeState((state) => state.today).slice(-2));
  const pictureNumber = (dayOfMonth % PICTURE_COUNT_PER_AUDIENCE) + 1;
  return (
    <View className={isLargeText ? 'mb-2' : '-mb-14'}>
      <View className="aspect-[8/5] w-full">
        <DecorativeImage
          mediaPath={`art/hero-${audience}-${pictureNumber}.webp`}
          contentPosition="top"
        />
        <LinearGradient
          colors={[applyOpacity(heroMiddle, 0), applyOpacity(heroMiddle, 0.95), heroMiddle]}
          locations={[0.38, 0.76, 1]}
          style={StyleSheet.absoluteFill}
        />
      </View>
    </View>
  );
}
