import { clsx } from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Control } from '@/components/controls/Control';
import { Icon } from '@/components/graphics/Icon';
import { StepMarker, type StepStatus } from '@/components/graphics/StepMarker';
import { LEVEL_DETAILS } from '@/components/skillDetails';
import { LabelledProgressBar } from '@/components/status/ProgressBar';
import { Text } from '@/components/text/Text';
import { getTintColor } from '@/components/theme/colors';
import { useColors } from '@/components/theme/ThemeScope';
import { useLayout } from '@/components/theme/useLayout';
import type { Level, Skill } from '@/lib/content/constants';
import { CREDIT_WINDOW_SIZE } from '@/lib/practice/levels';
import type { SkillProgress } from '@/lib/storage/records';

function getLevelStatus(level: Level, currentLevel: Level): StepStatus {
  if (level === currentLevel) return 'current';
  return level < currentLevel ? 'done' : 'upcoming';
}

function StatusIndicator({
  status,
  skill,
}: {
  status: StepStatus | 'locked';
  skill: Skill;
}): ReactNode {
  switch (status) {
    case 'locked':
      return <Icon icon={Lock} size={18} color="textMuted" />;
    case 'upcoming':
      return <Icon icon={ChevronRight} size={18} color="textMuted" />;
    case 'current':
      return (
        <Text variant="overline" color={skill}>
          Current
        </Text>
      );
    case 'done':
      return (
        <View className="flex-row items-center gap-1.5">
          <Icon icon={RotateCcw} size={16} color="textSecondary" />
          <Text variant="caption" font="bold" color="textSecondary">
            Replay
          </Text>
        </View>
      );
  }
}

interface LevelRowProps {
  level: Level;
  progress: SkillProgress;
  isLocked: boolean;
  onPress: () => void;
}

export function LevelRow({ level, progress, isLocked, onPress }: LevelRowProps): ReactNode {
  const colors = useColors();
  const { isLargeText } = useLayout();
  const { skill, recentCredits } = progress;
  const { name, caption } = LEVEL_DETAILS[level];
  const status = getLevelStatus(level, progress.level);
  const countLabel = `${recentCredits.length} of ${CREDIT_WINDOW_SIZE} answered`;
  const statusLabel = {
    done: 'Done, replay',
    current: `Current, ${countLabel}`,
    upcoming: 'Not reached yet',
  }[status];

  return (
    <Control
      accessibilityLabel={`Level ${level}, ${name}. ${caption}. ${isLocked ? 'Locked' : statusLabel}`}
      onPress={onPress}
      className={clsx('gap-3 px-4 py-2.5', !isLargeText && 'flex-row')}
      style={status === 'current' && { backgroundColor: getTintColor(colors, skill) }}
    >
      <View className="pt-1">
        <StepMarker status={status} hue={skill} symbol={level} />
      </View>
      <View className={clsx('gap-1', !isLargeText && 'flex-1')}>
        <View className={clsx('gap-2', !isLargeText && 'flex-row items-center')}>
          <View className={clsx(!isLargeText && 'flex-1')}>
            <Text font="bold">{name}</Text>
            <Text variant="caption" color="textMuted">
              {caption}
            </Text>
          </View>
          <StatusIndicator status={isLocked ? 'locked' : status} skill={skill} />
        </View>
        {status === 'current' && (
          <LabelledProgressBar
            value={recentCredits.length}
            maxValue={CREDIT_WINDOW_SIZE}
            hue={skill}
            label={countLabel}
          />
        )}
      </View>
    </Control>
  );
}
