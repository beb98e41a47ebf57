import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorToken } from '../theme/colors';
import { useColors } from '../theme/ThemeScope';

/** Paths in a 360 x 72 view box that is stretched to the container. */
const BANDS_BY_SHAPE = {
  ribbon: [
    {
      opacity: 0.16,
      d: 'M0 36C90 14 150 34 210 42S320 48 360 38V62C300 78 240 68 180 56S60 44 0 58Z',
    },
    {
      opacity: 0.3,
      d: 'M0 24C90 0 150 22 210 32S320 36 360 26V46C300 60 240 52 180 41S60 30 0 44Z',
    },
    {
      opacity: 0.55,
      d: 'M0 12C80 -4 140 8 200 20S310 30 360 18V34C300 46 240 40 180 28S60 16 0 30Z',
    },
    { opacity: 1, d: 'M0 9C80 -7 140 5 200 17S310 27 360 15V20C310 33 250 32 195 22S80 1 0 16Z' },
  ],
  fill: [
    { opacity: 0.24, d: 'M0 14C90 -6 150 8 200 18S310 28 360 12V72H0Z' },
    {
      opacity: 0.4,
      d: 'M0 14C90 -6 150 8 200 18S310 28 360 12V46C300 60 240 54 180 44S60 34 0 48Z',
    },
    {
      opacity: 0.9,
      d: 'M0 12C90 -8 150 6 200 16S310 26 360 10V20C310 36 250 35 195 25S90 3 0 23Z',
    },
  ],
};

interface WaveBandsProps {
  hue: ColorToken;
  shape: keyof typeof BANDS_BY_SHAPE;
  /** Sets the size and position. */
  className: string;
}

export const WaveBands = memo(function WaveBands({
  hue,
  shape,
  className,
}: WaveBandsProps): ReactNode {
  const color = useColors()[hue];
  return (
    <View aria-hidden className={className}>
      <Svg width="100%" height="100%" viewBox="0 0 360 72" preserveAspectRatio="none">
        {BANDS_BY_SHAPE[shape].map((band) => (
          <Path key={band.opacity} fill={color} {...band} />
        ))}
      </Svg>
    </View>
  );
});
