import CircleCheck from 'lucide-react-native/icons/circle-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';

import { Section } from '@/components/layout/Section';
import { ListGroup } from '@/components/lists/ListGroup';
import { Text } from '@/components/text/Text';
import { GlossaryEntryRow } from '@/features/glossary/GlossaryEntryRow';
import { bundledCatalog } from '@/lib/content/bundledCatalog';
import { selectStrongCues, selectWeakCues, type CueSummary } from '@/lib/insights/cues';
import type { FirstAnswer } from '@/lib/insights/firstAnswers';

interface CueListProps {
  cues: CueSummary[];
  emptyText: string;
  showsFigures: boolean;
}

function CueList({ cues, emptyText, showsFigures }: CueListProps): ReactNode {
  if (cues.length === 0) return <Text color="textSecondary">{emptyText}</Text>;
  return (
    <ListGroup>
      {cues.map(({ cueId, answerCount, errorCount }) => {
        const entry = bundledCatalog.findGlossaryEntry(cueId);
        if (!entry) return null;
        const caption = showsFigures
          ? `Best answer in ${answerCount - errorCount} of ${answerCount}`
          : undefined;
        return <GlossaryEntryRow key={cueId} entry={entry} caption={caption} />;
      })}
    </ListGroup>
  );
}

interface CueSectionsProps {
  answers: readonly FirstAnswer[];
  showsFigures: boolean;
}

export function CueSections({ answers, showsFigures }: CueSectionsProps): ReactNode {
  return (
    <>
      <Section icon={RotateCcw} iconColor="info" label="Cues to revisit">
        <CueList
          cues={selectWeakCues(answers)}
          emptyText="No cue needs another look right now."
          showsFigures={showsFigures}
        />
      </Section>
      <Section icon={CircleCheck} iconColor="primaryText" label="Cues you read well">
        <CueList
          cues={selectStrongCues(answers)}
          emptyText="A cue shows here once you’ve read it well more than once."
          showsFigures={showsFigures}
        />
      </Section>
    </>
  );
}
