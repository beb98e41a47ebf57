import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { PhraseArt } from '@/components/graphics/PhraseArt';
import { Text } from '@/components/text/Text';
import { useSessionLauncher } from '@/features/session/useSessionLauncher';
import { formatCount } from '@/lib/format';
import type { DailyStatus } from '@/lib/practice/dailyStatus';

import { CaughtUpCard } from './CaughtUpCard';
import { HeroPicture } from './HeroPicture';
import { PausedCard } from './PausedCard';
import { SessionCard } from './SessionCard';

const MINUTES_PER_ITEM = 0.5;

function describeSession({
  itemCount,
  reviewCount,
  unseenCount,
}: Extract<DailyStatus, { type: 'ready' }>): string {
  const fillCount = itemCount - reviewCount;
  const fillLabel = unseenCount === fillCount ? 'new' : 'more';
  const duration = `${Math.ceil(itemCount * MINUTES_PER_ITEM)}\u00a0min`;
  if (reviewCount > 0) {
    return `${formatCount(reviewCount, 'review')} and ${fillCount} ${fillLabel} · about ${duration}`;
  }
  return fillLabel === 'new' ? `All new · about ${duration}` : `About ${duration}`;
}

export function DailyCard({ status }: { status: DailyStatus }): ReactNode {
  const { launchSession, launchDialog } = useSessionLauncher();
  const launchDailySession = (): void => launchSession({ type: 'daily' });
  if (status.type === 'paused') {
    return (
      <>
        <PausedCard session={status.session} />
        {status.session.source.type !== 'daily' && (
          <Button
            variant="text"
            label="Start a daily session instead"
            onPress={launchDailySession}
          />
        )}
        {launchDialog}
      </>
    );
  }
  if (status.type === 'caughtUp') return <CaughtUpCard />;

  const isFirst = status.type === 'first';
  const firstArt = (
    <View className="py-5">
      <PhraseArt phrase="“Is that the time?”" label="Often means" meaning="I need to go." />
    </View>
  );
  return (
    <>
      <SessionCard
        art={isFirst ? firstArt : <HeroPicture />}
        overline={isFirst ? 'Your first session' : 'Daily session'}
        title={formatCount(status.itemCount, 'moment')}
        buttonLabel="Start"
        onPress={launchDailySession}
      >
        <Text color="textSecondary">
          {isFirst ? 'See it, pick a reading, learn why.' : describeSession(status)}
        </Text>
      </SessionCard>
      {launchDialog}
    </>
  );
}
