import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { EmblemArt } from '@/components/graphics/EmblemArt';
import { WaveBands } from '@/components/graphics/WaveBands';
import { Columns } from '@/components/layout/Columns';
import { HeroCard } from '@/components/layout/HeroCard';
import { Heading } from '@/components/text/Heading';
import { Text } from '@/components/text/Text';
import { useContentAccess } from '@/stores/hooks';

export function CaughtUpCard(): ReactNode {
  const arePathsUnlocked = useContentAccess({ kind: 'path' });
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
          icon={arePathsUnlocked ? undefined : Lock}
          onPress={() => router.navigate('/library?section=paths')}
        />
      </Columns>
    </HeroCard>
  );
}
