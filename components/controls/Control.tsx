import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useColors } from '../theme/ThemeScope';

export interface ControlProps extends Pick<
  PressableProps,
  'disabled' | 'aria-checked' | 'aria-selected' | 'aria-expanded' | 'aria-busy'
> {
  accessibilityLabel: string;
  role?: 'button' | 'radio' | 'switch' | 'tab';
  onPress: () => void;
  className?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every tappable element: a required name, a 48 dp target, pressed and focus states. */
export function Control({
  accessibilityLabel,
  role = 'button',
  className,
  style,
  ...pressableProps
}: ControlProps): ReactNode {
  const colors = useColors();
  const [hasKeyboardFocus, setHasKeyboardFocus] = useState(false);
  const focusStyle: ViewStyle = {
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 2,
  };
  return (
    <Pressable
      // iOS has no tab trait, so VoiceOver would read a tab as static text.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      aria-label={accessibilityLabel}
      className={clsx('min-h-12 min-w-12 active:opacity-85', className)}
      style={[style, hasKeyboardFocus && focusStyle]}
      onFocus={() => setHasKeyboardFocus(true)}
      onBlur={() => setHasKeyboardFocus(false)}
      onPointerUp={() => setHasKeyboardFocus(false)}
      {...pressableProps}
    />
  );
}
