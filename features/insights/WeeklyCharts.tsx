import type { ReactNode } from 'react';

import { Card } from '@/components/layout/Card';
import { LineChart, MIN_CHART_POINT_COUNT } from '@/components/status/LineChart';
import { Overline } from '@/components/text/Overline';
import { Text } from '@/components/text/Text';
import { formatCount, formatDate } from '@/lib/format';
import { TENDENCY_Z_SCORE } from '@/lib/insights/balance';
import type { WeekSummary } from '@/lib/insights/weeks';

import { getScaleFraction, TENDENCY_LABELS } from './balanceScale';

const BALANCED_BAND = {
  minFraction: getScaleFraction(-TENDENCY_Z_SCORE),
  maxFraction: getScaleFraction(TENDENCY_Z_SCORE),
  label: `${TENDENCY_LABELS.balanced} range`,
  upperLabel: TENDENCY_LABELS.falsePositive,
  lowerLabel: TENDENCY_LABELS.falseNegative,
};

export function WeeklyCharts({ weeks }: { weeks: readonly WeekSummary[] }): ReactNode {
  const labelledWeeks = weeks.map((week) => ({
    ...week,
    axisLabel: formatDate(week.startDate, 'dayMonth'),
  }));
  const balancePoints = labelledWeeks.flatMap(({ axisLabel, balance }) => {
    if (!balance) return [];
    const description = `Week of ${axisLabel}: ${TENDENCY_LABELS[balance.tendency].toLowerCase()}.`;
    return { axisLabel, description, fraction: getScaleFraction(balance.zScore) };
  });
  const creditPoints = labelledWeeks.map(({ axisLabel, meanCredit, answerCount }) => {
    const valueLabel = `${Math.round(meanCredit * 100)}%`;
    const description = `Week of ${axisLabel}: ${valueLabel} on ${formatCount(answerCount, 'new moment')}.`;
    return { axisLabel, valueLabel, description, fraction: meanCredit };
  });

  return (
    <>
      <Card className="gap-3 p-4">
        <Overline label="Week by week" />
        <LineChart points={balancePoints} hue="info" band={BALANCED_BAND} />
        {balancePoints.length < MIN_CHART_POINT_COUNT && (
          <Text variant="caption" color="textMuted">
            A chart appears here after another week of practice.
          </Text>
        )}
      </Card>
      <Card className="gap-3 p-4">
        <Overline label="Progress on new moments" />
        <LineChart points={creditPoints} hue="primaryText" />
        <Text variant="caption" color="textMuted">
          Your credit on moments you saw for the first time. Harder levels can lower it, even while
          you improve.
        </Text>
      </Card>
    </>
  );
}
