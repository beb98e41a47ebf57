import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { EmblemArt } from '@/components/graphics/EmblemArt';
import { PhraseArt } from '@/components/graphics/PhraseArt';
import { WaveBands } from '@/components/graphics/WaveBands';
import { Columns } from '@/components/layout/Columns';
import { HeroCard } from '@/components/layout/HeroCard';
import { LabelledProgressBar } from '@/components/status/ProgressBar';
import { Heading } from '@/components/text/Heading';
import { Text } from '@/components/text/Text';
import { useSessionLauncher } from '@/features/session/useSessionLauncher';
import { formatCount } from '@/lib/format';
import type { DailyStatus } from '@/lib/practice/dailyStatus';
import { getUnansweredItemIds } from '@/lib/practice/sessions';
import type { Session } from '@/lib/storage/records';

import { HeroPicture } from './HeroPicture';

const MINUTES_PER_ITEM = 0.5;

interface SessionCardProps {
  art: ReactNode;
  overline: string;
  title: string;
  buttonLabel: string;
  onPress: () => void;
  children: ReactNode;
}

function SessionCard({
  art,
  overline,
  title,
  buttonLabel,
  onPress,
  children,
}: SessionCardProps): ReactNode {
  return (
    <HeroCard art={art}>
      <Text variant="overline" color="primaryText">
        {overline}
      </Text>
      <Heading variant="display">{title}</Heading>
      <View className="pb-2">{children}</View>
      <Button variant="inverse" icon={Play} isIconFilled label={buttonLabel} onPress={onPress} />
    </HeroCard>
  );
}

function PausedCard({ session }: { session: Session }): ReactNode {
  const itemCount = session.itemIds.length;
  const remainingCount = getUnansweredItemIds(session).length;
  const answeredCount = itemCount - remainingCount;
  return (
    <SessionCard
      art={<HeroPicture />}
      overline="Paused session"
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

function CaughtUpCard(): ReactNode {
  return (
    <HeroCard
      art={
        <EmblemArt icon={Check} hue="primary">
          <WaveBands
            hue="primaryText"
            shape="ribbon"
            className="absolute inset-x-0 bottom-3 h-16"
          />
        </EmblemArt>
      }
    >
      <Text variant="overline" color="primaryText" className="text-center">
        Today’s session is done
      </Text>
      <Heading variant="title" className="pb-3 pt-1 text-center">
        All caught up —{'\n'}try a skill or a path
      </Heading>
      <Columns>
        <Button variant="inverse" label="Skills" onPress={() => router.navigate('/skills')} />
        <Button
          variant="secondary"
          label="Paths"
          onPress={() => router.navigate('/library?section=paths')}
        />
      </Columns>
    </HeroCard>
  );
}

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
  if (status.type === 'paused') return <PausedCard session={status.session} />;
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
        onPress={() => launchSession({ type: 'daily' })}
      >
        <Text color="textSecondary">
          {isFirst ? 'See it, pick a reading, learn why.' : describeSession(status)}
        </Text>
      </SessionCard>
      {launchDialog}
    </>
  );
}
