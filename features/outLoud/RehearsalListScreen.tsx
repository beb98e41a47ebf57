import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';

import { ScreenFrame } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { TopBar } from '@/components/layout/TopBar';
import { VirtualList } from '@/components/lists/VirtualList';
import { EmptyState } from '@/components/status/EmptyState';
import { BackButton } from '@/features/shell/BackButton';
import { useProfile } from '@/stores/hooks';

import { RehearsalCard } from './RehearsalCard';

export function RehearsalListScreen(): ReactNode {
  const rehearsals = useProfile((profile) => profile.rehearsals);
  return (
    <ScreenFrame topBar={<TopBar leading={<BackButton />} caption="Out-loud practice" />}>
      <VirtualList
        header={<ScreenHeader title="Your rehearsals" />}
        data={[...rehearsals].reverse()}
        rowGap={12}
        initialRowCount={5}
        renderItem={({ item }) => <RehearsalCard rehearsal={item} />}
        emptyState={
          <EmptyState
            icon={NotebookPen}
            title="No rehearsals yet"
            hint="Replies that you save are kept here, so you can read or change them later."
            action={{ label: 'Choose a prompt', onPress: () => router.dismissTo('/out-loud') }}
          />
        }
      />
    </ScreenFrame>
  );
}
