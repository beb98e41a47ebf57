import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/layout/Card';
import { Heading } from '@/components/text/Heading';
import { Text } from '@/components/text/Text';
import { useLayout } from '@/components/theme/useLayout';
import { TENDENCY_Z_SCORE, type Balance, type Tendency } from '@/lib/insights/balance';

import { getScaleFraction, TENDENCY_LABELS } from './balanceScale';

const FINDINGS: Record<Tendency, { heading: string; advice: string }> = {
  falsePositive: {
    heading: 'You tend to read too much in',
    advice: 'It can help to look for a second cue before you decide that something is meant.',
  },
  falseNegative: {
    heading: 'You tend to miss signals',
    advice: 'It can help to check whether the voice, timing or face matches the words.',
  },
  balanced: {
    heading: 'No clear tendency either way',
    advice: 'So far, neither happens clearly more often than the other.',
  },
};

function BalanceMeter({ zScore }: { zScore: number }): ReactNode {
  const outerFraction = getScaleFraction(-TENDENCY_Z_SCORE);
  return (
    <View aria-hidden className="gap-2 px-1 pb-1 pt-6">
      <View className="h-6 flex-row gap-0.5">
        <View className="rounded-l-xs bg-surfaceRaised" style={{ flex: outerFraction }} />
        <View
          className="items-center justify-center bg-primaryContainer"
          style={{ flex: 1 - 2 * outerFraction }}
        >
          <Text variant="label" font="bold" color="primaryText">
            {TENDENCY_LABELS.balanced}
          </Text>
        </View>
        <View className="rounded-r-xs bg-surfaceRaised" style={{ flex: outerFraction }} />
        <View
          className="absolute bottom-5 -ml-6 w-12 items-center"
          style={{ left: `${getScaleFraction(zScore) * 100}%` }}
        >
          <Text variant="label" font="bold">
            You
          </Text>
          <View className="h-3 w-1 rounded-full bg-text" />
        </View>
      </View>
      <View className="flex-row justify-between gap-2">
        <Text variant="label" color="textMuted">
          {TENDENCY_LABELS.falseNegative}
        </Text>
        <Text variant="label" color="textMuted">
          {TENDENCY_LABELS.falsePositive}
        </Text>
      </View>
    </View>
  );
}

export function BalanceCard({ balance }: { balance: Balance }): ReactNode {
  const { isLargeText } = useLayout();
  const { falsePositives, falseNegatives, nullSignalCount, recognizedNullSignalCount } = balance;
  const { heading, advice } = FINDINGS[balance.tendency];
  return (
    <Card className="gap-2 p-4">
      <Heading>{heading}</Heading>
      <Text color="textSecondary">
        You saw a meaning that wasn’t there {falsePositives.errorCount} of{' '}
        {falsePositives.opportunityCount} times, and missed a real one {falseNegatives.errorCount}{' '}
        of {falseNegatives.opportunityCount} times.
      </Text>
      {!isLargeText && <BalanceMeter zScore={balance.zScore} />}
      <Text color="textSecondary">{advice}</Text>
      <Text variant="caption" color="textMuted">
        Each count covers only the moments that offered that kind of answer. In {nullSignalCount}{' '}
        moments nothing was going on. You recognised {recognizedNullSignalCount} of them.
      </Text>
    </Card>
  );
}
