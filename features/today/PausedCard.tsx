import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { SKILL_DETAILS } from '@/components/skillDetails';
import { LabelledProgressBar } from '@/components/status/ProgressBar';
import { getUnansweredItemIds } from '@/lib/practice/sessions';
import type { Session, SessionSource } from '@/lib/storage/records';

import { HeroPicture } from './HeroPicture';
import { SessionCard } from './SessionCard';

function getSourceLabel(source: SessionSource): string {
  switch (source.type) {
    case 'daily':
      return 'Daily session';
    case 'skill':
      return SKILL_DETAILS[source.skill].shortName;
    case 'path':
      return 'Path practice';
    case 'cue':
      return 'Cue practice';
  }
}

export function PausedCard({ session }: { session: Session }): ReactNode {
  const itemCount = session.itemIds.length;
  const remainingCount = getUnansweredItemIds(session).length;
  const answeredCount = itemCount - remainingCount;
  return (
    <SessionCard
      art={<HeroPicture />}
      overline={`Paused · ${getSourceLabel(session.source)}`}
      title={remainingCount > 0 ? `${remainingCount} to go` : 'Ready to finish'}
      buttonLabel="Resume"
      onPress={() => router.navigate(`/session/${session.id}`)}
    >
      <LabelledProgressBar
        value={answeredCount}
        maxValue={itemCount}
        label={`${answeredCount} of ${itemCount} done`}
        labelColor="textSecondary"
      />
    </SessionCard>
  );
}
