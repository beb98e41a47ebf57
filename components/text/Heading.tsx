import { useRef, type ReactNode } from 'react';
import { AccessibilityInfo, type Text as NativeText } from 'react-native';

import { Text, type TextProps } from './Text';

export interface HeadingProps extends Omit<TextProps, 'ref' | 'onLayout'> {
  /** Moves screen-reader focus here after the first layout. Change the `key` to move it again. */
  autoFocus?: boolean;
}

export function Heading({ autoFocus, variant = 'heading', ...textProps }: HeadingProps): ReactNode {
  const textRef = useRef<NativeText>(null);
  const hasFocusedRef = useRef(false);

  function moveFocus(): void {
    if (hasFocusedRef.current || !textRef.current) return;
    hasFocusedRef.current = true;
    AccessibilityInfo.sendAccessibilityEvent(textRef.current, 'focus');
  }

  return (
    <Text
      ref={textRef}
      role="heading"
      variant={variant}
      onLayout={autoFocus ? moveFocus : undefined}
      {...textProps}
    />
  );
}
