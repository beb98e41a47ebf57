import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Modal, Pressable, View } from 'react-native';

import { ThemeScope, useScheme } from '../theme/ThemeScope';

interface OverlayProps {
  /** Called for Android's back button, the screen reader's escape gesture and a tap on the scrim. */
  onClose: () => void;
  className?: string;
  children: ReactNode;
}

/** A modal layer with a scrim. It is visible for as long as it is mounted. */
export function Overlay({ onClose, className, children }: OverlayProps): ReactNode {
  const scheme = useScheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <ThemeScope scheme={scheme} className="flex-1">
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          className="absolute inset-0 bg-scrim"
        />
        <View
          aria-modal
          pointerEvents="box-none"
          onAccessibilityEscape={onClose}
          className={clsx('flex-1', className)}
        >
          {children}
        </View>
      </ThemeScope>
    </Modal>
  );
}
