import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { Columns } from '@/components/layout/Columns';
import { ScreenFrame } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { TopBar } from '@/components/layout/TopBar';
import { VirtualList } from '@/components/lists/VirtualList';
import { Heading } from '@/components/text/Heading';
import { CloseButton } from '@/features/shell/BackButton';
import { sumEyesFacesCredits, type EyesFacesAnswer } from '@/lib/practice/eyesFaces';
import { useProfile, useSetting } from '@/stores/hooks';

import { CreditRings, FeelingBreakdown } from './CreditBreakdown';
import { EarlierResults } from './EarlierResults';
import { RecapCard } from './RecapCard';

/** A smaller difference between the two credits is reported as no difference. */
const MIN_CREDIT_DIFFERENCE = 2;

const RECAP_HEADLINE = {
  title: 'The faces you saw',
  description: 'Here is what each one was showing, and where to see it.',
};

function getScoredHeadline(answers: readonly EyesFacesAnswer[]): {
  title: string;
  description: string;
} {
  const { eyesCredit, faceCredit } = sumEyesFacesCredits(answers);
  if (faceCredit - eyesCredit >= MIN_CREDIT_DIFFERENCE) {
    return {
      title: 'The whole face tells you more',
      description: 'That’s common. You don’t need eye contact to read someone well.',
    };
  }
  const title =
    eyesCredit - faceCredit >= MIN_CREDIT_DIFFERENCE
      ? 'Your first answers were closer'
      : 'About the same, both ways';
  return {
    title,
    description: 'This is one run of practice, not a diagnosis. Results change from day to day.',
  };
}

interface EyesFacesResultViewProps {
  answers: readonly EyesFacesAnswer[];
  onRestart: () => void;
  onDone: () => void;
}

export function EyesFacesResultView({
  answers,
  onRestart,
  onDone,
}: EyesFacesResultViewProps): ReactNode {
  const results = useProfile((profile) => profile.eyesFacesResults);
  const header = useSetting('scoringOn') ? (
    <>
      <ScreenHeader autoFocus {...getScoredHeadline(answers)} />
      <CreditRings answers={answers} />
      <FeelingBreakdown answers={answers} />
      <EarlierResults results={results.slice(0, -1)} />
      <Heading className="pt-2">{RECAP_HEADLINE.title}</Heading>
    </>
  ) : (
    <ScreenHeader autoFocus {...RECAP_HEADLINE} />
  );
  const footer = (
    <Columns>
      <Button variant="secondary" label="Try again" onPress={onRestart} />
      <Button label="Done" onPress={onDone} />
    </Columns>
  );

  return (
    <ScreenFrame
      topBar={<TopBar leading={<CloseButton />} caption="Eyes & Faces" />}
      footer={footer}
    >
      <VirtualList
        header={header}
        data={answers.map((answer) => ({ id: answer.item.id, answer }))}
        rowGap={12}
        initialRowCount={4}
        renderItem={({ item }) => <RecapCard answer={item.answer} />}
      />
    </ScreenFrame>
  );
}
