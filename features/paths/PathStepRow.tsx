import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Control } from '@/components/controls/Control';
import { Icon } from '@/components/graphics/Icon';
import { StepMarker, type StepStatus } from '@/components/graphics/StepMarker';
import { Text } from '@/components/text/Text';
import { getTintStyle } from '@/components/theme/colors';
import { useColors } from '@/components/theme/ThemeScope';
import { useLayout } from '@/components/theme/useLayout';
import { bundledCatalog } from '@/lib/content/bundledCatalog';
import type { Path, PathStep } from '@/lib/content/schema';
import { formatCount } from '@/lib/format';
import { getStepItems } from '@/lib/practice/paths';
import { useProfile } from '@/stores/hooks';

const STATUS_LABELS: Record<StepStatus, string> = {
  done: 'done',
  current: 'up next',
  upcoming: '',
};

interface PathStepRowProps {
  path: Path;
  step: PathStep;
  index: number;
  status: StepStatus;
  isLocked: boolean;
  onPress: () => void;
}

export function PathStepRow({
  path,
  step,
  index,
  status,
  isLocked,
  onPress,
}: PathStepRowProps): ReactNode {
  const colors = useColors();
  const { isLargeText } = useLayout();
  const isLesson = step.type === 'lesson';
  const itemCount = useProfile((profile) =>
    isLesson ? 0 : getStepItems(step, bundledCatalog, profile).length,
  );
  const caption = [
    isLesson ? 'Lesson' : 'Practice',
    !isLesson && !isLocked && formatCount(itemCount, 'moment'),
    STATUS_LABELS[status],
  ]
    .filter(Boolean)
    .join(' · ');
  const isCurrent = status === 'current';
  const connectorStyle = !isCurrent && {
    backgroundColor: colors[status === 'done' ? path.skill : 'track'],
  };

  return (
    <Control
      accessibilityLabel={`Step ${index + 1}, ${step.title}. ${caption}${isLocked ? '. Locked' : ''}`}
      onPress={onPress}
      className="flex-row items-center gap-3 rounded-lg border border-transparent px-4"
      style={isCurrent && getTintStyle(colors, path.skill)}
    >
      {!isLargeText && (
        <View className="-my-px items-center self-stretch">
          <View className="w-0.5 flex-1" style={index > 0 && connectorStyle} />
          <StepMarker status={status} hue={path.skill} symbol={isLesson ? BookOpen : Target} />
          <View className="w-0.5 flex-1" style={index < path.steps.length - 1 && connectorStyle} />
        </View>
      )}
      <View className="flex-1 py-3">
        <Text font="bold">{step.title}</Text>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      </View>
      {(isLocked || isCurrent) && (
        <Icon icon={isLocked ? Lock : ChevronRight} size={18} color="textMuted" />
      )}
    </Control>
  );
}
