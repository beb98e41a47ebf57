import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { EnterTransition } from '../motion/EnterTransition';
import { applyOpacity, type ColorToken } from '../theme/colors';
import { ThemeScope, useColors } from '../theme/ThemeScope';

interface EmblemArtProps {
  icon: IconComponent;
  hue: ColorToken;
  /** Delays the icon until an animation in `children` has played. */
  isDelayed?: boolean;
  /** Drawn behind the icon. */
  children: ReactNode;
}

/** HeroCard art: an icon on a white disc. */
export function EmblemArt({ icon, hue, isDelayed, children }: EmblemArtProps): ReactNode {
  const haloColor = applyOpacity(useColors().text, 0.12);
  return (
    <View aria-hidden className="h-36 items-center justify-center">
      {children}
      <EnterTransition type={isDelayed ? 'delayedFade' : 'fade'}>
        <View className="rounded-full p-2" style={{ backgroundColor: haloColor }}>
          <ThemeScope scheme="light">
            <View className="h-[72px] w-[72px] items-center justify-center rounded-full bg-surface">
              <Icon icon={icon} color={hue} size={32} isBold />
            </View>
          </ThemeScope>
        </View>
      </EnterTransition>
    </View>
  );
}
