import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import { Control } from './Control';
import { Icon, type IconComponent } from '../graphics/Icon';

const VARIANT_CLASSES = {
  outlined: 'border border-border bg-surface',
  raised: 'bg-surfaceRaised',
  plain: '',
};

interface IconButtonProps {
  icon: IconComponent;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_CLASSES;
  /** Fills and tints the icon of a toggle. */
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  variant = 'outlined',
  isSelected,
  isDisabled,
  ...controlProps
}: IconButtonProps): ReactNode {
  const enabledColor = isSelected ? 'primaryText' : 'text';
  return (
    <Control
      {...controlProps}
      disabled={isDisabled}
      aria-selected={isSelected}
      className={clsx(
        'h-12 w-12 items-center justify-center rounded-full',
        VARIANT_CLASSES[variant],
      )}
    >
      <Icon icon={icon} color={isDisabled ? 'borderStrong' : enabledColor} isFilled={isSelected} />
    </Control>
  );
}
