import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Control } from './Control';
import { Text } from '../text/Text';

export function RadioIndicator({ isSelected }: { isSelected: boolean }): ReactNode {
  return (
    <View
      className={clsx(
        'h-6 w-6 items-center justify-center rounded-full border-2',
        isSelected ? 'border-text' : 'border-borderStrong',
      )}
    >
      {isSelected && <View className="h-3 w-3 rounded-full bg-text" />}
    </View>
  );
}

interface RadioCardProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** The selectable frame. Padding offsets the thicker border, so selection moves no content. */
export function RadioCard({ label, isSelected, onPress, children }: RadioCardProps): ReactNode {
  return (
    <Control
      role="radio"
      accessibilityLabel={label}
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx(
        'grow rounded-md',
        isSelected
          ? 'border-2 border-text bg-surfaceRaised'
          : 'border border-border bg-surface p-px',
      )}
    >
      {children}
    </Control>
  );
}

export function RadioOption(props: Omit<RadioCardProps, 'children'>): ReactNode {
  return (
    <RadioCard {...props}>
      <View className="min-h-[52px] grow flex-row items-center gap-3 px-3.5 py-2.5">
        <RadioIndicator isSelected={props.isSelected} />
        <Text font="medium" className="flex-1">
          {props.label}
        </Text>
      </View>
    </RadioCard>
  );
}
