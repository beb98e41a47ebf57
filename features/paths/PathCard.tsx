import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CoverArt } from '@/components/graphics/CoverArt';
import { Icon } from '@/components/graphics/Icon';
import { CardButton } from '@/components/layout/Card';
import { LabelledProgressBar } from '@/components/status/ProgressBar';
import { Text } from '@/components/text/Text';
import type { Path } from '@/lib/content/schema';
import { getPathStatus } from '@/lib/practice/paths';
import { useContentAccess, useProfile } from '@/stores/hooks';

import { PATH_ICON_COMPONENTS } from './pathIcons';

export function PathCard({ path }: { path: Path }): ReactNode {
  const isUnlocked = useContentAccess({ kind: 'path' });
  const pathProgress = useProfile((profile) => profile.pathProgress);
  const { completedSteps, nextStep } = getPathStatus(path, pathProgress);
  const caption = nextStep && completedSteps.length > 0 ? `Next: ${nextStep.title}` : path.summary;
  const progressLabel = nextStep ? `${completedSteps.length} of ${path.steps.length}` : 'Done';

  return (
    <CardButton
      accessibilityLabel={`${path.title}. ${caption}. ${isUnlocked ? progressLabel : 'Locked'}`}
      onPress={() => router.navigate(`/path/${path.id}`)}
      className="flex-row"
    >
      <CoverArt icon={PATH_ICON_COMPONENTS[path.icon]} hue={path.skill} />
      <View className="min-h-28 flex-1 justify-center p-4">
        <Text variant="bodyLarge" font="bold">
          {path.title}
        </Text>
        <Text variant="caption" color="textMuted" className="pb-2">
          {caption}
        </Text>
        {isUnlocked ? (
          <LabelledProgressBar
            value={completedSteps.length}
            maxValue={path.steps.length}
            label={progressLabel}
            labelColor={nextStep ? 'textMuted' : 'primaryText'}
          />
        ) : (
          <View className="flex-row items-center gap-1.5">
            <Icon icon={Lock} size={16} color="textMuted" />
            <Text variant="caption" color="textMuted">
              {path.steps.length} steps
            </Text>
          </View>
        )}
      </View>
    </CardButton>
  );
}
