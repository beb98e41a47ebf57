import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { MessageScreen } from '@/features/shell/MessageScreen';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import { isForAudience } from '@/lib/content/audience';
import type { Audience } from '@/lib/content/constants';
import type { LockableContent } from '@/lib/practice/access';
import { useContentAccess, useLearnerAudience } from '@/stores/hooks';

interface AccessGateProps {
  content: LockableContent & { title: string; audience: Audience; summary?: string };
  children: ReactNode;
}

/** Guards a whole screen, so the entitlement and audience checks also apply to deep links. */
export function AccessGate({ content, children }: AccessGateProps): ReactNode {
  const isUnlocked = useContentAccess(content);
  const audience = useLearnerAudience();
  if (!isForAudience(content, audience)) return <NotFoundScreen />;
  if (isUnlocked) return children;
  return (
    <MessageScreen
      icon={Lock}
      title={content.title}
      hint={[content.summary, 'This comes with the full unlock.'].filter(Boolean).join('\n\n')}
      action={{
        variant: 'primary',
        label: 'See what’s included',
        onPress: () => router.navigate('/unlock'),
      }}
    />
  );
}
