import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Control } from './Control';
import { Text } from '../text/Text';
import { useLayout } from '../theme/useLayout';

interface SegmentedControlProps<Value> {
  segments: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  segments,
  selectedValue,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { isLargeText } = useLayout();
  return (
    <View
      role="tablist"
      className={clsx('rounded-md border border-border bg-surface p-1', !isLargeText && 'flex-row')}
    >
      {segments.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Control
            key={value}
            role="tab"
            accessibilityLabel={label}
            aria-selected={isSelected}
            onPress={() => onChange(value)}
            className={clsx(
              'grow items-center justify-center rounded-sm border px-2',
              isSelected ? 'border-borderStrong bg-surfaceRaised' : 'border-surface bg-surface',
            )}
          >
            <Text font={isSelected ? 'bold' : 'medium'} color={isSelected ? 'text' : 'textMuted'}>
              {label}
            </Text>
          </Control>
        );
      })}
    </View>
  );
}
