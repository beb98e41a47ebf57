import { router } from 'expo-router';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { TopBar } from '@/components/layout/TopBar';
import { EmptyState } from '@/components/status/EmptyState';
import { Footnote } from '@/components/text/Footnote';
import { BackButton } from '@/features/shell/BackButton';
import { bundledCatalog } from '@/lib/content/bundledCatalog';
import { formatCount } from '@/lib/format';
import { getBalance } from '@/lib/insights/balance';
import { ANSWER_WINDOW_SIZE, getFirstAnswers, MIN_ANSWER_COUNT } from '@/lib/insights/firstAnswers';
import { summarizeWeeks } from '@/lib/insights/weeks';
import { useProfile } from '@/stores/hooks';

import { BalanceCard } from './BalanceCard';
import { CueSections } from './CueSections';
import { WeeklyCharts } from './WeeklyCharts';

export function InsightsScreen(): ReactNode {
  const profile = useProfile((state) => state);
  const allAnswers = getFirstAnswers(profile, bundledCatalog);
  const latestAnswers = allAnswers.slice(-ANSWER_WINDOW_SIZE);
  const missingCount = MIN_ANSWER_COUNT - latestAnswers.length;
  const showsFigures = profile.settings.scoringOn && missingCount <= 0;
  const caption = showsFigures ? `Last ${latestAnswers.length} new moments` : undefined;

  return (
    <Screen glowHue="practiceGlow" topBar={<TopBar leading={<BackButton />} caption={caption} />}>
      <ScreenHeader title="How you read" />
      {showsFigures && <BalanceCard balance={getBalance(latestAnswers)} />}
      {showsFigures && <WeeklyCharts weeks={summarizeWeeks(allAnswers)} />}
      {missingCount > 0 ? (
        <EmptyState
          icon={ChartSpline}
          title="Too early to say"
          hint={`Answer ${formatCount(missingCount, 'more new moment')} and ${profile.settings.scoringOn ? 'your pattern' : 'the cues to revisit'} will show here. Reviews don’t count.`}
          action={{ label: 'Go to Today', onPress: () => router.dismissTo('/') }}
        />
      ) : (
        <CueSections answers={latestAnswers} showsFigures={showsFigures} />
      )}
      {!profile.settings.scoringOn && (
        <Footnote text="Charts and counts are hidden while Scoring is off." />
      )}
      <Footnote text="This describes your practice in the app. It is not a diagnosis, and it stays on this phone." />
    </Screen>
  );
}
