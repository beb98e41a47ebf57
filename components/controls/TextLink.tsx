import type { ReactNode } from 'react';

import { Control, type ControlProps } from './Control';
import { Text } from '../text/Text';
import type { ColorToken } from '../theme/colors';

interface TextLinkProps extends Pick<ControlProps, 'onPress' | 'aria-expanded'> {
  label: string;
  accessibilityLabel?: string;
  color: ColorToken;
  variant?: 'caption' | 'counter';
}

export function TextLink({
  label,
  accessibilityLabel = label,
  color,
  variant = 'caption',
  ...controlProps
}: TextLinkProps): ReactNode {
  return (
    <Control
      {...controlProps}
      accessibilityLabel={accessibilityLabel}
      className="max-w-full justify-center"
    >
      <Text variant={variant} color={color} className="underline">
        {label}
      </Text>
    </Control>
  );
}
