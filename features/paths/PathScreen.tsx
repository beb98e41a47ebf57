import { router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { CoverArt } from '@/components/graphics/CoverArt';
import type { StepStatus } from '@/components/graphics/StepMarker';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { TopBar } from '@/components/layout/TopBar';
import { InlineAlert } from '@/components/status/InlineAlert';
import { useSessionLauncher } from '@/features/session/useSessionLauncher';
import { BackButton } from '@/features/shell/BackButton';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import { isForAudience } from '@/lib/content/audience';
import { bundledCatalog } from '@/lib/content/bundledCatalog';
import type { Path, PathStep, PracticeStep } from '@/lib/content/schema';
import { getPathStatus, getStepItems } from '@/lib/practice/paths';
import { useActions, useContentAccess, useLearnerAudience, useProfile } from '@/stores/hooks';

import { PATH_ICON_COMPONENTS } from './pathIcons';
import { PathStepRow } from './PathStepRow';

/** The outline is visible without the purchase. Opening a step needs it. */
function PathOutline({ path }: { path: Path }): ReactNode {
  const isUnlocked = useContentAccess({ kind: 'path' });
  const profile = useProfile((state) => state);
  const { completePathStep } = useActions();
  const { launchSession, launchDialog } = useSessionLauncher();
  const { completedSteps, nextStep } = getPathStatus(path, profile.pathProgress);

  /** A step whose items are all excluded has nothing to answer, so opening it completes it. */
  function openPracticeStep(step: PracticeStep): void {
    if (getStepItems(step, bundledCatalog, profile).length === 0)
      completePathStep(path.id, step.id);
    else launchSession({ type: 'path', pathId: path.id, stepId: step.id });
  }

  function openStep(step: PathStep): void {
    if (!isUnlocked) router.navigate('/unlock');
    else if (step.type === 'lesson') router.navigate(`/path/${path.id}/${step.id}`);
    else openPracticeStep(step);
  }

  function getStepStatus(step: PathStep): StepStatus {
    if (completedSteps.includes(step)) return 'done';
    return isUnlocked && step === nextStep ? 'current' : 'upcoming';
  }

  function renderMainButton(): ReactNode {
    if (!isUnlocked)
      return (
        <Button icon={Lock} label="Unlock all paths" onPress={() => router.navigate('/unlock')} />
      );
    if (!nextStep)
      return (
        <Button
          label="Choose another path"
          onPress={() => router.dismissTo('/library?section=paths')}
        />
      );
    const label =
      completedSteps.length > 0
        ? `Continue with step ${path.steps.indexOf(nextStep) + 1}`
        : 'Start the path';
    return <Button label={label} onPress={() => openStep(nextStep)} />;
  }

  return (
    <Screen
      glowHue={path.skill}
      topBar={<TopBar leading={<BackButton />} />}
      footer={renderMainButton()}
    >
      <ScreenHeader
        overline={`Path · ${completedSteps.length} of ${path.steps.length} done`}
        overlineColor={path.skill}
        title={path.title}
        description={path.summary}
        trailing={
          <CoverArt
            icon={PATH_ICON_COMPONENTS[path.icon]}
            hue={path.skill}
            className="h-[88px] rounded-lg"
          />
        }
      />
      {!nextStep && (
        <InlineAlert
          icon={CircleCheck}
          title="You finished this path"
          detail="You can repeat any step."
        />
      )}
      <View>
        {path.steps.map((step, index) => (
          <PathStepRow
            key={step.id}
            path={path}
            step={step}
            index={index}
            status={getStepStatus(step)}
            isLocked={!isUnlocked}
            onPress={() => openStep(step)}
          />
        ))}
      </View>
      {launchDialog}
    </Screen>
  );
}

export function PathScreen(): ReactNode {
  const path = bundledCatalog.findPath(useLocalSearchParams<{ pathId: string }>().pathId);
  const audience = useLearnerAudience();
  return path && isForAudience(path, audience) ? <PathOutline path={path} /> : <NotFoundScreen />;
}
