import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { LinkListItem } from '@/components/lists/ListItem';
import { SKILL_DETAILS } from '@/components/skillDetails';
import type { GlossaryEntry } from '@/lib/content/schema';

interface GlossaryEntryRowProps {
  entry: GlossaryEntry;
  /** Defaults to `entry.summary`. */
  caption?: string;
}

export const GlossaryEntryRow = memo(function GlossaryEntryRow({
  entry,
  caption = entry.summary,
}: GlossaryEntryRowProps): ReactNode {
  return (
    <LinkListItem
      icon={SKILL_DETAILS[entry.skill].icon}
      hue={entry.skill}
      title={entry.term}
      caption={caption}
      onPress={() => router.navigate(`/cue/${entry.id}`)}
    />
  );
});
