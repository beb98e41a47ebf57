import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DecorativeImage } from '@/components/media/FillImage';
import { setOpacity } from '@/components/theme/colors';
import { useColors } from '@/components/theme/ThemeScope';
import { useLayout } from '@/components/theme/useLayout';
import { useLearnerAudience, useRuntimeState } from '@/stores/hooks';

const PICTURE_COUNT_PER_AUDIENCE = 4;

/** A picture that changes each day and fades into the card. */
export function HeroPicture(): ReactNode {
  const { heroMiddle } = useColors();
  const audience = useLearnerAudience();
  const dayOfMonth = Number(useRuntimeState((state) => state.today).slice(-2));
  const pictureNumber = (dayOfMonth % PICTURE_COUNT_PER_AUDIENCE) + 1;
  return (
    <View className={useLayout().isLargeText ? 'mb-2' : '-mb-14'}>
      <View className="aspect-[8/5] w-full">
        <DecorativeImage
          mediaPath={`art/hero-${audience}-${pictureNumber}.webp`}
          contentPosition="top"
        />
        <LinearGradient
          colors={[setOpacity(heroMiddle, 0), setOpacity(heroMiddle, 0.95), heroMiddle]}
          locations={[0.38, 0.76, 1]}
          style={StyleSheet.absoluteFill}
        />
      </View>
    </View>
  );
}
