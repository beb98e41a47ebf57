import { router, useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { CoverArt } from '@/components/graphics/CoverArt';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { TopBar } from '@/components/layout/TopBar';
import { ListGroup } from '@/components/lists/ListGroup';
import { SKILL_DETAILS } from '@/components/skillDetails';
import { Footnote } from '@/components/text/Footnote';
import { useLayout } from '@/components/theme/useLayout';
import { useSessionLauncher } from '@/features/session/useSessionLauncher';
import { BackButton } from '@/features/shell/BackButton';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import { LEVELS, SKILLS, type Level } from '@/lib/content/constants';
import { canAccessContent } from '@/lib/practice/access';
import { getPracticeLevel, getSkillProgress, MAX_LEVEL } from '@/lib/practice/levels';
import { useProfile, useRuntimeState } from '@/stores/hooks';

import { getLevelHint } from './levelHint';
import { LevelRow } from './LevelRow';

export function SkillDetailScreen(): ReactNode {
  const params = useLocalSearchParams<{ skill: string }>();
  const profile = useProfile((state) => state);
  const today = useRuntimeState((state) => state.today);
  const { isLargeText } = useLayout();
  const { launchSession, launchDialog } = useSessionLauncher();
  const skill = SKILLS.find((candidate) => candidate === params.skill);
  if (!skill) return <NotFoundScreen />;

  const { name, description, icon } = SKILL_DETAILS[skill];
  const progress = getSkillProgress(profile.skillProgress, skill);
  const practiceLevel = getPracticeLevel(progress, profile.entitlement);
  const isLocked = (level: Level): boolean =>
    !canAccessContent({ kind: 'level', level }, profile.entitlement);
  const openUnlock = (): void => router.navigate('/unlock');
  const openLevel = (level: Level): void =>
    isLocked(level) ? openUnlock() : launchSession({ type: 'skill', skill, level });

  const footer = (
    <View className="flex-row gap-2">
      {isLocked(MAX_LEVEL) && !isLargeText && (
        <View className="min-w-[34%]">
          <Button variant="secondary" icon={Lock} label="Unlock" onPress={openUnlock} />
        </View>
      )}
      <View className="flex-1">
        <Button
          label={`Practise Level ${practiceLevel}`}
          onPress={() => openLevel(practiceLevel)}
        />
      </View>
    </View>
  );

  return (
    <Screen glowHue={skill} topBar={<TopBar leading={<BackButton />} />} footer={footer}>
      <ScreenHeader
        overline={`Level ${progress.level} of ${MAX_LEVEL}`}
        overlineColor={skill}
        title={name}
        description={description}
        trailing={<CoverArt icon={icon} hue={skill} className="h-[88px] rounded-lg" />}
      />
      <ListGroup>
        {LEVELS.map((level) => (
          <LevelRow
            key={level}
            level={level}
            progress={progress}
            isLocked={isLocked(level)}
            onPress={() => openLevel(level)}
          />
        ))}
      </ListGroup>
      <Footnote text={getLevelHint(progress, profile, today)} />
      {launchDialog}
    </Screen>
  );
}
