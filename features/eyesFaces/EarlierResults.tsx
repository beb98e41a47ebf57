import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/layout/Section';
import { ListGroup } from '@/components/lists/ListGroup';
import { Text } from '@/components/text/Text';
import { formatDate } from '@/lib/format';
import type { EyesFacesResult } from '@/lib/storage/records';
import { useSetting } from '@/stores/hooks';

const VISIBLE_RESULT_COUNT = 3;

export function EarlierResults({ results }: { results: readonly EyesFacesResult[] }): ReactNode {
  const scoringOn = useSetting('scoringOn');
  if (!scoringOn || results.length === 0) return null;
  const latestResults = results.slice(-VISIBLE_RESULT_COUNT).reverse();
  return (
    <Section label="Earlier results">
      <ListGroup>
        {latestResults.map(({ id, takenAt, eyesCredit, faceCredit }) => (
          <View
            key={id}
            accessible
            className="flex-row flex-wrap items-center justify-between gap-x-3 px-4 py-3"
          >
            <Text font="bold">{formatDate(takenAt, 'dayMonthYear')}</Text>
            <Text variant="caption" color="textSecondary">
              Eyes {eyesCredit} · Full face {faceCredit}
            </Text>
          </View>
        ))}
      </ListGroup>
    </Section>
  );
}
