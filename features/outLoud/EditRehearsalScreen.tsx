import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import { AccessGate } from '@/features/unlock/AccessGate';
import { bundledCatalog } from '@/lib/content/bundledCatalog';
import { useActions, useProfile } from '@/stores/hooks';

import { RehearsalEditor } from './RehearsalEditor';

export function EditRehearsalScreen(): ReactNode {
  const { rehearsalId } = useLocalSearchParams<{ rehearsalId: string }>();
  const { updateRehearsal } = useActions();
  const rehearsal = useProfile(({ rehearsals }) => rehearsals.find(({ id }) => id === rehearsalId));
  const item = rehearsal && bundledCatalog.findOutLoudItem(rehearsal.itemId);
  if (!rehearsal || !item) return <NotFoundScreen />;
  // The learner's own rehearsal stays editable after a Teen mode switch.
  return (
    <AccessGate content={{ ...item, audience: 'both' }}>
      <RehearsalEditor
        item={item}
        savedText={rehearsal.text}
        onSave={(text) => updateRehearsal(rehearsal, text)}
      />
    </AccessGate>
  );
}
