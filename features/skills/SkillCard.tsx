import { clsx } from 'clsx';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/graphics/IconTile';
import { CardButton } from '@/components/layout/Card';
import { SKILL_DETAILS } from '@/components/skillDetails';
import { ProgressBar } from '@/components/status/ProgressBar';
import { Text } from '@/components/text/Text';
import { useLayout } from '@/components/theme/useLayout';
import { getLevelCompletion, MAX_LEVEL, qualifiesForLevelUp } from '@/lib/practice/levels';
import type { SkillProgress } from '@/lib/storage/records';

export function SkillCard({ progress }: { progress: SkillProgress }): ReactNode {
  const { isLargeText, isNarrow } = useLayout();
  const { skill, level } = progress;
  const { name, icon } = SKILL_DETAILS[skill];
  const levelLabel = qualifiesForLevelUp(progress)
    ? `Ready for level ${level + 1}`
    : `Level ${level}`;

  return (
    <CardButton
      accessibilityLabel={`${name}. ${levelLabel}`}
      onPress={() => router.navigate(`/skill/${skill}`)}
      className="flex-row items-center gap-3 py-2.5 pl-3 pr-4"
    >
      <IconTile icon={icon} hue={skill} size={44} />
      <View className="flex-1 gap-2 pb-1">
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
        <ProgressBar
          value={level - 1 + getLevelCompletion(progress)}
          maxValue={MAX_LEVEL}
          hue={skill}
        />
      </View>
    </CardButton>
  );
}
