import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { WaveBands } from '@/components/graphics/WaveBands';
import { DecorativeImage } from '@/components/media/FillImage';
import { useLayout } from '@/components/theme/useLayout';
import { CloseButton } from '@/features/shell/BackButton';

const SIDE_PORTRAIT_CLASS = '-mx-1.5 -mb-1 aspect-[10/13] w-1/4 max-w-24';
const PORTRAITS = [
  { mediaPath: 'art/unlock-1.webp', rotate: '-8deg', className: SIDE_PORTRAIT_CLASS },
  {
    mediaPath: 'art/unlock-2.webp',
    rotate: '0deg',
    className: 'z-10 aspect-[10/13] w-[31%] max-w-[120px]',
  },
  { mediaPath: 'art/unlock-3.webp', rotate: '8deg', className: SIDE_PORTRAIT_CLASS },
];

export function UnlockBanner(): ReactNode {
  const { columnStyle } = useLayout();
  return (
    <View className="pb-4 pt-1">
      <View className="z-10 -mb-7 items-start" style={columnStyle}>
        <CloseButton />
      </View>
      <WaveBands hue="primaryText" shape="ribbon" className="absolute inset-x-0 bottom-7 h-16" />
      <View aria-hidden className="flex-row items-end justify-center">
        {PORTRAITS.map(({ mediaPath, rotate, className }) => (
          <View
            key={mediaPath}
            className={clsx(
              'overflow-hidden rounded-lg border-2 border-text bg-surfaceRaised',
              className,
            )}
            style={{ transform: [{ rotate }] }}
          >
            <DecorativeImage mediaPath={mediaPath} />
          </View>
        ))}
      </View>
    </View>
  );
}
