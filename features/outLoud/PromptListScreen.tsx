import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactNode } from 'react';

import { FilterChipRow } from '@/components/controls/Chip';
import { ScreenFrame } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Section } from '@/components/layout/Section';
import { TopBar } from '@/components/layout/TopBar';
import { ListGroup } from '@/components/lists/ListGroup';
import { LinkListItem } from '@/components/lists/ListItem';
import { VirtualList } from '@/components/lists/VirtualList';
import { BackButton } from '@/features/shell/BackButton';
import { isForAudience } from '@/lib/content/audience';
import { bundledCatalog } from '@/lib/content/bundledCatalog';
import { OUT_LOUD_PURPOSES, type OutLoudPurpose } from '@/lib/content/constants';
import { formatNumber } from '@/lib/format';
import { useContentAccess, useLearnerAudience, useProfile } from '@/stores/hooks';

import { PURPOSE_DETAILS } from './purposeDetails';

const PURPOSE_FILTERS = OUT_LOUD_PURPOSES.map((value) => ({ value, ...PURPOSE_DETAILS[value] }));

function PurposeSection({ purpose }: { purpose: OutLoudPurpose }): ReactNode {
  const audience = useLearnerAudience();
  const isUnlocked = useContentAccess({ kind: 'outLoud' });
  const rehearsals = useProfile((profile) => profile.rehearsals);
  const { label, icon, hue } = PURPOSE_DETAILS[purpose];
  const items = bundledCatalog.outLoudItems.filter(
    (item) => item.purpose === purpose && isForAudience(item, audience),
  );
  return (
    <Section label={label}>
      <ListGroup>
        {items.map((item) => (
          <LinkListItem
            key={item.id}
            icon={icon}
            hue={hue}
            title={item.title}
            caption={
              rehearsals.some(({ itemId }) => itemId === item.id)
                ? `Practised · ${item.prompt}`
                : item.prompt
            }
            isLocked={!isUnlocked}
            onPress={() => router.navigate(`/out-loud/${item.id}`)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

export function PromptListScreen(): ReactNode {
  const [purpose, setPurpose] = useState<OutLoudPurpose | null>(null);
  const rehearsalCount = useProfile(({ rehearsals }) => rehearsals.length);
  const sections = (purpose ? [purpose] : OUT_LOUD_PURPOSES).map((id) => ({ id }));
  const header = (
    <>
      <ScreenHeader
        title="Rehearse"
        description="Try a reply before you need it. No timer, no microphone, no score."
      />
      <ListGroup>
        <LinkListItem
          icon={NotebookPen}
          hue="primaryText"
          title="Your rehearsals"
          caption={rehearsalCount > 0 ? `${formatNumber(rehearsalCount)} saved` : 'None saved yet'}
          onPress={() => router.navigate('/rehearsals')}
        />
      </ListGroup>
      <FilterChipRow filters={PURPOSE_FILTERS} selectedValue={purpose} onChange={setPurpose} />
    </>
  );
  return (
    <ScreenFrame topBar={<TopBar leading={<BackButton />} caption="Out-loud practice" />}>
      <VirtualList
        header={header}
        data={sections}
        rowGap={12}
        initialRowCount={1}
        renderItem={({ item }) => <PurposeSection purpose={item.id} />}
      />
    </ScreenFrame>
  );
}
