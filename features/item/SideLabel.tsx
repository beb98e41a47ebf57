import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RadioIndicator } from '@/components/controls/RadioOption';
import { Overline } from '@/components/text/Overline';
import { Text } from '@/components/text/Text';
import type { ColorToken } from '@/components/theme/colors';

import type { ItemSide, SideRadio } from './itemSides';

interface SideLabelProps {
  label: ItemSide['label'];
  hue: ColorToken;
  radio: SideRadio | undefined;
}

export function SideLabel({ label, hue, radio }: SideLabelProps): ReactNode {
  if (label === 'Usually') return <Overline icon={Repeat} label={label} />;
  if (label === 'Today') return <Overline icon={CalendarDays} color={hue} label={label} />;
  return (
    <View className="flex-row items-center gap-3">
      {radio && <RadioIndicator isSelected={radio.isSelected} />}
      <Text variant="heading">{label}</Text>
    </View>
  );
}
