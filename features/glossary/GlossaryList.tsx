import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';

import { FilterChipRow } from '@/components/controls/Chip';
import { SearchField } from '@/components/controls/SearchField';
import { ListGroupRow } from '@/components/lists/ListGroup';
import { VirtualList } from '@/components/lists/VirtualList';
import { SKILL_DETAILS } from '@/components/skillDetails';
import { EmptyState } from '@/components/status/EmptyState';
import { bundledCatalog } from '@/lib/content/bundledCatalog';
import { SKILLS, type Skill } from '@/lib/content/constants';
import { createGlossarySearch } from '@/lib/content/glossarySearch';

import { GlossaryEntryRow } from './GlossaryEntryRow';

const searchGlossary = createGlossarySearch(bundledCatalog);

const SKILL_FILTERS = SKILLS.map((skill) => ({
  value: skill,
  label: SKILL_DETAILS[skill].shortName,
  icon: SKILL_DETAILS[skill].icon,
  hue: skill,
}));

export function GlossaryList({ header }: { header: ReactNode }): ReactNode {
  const [query, setQuery] = useState('');
  const [skill, setSkill] = useState<Skill | null>(null);
  // Deferring lets the typed character appear before the new rows render.
  const deferredQuery = useDeferredValue(query);
  const entries = useMemo(() => searchGlossary(deferredQuery, skill), [deferredQuery, skill]);

  function clearSearch(): void {
    setQuery('');
    setSkill(null);
  }

  return (
    <VirtualList
      data={entries}
      header={
        <>
          {header}
          <SearchField label="Search cues" value={query} onChangeText={setQuery} />
          <FilterChipRow filters={SKILL_FILTERS} selectedValue={skill} onChange={setSkill} />
        </>
      }
      renderItem={({ item, index }) => (
        <ListGroupRow index={index} rowCount={entries.length}>
          <GlossaryEntryRow entry={item} />
        </ListGroupRow>
      )}
      emptyState={
        <EmptyState
          icon={SearchX}
          title="No cues match"
          hint="Try something you saw or heard, like “pause”, “sigh” or “fine”."
          action={{ label: 'Clear search', onPress: clearSearch }}
        />
      }
    />
  );
}
