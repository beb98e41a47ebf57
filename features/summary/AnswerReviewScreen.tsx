import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { ScreenFrame } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { FeedbackView } from '@/features/feedback/FeedbackView';
import { BackButton } from '@/features/shell/BackButton';
import { navigateBack } from '@/features/shell/navigateBack';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import { AccessGate } from '@/features/unlock/AccessGate';
import { bundledCatalog } from '@/lib/content/bundledCatalog';
import { findAnswer } from '@/lib/practice/sessions';
import { useSession } from '@/stores/hooks';

export function AnswerReviewScreen(): ReactNode {
  const { sessionId, itemId } = useLocalSearchParams<{ sessionId: string; itemId: string }>();
  const session = useSession(sessionId);
  const answer = session && findAnswer(session, itemId);
  const item = bundledCatalog.findScoredItem(itemId);
  if (!answer || !item) return <NotFoundScreen />;

  return (
    <AccessGate content={item}>
      <ScreenFrame
        glowHue="practiceGlow"
        topBar={<TopBar leading={<BackButton />} caption={item.title} />}
        footer={<Button variant="secondary" label="Back to the summary" onPress={navigateBack} />}
        footerColor="surface"
      >
        <FeedbackView item={item} answer={answer} />
      </ScreenFrame>
    </AccessGate>
  );
}
