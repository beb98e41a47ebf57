import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useColors, useScheme } from '../theme/ThemeScope';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  accessibilityLabel: string;
  frameClassName?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  onFocusChange?: (isFocused: boolean) => void;
}

/** The framed input that `SearchField` and `TextArea` share. */
export function TextField({
  accessibilityLabel,
  frameClassName,
  className,
  leading,
  trailing,
  onFocusChange,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const scheme = useScheme();
  const [isFocused, setIsFocused] = useState(false);

  function changeFocus(nextIsFocused: boolean): void {
    setIsFocused(nextIsFocused);
    onFocusChange?.(nextIsFocused);
  }

  return (
    <View
      className={clsx(
        'rounded-md bg-surface',
        isFocused ? 'border-2 border-primary' : 'border border-borderStrong p-px',
        frameClassName,
      )}
    >
      {leading}
      <TextInput
        aria-label={accessibilityLabel}
        className={clsx('font-inter-regular text-body text-text web:outline-none', className)}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        keyboardAppearance={scheme}
        onFocus={() => changeFocus(true)}
        onBlur={() => changeFocus(false)}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}
