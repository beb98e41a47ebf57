import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Control } from '../controls/Control';
import { Icon, type IconComponent } from '../graphics/Icon';
import { IconTile } from '../graphics/IconTile';
import { Text } from '../text/Text';
import type { ColorToken } from '../theme/colors';
import { useLayout } from '../theme/useLayout';

export interface ListItemProps {
  icon: IconComponent;
  hue: ColorToken;
  title: string;
  caption?: string;
  /** At the end of the row, or under the caption with large text. */
  trailing?: ReactNode;
  /** Also moves `trailing` under the caption in a narrow window. */
  hasWideTrailing?: boolean;
}

export function ListItem({
  icon,
  hue,
  title,
  caption,
  trailing,
  hasWideTrailing,
}: ListItemProps): ReactNode {
  const { isLargeText, isNarrow } = useLayout();
  const isStacked = isLargeText || (isNarrow && hasWideTrailing);
  return (
    <View className="min-h-16 shrink grow flex-row items-center gap-3 px-4 py-2.5">
      <IconTile icon={icon} hue={hue} />
      <View className="flex-1">
        <Text font="bold">{title}</Text>
        {caption && (
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        )}
        {isStacked && trailing && <View className="items-start pt-2">{trailing}</View>}
      </View>
      {!isStacked && trailing}
    </View>
  );
}

interface LinkListItemProps extends Omit<ListItemProps, 'trailing'> {
  isLocked?: boolean;
  onPress: () => void;
}

export function LinkListItem({ isLocked, onPress, ...itemProps }: LinkListItemProps): ReactNode {
  const labelParts = [itemProps.title, itemProps.caption, isLocked && 'Locked'];
  return (
    <Control
      accessibilityLabel={labelParts.filter(Boolean).join('. ')}
      onPress={onPress}
      className="flex-row items-center pr-4"
    >
      <ListItem {...itemProps} />
      <View className="-ml-2">
        <Icon icon={isLocked ? Lock : ChevronRight} color="textMuted" size={18} />
      </View>
    </Control>
  );
}
