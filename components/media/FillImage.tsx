import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useMediaSource } from './useMediaSource';

interface FillImageProps extends Pick<ImageProps, 'contentFit' | 'contentPosition' | 'onError'> {
  source: number;
}

/** Fills its parent. Decoding at full size lets every view of a file share one cache entry. */
export function FillImage(props: FillImageProps): ReactNode {
  return (
    <Image
      testID="media-image"
      style={StyleSheet.absoluteFill}
      cachePolicy="memory"
      allowDownscaling={false}
      accessibilityIgnoresInvertColors
      {...props}
    />
  );
}

interface DecorativeImageProps extends Pick<ImageProps, 'contentPosition'> {
  mediaPath: string;
}

/** A `FillImage` that carries no information, so it renders nothing when its file is missing. */
export function DecorativeImage({ mediaPath, contentPosition }: DecorativeImageProps): ReactNode {
  const { source } = useMediaSource(mediaPath);
  return source !== null && <FillImage source={source} contentPosition={contentPosition} />;
}
