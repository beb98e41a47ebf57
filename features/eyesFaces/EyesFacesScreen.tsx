import { useState, type ReactNode } from 'react';

import { useDoubleTapGuard } from '@/components/controls/useDoubleTapGuard';
import { MediaPreloader } from '@/components/media/MediaPreloader';
import { LeaveGuard } from '@/features/shell/LeaveGuard';
import { navigateBack } from '@/features/shell/navigateBack';
import { isForAudience } from '@/lib/content/audience';
import { bundledCatalog } from '@/lib/content/bundledCatalog';
import type { EyesFacesItem } from '@/lib/content/schema';
import {
  buildEyesFacesRun,
  sumEyesFacesCredits,
  type EyesFacesAnswer,
} from '@/lib/practice/eyesFaces';
import { useServices } from '@/lib/services';
import { useActions, useLearnerAudience } from '@/stores/hooks';

import { EyesFacesIntro } from './EyesFacesIntro';
import { EyesFacesQuestion } from './EyesFacesQuestion';
import { EyesFacesResultView } from './EyesFacesResultView';

export function EyesFacesScreen(): ReactNode {
  const { random } = useServices();
  const { saveEyesFacesResult } = useActions();
  const audience = useLearnerAudience();
  const runThrottledAction = useDoubleTapGuard();
  const [items, setItems] = useState<EyesFacesItem[]>([]);
  const [answers, setAnswers] = useState<EyesFacesAnswer[]>([]);

  function startRun(): void {
    const pool = bundledCatalog.eyesFacesItems.filter((item) => isForAudience(item, audience));
    setItems(buildEyesFacesRun(pool, random));
    setAnswers([]);
  }

  function recordAnswer(answer: EyesFacesAnswer): void {
    const nextAnswers = [...answers, answer];
    setAnswers(nextAnswers);
    if (nextAnswers.length === items.length) saveEyesFacesResult(sumEyesFacesCredits(nextAnswers));
  }

  if (items.length === 0) return <EyesFacesIntro onStart={startRun} />;
  const item = items[answers.length];
  if (!item) {
    return (
      <EyesFacesResultView
        answers={answers}
        onRestart={() => runThrottledAction(startRun)}
        onDone={() => runThrottledAction(navigateBack)}
      />
    );
  }
  return (
    <>
      <EyesFacesQuestion
        key={item.id}
        item={item}
        itemNumber={answers.length + 1}
        itemCount={items.length}
        runThrottledAction={runThrottledAction}
        onAnswer={recordAnswer}
      />
      <MediaPreloader mediaPaths={[item.mediaAssetB, items[answers.length + 1]?.mediaAsset]} />
      <LeaveGuard
        isEnabled={answers.length > 0}
        title="Leave Eyes & Faces?"
        message="An unfinished run isn’t saved. You can start a new one any time."
        stayLabel="Carry on"
        leaveLabel="Leave"
      />
    </>
  );
}
