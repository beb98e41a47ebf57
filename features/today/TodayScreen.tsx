import { router } from 'expo-router';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useMemo, type ReactNode } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { StatCard } from '@/components/status/StatCard';
import { Footnote } from '@/components/text/Footnote';
import { StatRow } from '@/features/summary/StatRow';
import { bundledCatalog } from '@/lib/content/bundledCatalog';
import { formatDate, formatNumber } from '@/lib/format';
import { getDailyStatus } from '@/lib/practice/dailyStatus';
import { getTotalXp } from '@/lib/practice/levels';
import { createSeededRandom } from '@/lib/random';
import { useProfile, useRuntimeState } from '@/stores/hooks';

import { DailyCard } from './DailyCard';
import { FreeFeatures } from './FreeFeatures';
import { PathInProgress } from './PathInProgress';

export function TodayScreen(): ReactNode {
  const profile = useProfile((state) => state);
  const today = useRuntimeState((state) => state.today);
  const sessionSeed = useRuntimeState((state) => state.sessionSeed);
  const status = useMemo(() => {
    const random = createSeededRandom(sessionSeed);
    return getDailyStatus({ catalog: bundledCatalog, profile, today, random });
  }, [profile, sessionSeed, today]);
  const isFirstDay = profile.reviewSchedules.length === 0;

  return (
    <Screen glowHue="practiceGlow" hasTabBar>
      <ScreenHeader
        overline={formatDate(today, 'weekday')}
        title="Today"
        trailing={
          <IconButton
            icon={ChartSpline}
            accessibilityLabel="How you read"
            onPress={() => router.navigate('/insights')}
          />
        }
      />
      <DailyCard status={status} />
      {!isFirstDay && (
        <StatRow xpValue={formatNumber(getTotalXp(profile.skillProgress))}>
          <StatCard
            icon={RotateCcw}
            hue="info"
            value={String(status.reviewCount)}
            label="to review"
          />
        </StatRow>
      )}
      <PathInProgress />
      <FreeFeatures />
      {isFirstDay && <Footnote icon={TimerOff} text="Nothing is timed. You can pause a session." />}
    </Screen>
  );
}
