import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { EmptyState, type EmptyStateProps } from '@/components/status/EmptyState';

import { BackButton } from './BackButton';

export function MessageScreen(props: EmptyStateProps): ReactNode {
  return (
    <Screen topBar={<TopBar leading={<BackButton />} />}>
      <EmptyState {...props} />
    </Screen>
  );
}
