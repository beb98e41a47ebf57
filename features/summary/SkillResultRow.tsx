import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListItem } from '@/components/lists/ListItem';
import { SKILL_DETAILS } from '@/components/skillDetails';
import { Text } from '@/components/text/Text';
import { getReadinessLabel } from '@/features/skills/levelHint';
import { sumValues } from '@/lib/arrays';
import type { Credit, Skill } from '@/lib/content/constants';
import { formatCount } from '@/lib/format';
import { getSkillProgress } from '@/lib/practice/levels';
import { useProfile, useSetting } from '@/stores/hooks';

export function SkillResultRow({ skill, credits }: { skill: Skill; credits: Credit[] }): ReactNode {
  const progress = getSkillProgress(
    useProfile((profile) => profile.skillProgress),
    skill,
  );
  const value = useSetting('scoringOn')
    ? `${sumValues(credits)} of ${credits.length}`
    : formatCount(credits.length, 'moment');
  return (
    <View accessible>
      <ListItem
        icon={SKILL_DETAILS[skill].icon}
        hue={skill}
        title={SKILL_DETAILS[skill].name}
        caption={getReadinessLabel(progress)}
        trailing={
          <Text variant="caption" font="bold" color="textSecondary">
            {value}
          </Text>
        }
      />
    </View>
  );
}
