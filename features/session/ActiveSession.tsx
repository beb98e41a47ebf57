import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Pause from 'lucide-react-native/icons/pause';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { ScreenFrame } from '@/components/layout/Screen';
import { ProgressTopBar } from '@/components/layout/TopBar';
import { MediaPreloader } from '@/components/media/MediaPreloader';
import { FeedbackView } from '@/features/feedback/FeedbackView';
import { getOptionNoun } from '@/features/item/optionNoun';
import { useHaptics } from '@/features/shell/useHaptics';
import { bundledCatalog } from '@/lib/content/bundledCatalog';
import type { Option, ScoredItem } from '@/lib/content/schema';
import { getOrderedOptions } from '@/lib/practice/optionOrder';
import { findAnswer } from '@/lib/practice/sessions';
import type { Session } from '@/lib/storage/records';
import { useActions, useSetting } from '@/stores/hooks';

import { PauseSheet } from './PauseSheet';
import { QuestionView } from './QuestionView';

interface ActiveSessionProps {
  session: Session;
  item: ScoredItem;
  runThrottledAction: (action: () => void) => void;
}

export function ActiveSession({
  session,
  item,
  runThrottledAction,
}: ActiveSessionProps): ReactNode {
  const { submitAnswer, showNextItem, finishSession } = useActions();
  const haptics = useHaptics();
  const isCalm = useSetting('calmFeedback');
  const [isPauseSheetOpen, setIsPauseSheetOpen] = useState(false);
  const [lastSelectedOption, setLastSelectedOption] = useState<Option>();
  // A selection made on the previous item is not among this item's options.
  const selectedOption = item.options.find((option) => option === lastSelectedOption);
  const answer = findAnswer(session, item.id);
  const nextItem = bundledCatalog.findScoredItem(session.itemIds[session.index + 1] ?? '');

  function selectOption(option: Option): void {
    haptics.playSelection();
    setLastSelectedOption(option);
  }

  function submitSelection(): void {
    if (!selectedOption) return;
    haptics.playConfirmation();
    submitAnswer(item, selectedOption);
  }

  const topBar = (
    <ProgressTopBar
      leading={
        <IconButton
          icon={Pause}
          accessibilityLabel="Pause"
          onPress={() => setIsPauseSheetOpen(true)}
        />
      }
      stepNumber={session.index + 1}
      stepCount={session.itemIds.length}
      hue={isCalm ? 'info' : 'primaryText'}
    />
  );
  const footer = answer ? (
    <Button
      variant={isCalm ? 'inverse' : 'primary'}
      label={nextItem ? 'Next' : 'Finish'}
      trailingIcon={ArrowRight}
      onPress={() => runThrottledAction(nextItem ? showNextItem : finishSession)}
    />
  ) : (
    <Button
      label={selectedOption ? 'Submit' : getSelectionHint(item)}
      isDisabled={!selectedOption}
      onPress={() => runThrottledAction(submitSelection)}
    />
  );

  return (
    <ScreenFrame
      glowHue="practiceGlow"
      topBar={topBar}
      footer={footer}
      footerColor={answer ? 'surface' : 'background'}
    >
      {answer ? (
        <FeedbackView key={item.id} item={item} answer={answer} />
      ) : (
        <QuestionView
          key={item.id}
          item={item}
          options={getOrderedOptions(item, session.id)}
          selection={{ selectedOption, onSelect: selectOption }}
        />
      )}
      <MediaPreloader mediaPaths={[nextItem?.mediaAsset, nextItem?.mediaAssetB]} />
      {isPauseSheetOpen && (
        <PauseSheet session={session} onClose={() => setIsPauseSheetOpen(false)} />
      )}
    </ScreenFrame>
  );
}

function getSelectionHint(item: ScoredItem): string {
  if (item.kind === 'pair') return 'Choose A or B';
  return `Choose a ${getOptionNoun(item)}`;
}
