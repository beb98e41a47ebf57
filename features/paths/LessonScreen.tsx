import { router, useLocalSearchParams } from 'expo-router';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { PhraseArt } from '@/components/graphics/PhraseArt';
import { Card } from '@/components/layout/Card';
import { HeroCard } from '@/components/layout/HeroCard';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { TopBar } from '@/components/layout/TopBar';
import { Overline } from '@/components/text/Overline';
import { Paragraphs } from '@/components/text/Paragraphs';
import { Text } from '@/components/text/Text';
import { getTintStyle } from '@/components/theme/colors';
import { useColors } from '@/components/theme/ThemeScope';
import { BackButton } from '@/features/shell/BackButton';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import { AccessGate } from '@/features/unlock/AccessGate';
import { bundledCatalog } from '@/lib/content/bundledCatalog';
import { useActions } from '@/stores/hooks';

export function LessonScreen(): ReactNode {
  const { pathId, stepId } = useLocalSearchParams<{ pathId: string; stepId: string }>();
  const { completePathStep } = useActions();
  const colors = useColors();
  const path = bundledCatalog.findPath(pathId);
  const step = path?.steps.find(({ id }) => id === stepId);
  if (!path || step?.type !== 'lesson') return <NotFoundScreen />;

  function finishLesson(): void {
    completePathStep(pathId, stepId);
    router.dismissTo(`/path/${pathId}`);
  }

  return (
    <AccessGate content={{ ...path, kind: 'path' }}>
      <Screen
        glowHue={path.skill}
        topBar={<TopBar leading={<BackButton />} caption={path.title} />}
        footer={<Button label="Mark as done" onPress={finishLesson} />}
      >
        <ScreenHeader
          overline={`Lesson · Step ${path.steps.indexOf(step) + 1} of ${path.steps.length}`}
          overlineColor={path.skill}
          title={step.title}
        />
        <HeroCard
          hue={path.skill}
          art={
            <View className="pt-5">
              <PhraseArt {...step.example} label="Can mean" hue={path.skill} />
            </View>
          }
        />
        <Paragraphs text={step.body} />
        <Card className="gap-1.5 p-4" style={getTintStyle(colors, path.skill)}>
          <Overline icon={Lightbulb} color={path.skill} label="To remember" />
          <Text font="medium">{step.keyPoint}</Text>
        </Card>
      </Screen>
    </AccessGate>
  );
}
