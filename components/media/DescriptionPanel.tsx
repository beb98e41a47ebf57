import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Control } from '../controls/Control';
import { Icon } from '../graphics/Icon';
import { HighlightedText } from '../text/HighlightedText';
import { Text } from '../text/Text';
import { useLayout } from '../theme/useLayout';

interface DescriptionPanelProps {
  descriptions: readonly string[];
  /** Shows the text with no control to collapse it. */
  isAlwaysExpanded: boolean;
}

export function DescriptionPanel({
  descriptions,
  isAlwaysExpanded,
}: DescriptionPanelProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const { isLargeText } = useLayout();
  const icon = !isLargeText && <Icon icon={TextAlignStart} size={18} color="textSecondary" />;
  const label = descriptions.length > 1 ? 'Read both descriptions' : 'Read the description';
  const paragraphs = descriptions.map((description) => (
    <HighlightedText key={description} color="textSecondary">
      {description}
    </HighlightedText>
  ));

  if (isAlwaysExpanded) {
    return (
      <View className="flex-row gap-2.5 px-4 py-3">
        {icon && <View className="pt-1">{icon}</View>}
        <View className="flex-1 gap-2">{paragraphs}</View>
      </View>
    );
  }
  return (
    <View>
      <Control
        accessibilityLabel={label}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="flex-row items-center gap-2.5 px-4 py-2"
      >
        {icon}
        <Text variant="caption" font="bold" color="textSecondary" className="flex-1">
          {label}
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="textSecondary" />
      </Control>
      {isExpanded && <View className="gap-2 px-4 pb-3">{paragraphs}</View>}
    </View>
  );
}
