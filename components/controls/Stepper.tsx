import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from '../text/Text';

interface StepperProps {
  /** A plural noun for the accessible names, such as "daily moments". */
  unitLabel: string;
  value: number;
  minValue: number;
  maxValue: number;
  onChange: (value: number) => void;
}

export function Stepper({
  unitLabel,
  value,
  minValue,
  maxValue,
  onChange,
}: StepperProps): ReactNode {
  function changeValue(nextValue: number): void {
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(`${nextValue} ${unitLabel}`);
  }

  return (
    <View className="flex-row items-center">
      <IconButton
        icon={Minus}
        variant="raised"
        accessibilityLabel={`Fewer ${unitLabel}`}
        isDisabled={value <= minValue}
        onPress={() => changeValue(value - 1)}
      />
      <Text
        variant="heading"
        aria-label={`${value} ${unitLabel}`}
        className="min-w-9 px-1 text-center"
      >
        {value}
      </Text>
      <IconButton
        icon={Plus}
        variant="raised"
        accessibilityLabel={`More ${unitLabel}`}
        isDisabled={value >= maxValue}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
}
