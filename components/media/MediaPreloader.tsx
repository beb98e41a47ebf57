import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getPosterPath } from '@/lib/content/mediaPaths';

import { DecorativeImage } from './FillImage';

/** Decodes pictures and posters into the memory cache. `Image.prefetch` accepts only URLs. */
export function MediaPreloader({ mediaPaths }: { mediaPaths: (string | undefined)[] }): ReactNode {
  return (
    <View testID="media-preloader" aria-hidden className="absolute h-px w-px opacity-0">
      {mediaPaths.map(
        (path) => path && <DecorativeImage key={path} mediaPath={getPosterPath(path)} />,
      )}
    </View>
  );
}
