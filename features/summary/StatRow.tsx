import Flame from 'lucide-react-native/icons/flame';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';

import { Columns } from '@/components/layout/Columns';
import { StatCard } from '@/components/status/StatCard';
import { formatNumber } from '@/lib/format';
import { getCurrentStreakDays } from '@/lib/practice/streak';
import { useProfile, useRuntimeState } from '@/stores/hooks';

interface StatRowProps {
  xpValue: string;
  /** The first card of the row. */
  children: ReactNode;
}

/** Adds the streak and XP cards that the settings allow. */
export function StatRow({ xpValue, children }: StatRowProps): ReactNode {
  const settings = useProfile((profile) => profile.settings);
  const today = useRuntimeState((state) => state.today);
  const streakValue = formatNumber(getCurrentStreakDays(settings, today));
  if (!children && !settings.showXpStreak) return null;
  return (
    <Columns>
      {children}
      {settings.showXpStreak && (
        <StatCard icon={Flame} hue="warning" value={streakValue} label="day streak" />
      )}
      {settings.showXpStreak && settings.scoringOn && (
        <StatCard icon={Zap} hue="primaryText" value={xpValue} label="XP" />
      )}
    </Columns>
  );
}
