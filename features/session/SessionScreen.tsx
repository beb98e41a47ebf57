import { router, useLocalSearchParams } from 'expo-router';
import Moon from 'lucide-react-native/icons/moon';
import { useEffect, type ReactNode } from 'react';

import { useDoubleTapGuard } from '@/components/controls/useDoubleTapGuard';
import { MessageScreen } from '@/features/shell/MessageScreen';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import { SummaryScreen } from '@/features/summary/SummaryScreen';
import { bundledCatalog } from '@/lib/content/bundledCatalog';
import { useActions, useSession } from '@/stores/hooks';

import { ActiveSession } from './ActiveSession';

export function SessionScreen(): ReactNode {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const { resumeSession, pauseSession } = useActions();
  const session = useSession(sessionId);
  const runThrottledAction = useDoubleTapGuard();

  // Every way of leaving, including Android's back button, unmounts the screen and so pauses.
  useEffect(() => {
    resumeSession(sessionId);
    return () => pauseSession(sessionId);
  }, [pauseSession, resumeSession, sessionId]);

  if (!session) return <NotFoundScreen />;
  if (session.finishDate)
    return <SummaryScreen session={session} runThrottledAction={runThrottledAction} />;

  const item = bundledCatalog.findScoredItem(session.itemIds[session.index] ?? '');
  if (item && session.state !== 'done') {
    return (
      <ActiveSession
        key={session.id}
        session={session}
        item={item}
        runThrottledAction={runThrottledAction}
      />
    );
  }
  return (
    <MessageScreen
      icon={Moon}
      title="This session has closed"
      hint="A paused session stays open for 24 hours. The answers you gave are kept."
      action={{ label: 'Go to Today', onPress: () => router.dismissTo('/') }}
    />
  );
}
