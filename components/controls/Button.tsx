import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Control } from './Control';
import { Icon, type IconComponent } from '../graphics/Icon';
import { Text } from '../text/Text';
import type { ColorToken } from '../theme/colors';
import { useColors } from '../theme/ThemeScope';

export type ButtonVariant = 'primary' | 'secondary' | 'inverse' | 'text' | 'danger';

interface ButtonStyle {
  className: string;
  color: ColorToken;
}

const STYLES: Record<ButtonVariant, ButtonStyle> = {
  primary: { className: 'min-h-14 bg-primary', color: 'onPrimary' },
  secondary: { className: 'min-h-14 border border-border bg-surfaceRaised', color: 'text' },
  inverse: { className: 'min-h-14 bg-inverseSurface', color: 'onInverseSurface' },
  text: { className: '', color: 'textSecondary' },
  danger: { className: 'min-h-14 bg-dangerContainer', color: 'danger' },
};

function getButtonStyle(variant: ButtonVariant, isDisabled: boolean): ButtonStyle {
  if (!isDisabled) return STYLES[variant];
  const { className } = STYLES[variant];
  return {
    className: variant === 'primary' ? 'min-h-14 bg-primaryContainer' : className,
    color: 'textMuted',
  };
}

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconComponent;
  isIconFilled?: boolean;
  trailingIcon?: IconComponent;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isIconFilled,
  trailingIcon,
  isDisabled = false,
  isLoading = false,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { className, color } = getButtonStyle(variant, isDisabled || isLoading);
  return (
    <Control
      accessibilityLabel={label}
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      className={clsx('flex-row items-center justify-center gap-2 rounded-md px-3 py-2', className)}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && <Icon icon={icon} color={color} isBold isFilled={isIconFilled} size={18} />}
      <Text
        variant="button"
        font={variant === 'text' ? 'bold' : 'extraBold'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={color} isBold size={18} />}
    </Control>
  );
}
