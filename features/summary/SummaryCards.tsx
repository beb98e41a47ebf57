import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { EmblemArt } from '@/components/graphics/EmblemArt';
import { HeroCard } from '@/components/layout/HeroCard';
import { TintedAnimation } from '@/components/motion/TintedAnimation';
import { LEVEL_DETAILS, SKILL_DETAILS } from '@/components/skillDetails';
import { ProgressBar } from '@/components/status/ProgressBar';
import { Heading } from '@/components/text/Heading';
import { Text } from '@/components/text/Text';
import { MAX_LEVEL } from '@/lib/practice/levels';
import type { LevelUp } from '@/lib/storage/records';

export function CompletionCard(): ReactNode {
  return (
    <HeroCard
      art={
        <EmblemArt icon={Check} hue="primary">
          <TintedAnimation name="sessionComplete" hue="primaryText" />
        </EmblemArt>
      }
    >
      <Heading className="text-center">That’s the session done</Heading>
      <Text color="textSecondary" className="text-center">
        What you saw will come back later as a review.
      </Text>
    </HeroCard>
  );
}

export function LevelUpCard({ skill, level }: LevelUp): ReactNode {
  const { name, icon } = SKILL_DETAILS[skill];
  return (
    <HeroCard
      hue={skill}
      art={
        <EmblemArt icon={icon} hue={skill} isDelayed>
          <TintedAnimation name="levelUp" hue={skill} />
        </EmblemArt>
      }
    >
      <Text variant="overline" color={skill} className="text-center">
        Level up · {name}
      </Text>
      <Heading variant="title" className="text-center">
        Level {level}: {LEVEL_DETAILS[level].name}
      </Heading>
      <Text color="textSecondary" className="text-center">
        Next: {LEVEL_DETAILS[level].caption.toLowerCase()}.
      </Text>
      <ProgressBar
        value={level - 1}
        maxValue={MAX_LEVEL}
        hue={skill}
        className="my-2 w-56 self-center"
      />
    </HeroCard>
  );
}
