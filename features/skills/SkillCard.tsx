import { clsx } from 'clsx';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/graphics/Icon';
import { IconTile } from '@/components/graphics/IconTile';
import { CardButton } from '@/components/layout/Card';
import { SKILL_DETAILS } from '@/components/skillDetails';
import { ProgressBar } from '@/components/status/ProgressBar';
import { Text } from '@/components/text/Text';
import { useLayout } from '@/components/theme/useLayout';
import { CREDIT_WINDOW_SIZE, MAX_LEVEL } from '@/lib/practice/levels';
import type { SkillProgress } from '@/lib/storage/records';
import { useContentAccess } from '@/stores/hooks';

import { getReadinessLabel } from './levelHint';

export function SkillCard({ progress }: { progress: SkillProgress }): ReactNode {
  const { isLargeText, isNarrow } = useLayout();
  const { skill, level } = progress;
  const { name, icon } = SKILL_DETAILS[skill];
  const levelLabel = getReadinessLabel(progress) ?? `Level ${level}`;
  const hasLockedLevels = !useContentAccess({ kind: 'level', level: MAX_LEVEL });

  return (
    <CardButton
      accessibilityLabel={`${name}. ${levelLabel}`}
      onPress={() => router.navigate(`/skill/${skill}`)}
      className="flex-row items-center gap-3 py-2.5 pl-3 pr-4"
    >
      <IconTile icon={icon} hue={skill} size={44} />
      <View className="flex-1 gap-1">
        <View
          className={clsx(
            !isLargeText && !isNarrow && 'flex-row flex-wrap items-center justify-between gap-x-2',
          )}
        >
          <Text font="bold">{name}</Text>
          <Text variant="caption" color="textMuted">
            {levelLabel}
          </Text>
        </View>
        <View className="min-h-4 flex-row items-center gap-2">
          <ProgressBar
            value={level - 1 + progress.recentCredits.length / CREDIT_WINDOW_SIZE}
            maxValue={MAX_LEVEL}
            hue={skill}
            className="flex-1"
          />
          {hasLockedLevels && <Icon icon={Lock} size={14} color="textMuted" />}
        </View>
      </View>
    </CardButton>
  );
}
