import { clsx } from 'clsx';
import type { ReactNode, Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorToken } from '../theme/colors';
import { useColors } from '../theme/ThemeScope';
import { TYPE_STYLES, type TextVariant } from '../theme/typography';

const FONT_CLASSES = {
  regular: 'font-inter-regular',
  medium: 'font-inter-medium',
  italic: 'font-inter-italic',
  bold: 'font-inter-bold',
  extraBold: 'font-inter-extrabold',
  black: 'font-inter-black',
};

type Font = keyof typeof FONT_CLASSES;

const VARIANTS: Record<TextVariant, { className: string; font: Font }> = {
  display: { className: 'text-display', font: 'black' },
  title: { className: 'text-title', font: 'black' },
  heading: { className: 'text-heading', font: 'extraBold' },
  bodyLarge: { className: 'text-bodyLarge', font: 'regular' },
  button: { className: 'text-button', font: 'extraBold' },
  body: { className: 'text-body', font: 'regular' },
  caption: { className: 'text-caption', font: 'medium' },
  counter: { className: 'text-counter', font: 'bold' },
  overline: { className: 'text-overline uppercase', font: 'bold' },
  label: { className: 'text-label', font: 'medium' },
};

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  font?: Font;
  color?: ColorToken;
  ref?: Ref<NativeText>;
}

export function Text({
  variant = 'body',
  font = VARIANTS[variant].font,
  color = 'text',
  className,
  style,
  ...textProps
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      className={clsx(VARIANTS[variant].className, FONT_CLASSES[font], className)}
      style={[{ color: colors[color] }, style]}
      maxFontSizeMultiplier={TYPE_STYLES[variant].maxFontScale}
      {...textProps}
    />
  );
}
