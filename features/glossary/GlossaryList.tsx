import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useDeferredValue, useState, type ReactNode } from 'react';

import { FilterChipRow } from '@/components/controls/Chip';
import { SearchField } from '@/components/controls/SearchField';
import { ListGroupRow } from '@/components/lists/ListGroup';
import { LinkListItem } from '@/components/lists/ListItem';
import { VirtualList } from '@/components/lists/VirtualList';
import { SKILL_DETAILS } from '@/components/skillDetails';
import { EmptyState } from '@/components/status/EmptyState';
import { bundledCatalog } from '@/lib/content/bundledCatalog';
import { SKILLS, type Skill } from '@/lib/content/constants';
import { createGlossarySearch } from '@/lib/content/glossarySearch';
import type { GlossaryEntry } from '@/lib/content/schema';

const searchGlossary = createGlossarySearch(bundledCatalog);

const SKILL_FILTERS = SKILLS.map((skill) => ({
  value: skill,
  label: SKILL_DETAILS[skill].shortName,
  icon: SKILL_DETAILS[skill].icon,
  hue: skill,
}));

const EntryRow = memo(function EntryRow({ entry }: { entry: GlossaryEntry }): ReactNode {
  return (
    <LinkListItem
      icon={SKILL_DETAILS[entry.skill].icon}
      hue={entry.skill}
      title={entry.term}
      caption={entry.summary}
      onPress={() => router.navigate(`/cue/${entry.id}`)}
    />
  );
});

export function GlossaryList({ header }: { header: ReactNode }): ReactNode {
  const [query, setQuery] = useState('');
  const [skill, setSkill] = useState<Skill | null>(null);
  // Deferring lets the typed character appear before the new rows render.
  const deferredQuery = useDeferredValue(query);
  const entries = searchGlossary(deferredQuery, skill);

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
          <EntryRow entry={item} />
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
