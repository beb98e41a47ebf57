import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { RadioOption } from '@/components/controls/RadioOption';
import { Columns } from '@/components/layout/Columns';
import { HintedScrollColumn } from '@/components/layout/HintedScrollColumn';
import { ScreenFrame } from '@/components/layout/Screen';
import { ProgressTopBar } from '@/components/layout/TopBar';
import { MediaCard } from '@/components/media/MediaCard';
import { EnterTransition } from '@/components/motion/EnterTransition';
import { Heading } from '@/components/text/Heading';
import { Overline } from '@/components/text/Overline';
import { Text } from '@/components/text/Text';
import { useLayout } from '@/components/theme/useLayout';
import { CloseButton } from '@/features/shell/BackButton';
import { useHaptics } from '@/features/shell/useHaptics';
import type { EyesFacesItem, Option } from '@/lib/content/schema';
import type { EyesFacesAnswer } from '@/lib/practice/eyesFaces';
import { useSetting } from '@/stores/hooks';

interface EyesFacesQuestionProps {
  item: EyesFacesItem;
  itemNumber: number;
  itemCount: number;
  runThrottledAction: (action: () => void) => void;
  onAnswer: (answer: EyesFacesAnswer) => void;
}

export function EyesFacesQuestion({
  item,
  itemNumber,
  itemCount,
  runThrottledAction,
  onAnswer,
}: EyesFacesQuestionProps): ReactNode {
  const haptics = useHaptics();
  const { isNarrow } = useLayout();
  const isDescriptionExpanded = useSetting('alwaysShowDescriptions');
  const [selectedOption, setSelectedOption] = useState<Option>();
  // Set when the whole face is revealed.
  const [eyesOption, setEyesOption] = useState<Option>();

  function selectOption(option: Option): void {
    haptics.playSelection();
    setSelectedOption(option);
  }

  function renderFooter(): ReactNode {
    if (!eyesOption || !selectedOption) {
      return (
        <Button
          label={selectedOption ? 'Show the whole face' : 'Choose a feeling'}
          isDisabled={!selectedOption}
          onPress={() => runThrottledAction(() => setEyesOption(selectedOption))}
        />
      );
    }
    const submitOption = (faceOption: Option): void =>
      runThrottledAction(() => onAnswer({ item, eyesOption, faceOption }));
    const isChanged = selectedOption !== eyesOption;
    return (
      <>
        <Button
          variant={isChanged ? 'text' : 'primary'}
          label="Keep my first answer"
          onPress={() => submitOption(eyesOption)}
        />
        {isChanged && (
          <Button
            label={`Change to ${selectedOption.text}`}
            onPress={() => submitOption(selectedOption)}
          />
        )}
      </>
    );
  }

  return (
    <ScreenFrame
      topBar={
        <ProgressTopBar leading={<CloseButton />} stepNumber={itemNumber} stepCount={itemCount} />
      }
      footer={renderFooter()}
    >
      <HintedScrollColumn key={eyesOption ? 'face' : 'eyes'}>
        <Overline
          autoFocus
          icon={Eye}
          color="primaryText"
          label="Eyes & Faces"
          detail={eyesOption ? 'Step 2: whole face' : 'Step 1: eyes only'}
        />
        <EnterTransition type="slowFade">
          <MediaCard
            mediaPath={eyesOption ? item.mediaAssetB : item.mediaAsset}
            description={eyesOption ? item.descriptionB : item.description}
            isEyesCrop={!eyesOption}
            isDescriptionExpanded={isDescriptionExpanded}
          />
        </EnterTransition>
        <View className="gap-1">
          <Heading>{eyesOption ? 'Does the face change your mind?' : item.prompt}</Heading>
          <Text color="textSecondary">
            {eyesOption
              ? `From the eyes, you chose ${eyesOption.text}.`
              : 'A guess is fine. The whole face comes next.'}
          </Text>
        </View>
        <View role="radiogroup" className="gap-2">
          {[item.options.slice(0, 2), item.options.slice(2)].map((rowOptions, rowIndex) => (
            <Columns key={rowIndex} isStacked={isNarrow}>
              {rowOptions.map((option) => (
                <RadioOption
                  key={option.id}
                  label={option.text}
                  isSelected={option === selectedOption}
                  onPress={() => selectOption(option)}
                />
              ))}
            </Columns>
          ))}
        </View>
      </HintedScrollColumn>
    </ScreenFrame>
  );
}
