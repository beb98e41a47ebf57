import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Button } from '@/components/controls/Button';
import { useDoubleTapGuard } from '@/components/controls/useDoubleTapGuard';
import { Columns } from '@/components/layout/Columns';
import { HintedScrollColumn } from '@/components/layout/HintedScrollColumn';
import { ScreenFrame } from '@/components/layout/Screen';
import { ProgressTopBar, TopBar } from '@/components/layout/TopBar';
import { MediaCard } from '@/components/media/MediaCard';
import { MediaPreloader } from '@/components/media/MediaPreloader';
import { EnterTransition } from '@/components/motion/EnterTransition';
import { Heading } from '@/components/text/Heading';
import { Paragraphs } from '@/components/text/Paragraphs';
import { CloseButton } from '@/features/shell/BackButton';
import { navigateBack } from '@/features/shell/navigateBack';
import type { Story } from '@/lib/content/schema';

import { BookmarkButton } from './BookmarkButton';

const SWIPE_ACTIVATION_DISTANCE = 20;
const SWIPE_COMMIT_DISTANCE = 56;

export function StoryReader({ story }: { story: Story }): ReactNode {
  const [stepIndex, setStepIndex] = useState(0);
  const runThrottledAction = useDoubleTapGuard();
  const step = story.steps[stepIndex];
  const nextStep = story.steps[stepIndex + 1];
  if (!step) return null;

  function moveByOffset(offset: number): void {
    if (story.steps[stepIndex + offset]) setStepIndex(stepIndex + offset);
  }

  const swipeGesture = Gesture.Pan()
    .withTestId('story-swipe')
    .runOnJS(true)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= SWIPE_COMMIT_DISTANCE)
        moveByOffset(-Math.sign(translationX));
    });

  const topBar = (
    <>
      <TopBar
        leading={<CloseButton />}
        caption={story.title}
        trailing={<BookmarkButton story={story} variant="outlined" />}
      />
      <ProgressTopBar stepNumber={stepIndex + 1} stepCount={story.steps.length} />
    </>
  );
  const footer = (
    <Columns>
      <Button
        variant="secondary"
        icon={ArrowLeft}
        label="Back"
        isDisabled={stepIndex === 0}
        onPress={() => moveByOffset(-1)}
      />
      {nextStep ? (
        <Button
          trailingIcon={ArrowRight}
          label="Next"
          onPress={() => runThrottledAction(() => moveByOffset(1))}
        />
      ) : (
        <Button
          trailingIcon={Check}
          label="Finish"
          onPress={() => runThrottledAction(navigateBack)}
        />
      )}
    </Columns>
  );

  return (
    <ScreenFrame topBar={topBar} footer={footer}>
      <GestureDetector gesture={swipeGesture}>
        <View collapsable={false} className="flex-1">
          <EnterTransition key={stepIndex} type="fade" style={{ flex: 1 }}>
            <HintedScrollColumn>
              <Heading autoFocus>{step.title}</Heading>
              <MediaCard
                mediaPath={step.image}
                description={step.description}
                isDescriptionExpanded
              />
              <Paragraphs text={step.text} />
            </HintedScrollColumn>
          </EnterTransition>
        </View>
      </GestureDetector>
      <MediaPreloader mediaPaths={[nextStep?.image]} />
    </ScreenFrame>
  );
}
