import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import { AccessGate } from '@/features/unlock/AccessGate';
import { bundledCatalog } from '@/lib/content/bundledCatalog';
import { useActions } from '@/stores/hooks';

import { RehearsalEditor } from './RehearsalEditor';

export function NewRehearsalScreen(): ReactNode {
  const { createRehearsal } = useActions();
  const item = bundledCatalog.findOutLoudItem(useLocalSearchParams<{ itemId: string }>().itemId);
  if (!item) return <NotFoundScreen />;
  return (
    <AccessGate content={{ ...item, summary: item.prompt }}>
      <RehearsalEditor item={item} savedText="" onSave={(text) => createRehearsal(item.id, text)} />
    </AccessGate>
  );
}
