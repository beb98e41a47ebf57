import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Overlay } from './Overlay';
import type { IconComponent } from '../graphics/Icon';
import { IconTile } from '../graphics/IconTile';
import { EnterTransition } from '../motion/EnterTransition';
import { Heading } from '../text/Heading';
import { Text } from '../text/Text';
import type { ColorToken } from '../theme/colors';

interface DialogProps {
  icon: IconComponent;
  hue: ColorToken;
  title: string;
  message: string;
  onClose: () => void;
  /** The buttons, with the safe action first. */
  children: ReactNode;
}

export function Dialog({ icon, hue, title, message, onClose, children }: DialogProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Overlay onClose={onClose} className="items-center justify-center p-5">
      <EnterTransition
        type="scaleUp"
        style={{
          width: '100%',
          maxWidth: 420,
          flexShrink: 1,
          marginTop: insets.top,
          marginBottom: insets.bottom,
        }}
      >
        <ScrollView className="rounded-xxl border border-border bg-surface" bounces={false}>
          <View className="gap-2 p-6">
            <View className="items-center pb-2">
              <IconTile icon={icon} hue={hue} size={60} />
            </View>
            <Heading autoFocus className="text-center">
              {title}
            </Heading>
            <Text color="textSecondary" className="pb-3 text-center">
              {message}
            </Text>
            {children}
          </View>
        </ScrollView>
      </EnterTransition>
    </Overlay>
  );
}
