import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Control } from './Control';
import { Icon, type IconComponent } from '../graphics/Icon';
import { Text } from '../text/Text';
import type { ColorToken } from '../theme/colors';
import { useLayout } from '../theme/useLayout';

const CHIP_CLASS = 'flex-row items-center gap-2 rounded-lg border px-4 py-2';

interface ChipProps {
  label: string;
  icon?: IconComponent;
  hue?: ColorToken;
  onPress: () => void;
}

function FilterChip({
  label,
  icon,
  hue,
  isSelected,
  onPress,
}: ChipProps & { isSelected: boolean }): ReactNode {
  const visibleIcon = isSelected ? Check : icon;
  return (
    <Control
      role="radio"
      accessibilityLabel={label}
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx(
        CHIP_CLASS,
        isSelected ? 'border-primary bg-primary' : 'border-border bg-surface',
      )}
    >
      {visibleIcon && (
        <Icon
          icon={visibleIcon}
          size={16}
          color={isSelected ? 'onPrimary' : hue}
          isBold={isSelected}
        />
      )}
      <Text variant="caption" font="bold" color={isSelected ? 'onPrimary' : 'textSecondary'}>
        {label}
      </Text>
    </Control>
  );
}

interface FilterChipRowProps<Value> {
  filters: readonly (Omit<ChipProps, 'onPress'> & { value: Value })[];
  /** Null selects the leading "All" chip. */
  selectedValue: Value | null;
  onChange: (value: Value | null) => void;
}

export function FilterChipRow<Value extends string>({
  filters,
  selectedValue,
  onChange,
}: FilterChipRowProps<Value>): ReactNode {
  const { gutter } = useLayout();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -gutter }}
      contentContainerStyle={{ gap: 8, paddingHorizontal: gutter }}
    >
      <FilterChip label="All" isSelected={selectedValue === null} onPress={() => onChange(null)} />
      {filters.map(({ value, ...chipProps }) => (
        <FilterChip
          key={value}
          {...chipProps}
          isSelected={value === selectedValue}
          onPress={() => onChange(value)}
        />
      ))}
    </ScrollView>
  );
}

export function LinkChip({
  label,
  accessibilityLabel,
  icon,
  hue,
  onPress,
}: Required<ChipProps> & { accessibilityLabel: string }): ReactNode {
  return (
    <Control
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      className={clsx(CHIP_CLASS, 'max-w-full border-borderStrong')}
    >
      <Icon icon={icon} size={16} color={hue} />
      <Text variant="caption" font="bold" className="shrink">
        {label}
      </Text>
      <Icon icon={ChevronRight} size={16} />
    </Control>
  );
}
