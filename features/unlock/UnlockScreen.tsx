import BookImage from 'lucide-react-native/icons/book-image';
import Layers from 'lucide-react-native/icons/layers';
import Route from 'lucide-react-native/icons/route';
import Speech from 'lucide-react-native/icons/speech';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ScreenFrame, ScrollColumn } from '@/components/layout/Screen';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListItem } from '@/components/lists/ListItem';
import { Footnote } from '@/components/text/Footnote';
import { Heading } from '@/components/text/Heading';
import { Text } from '@/components/text/Text';
import { navigateBack } from '@/features/shell/navigateBack';
import { isForAudience } from '@/lib/content/audience';
import { bundledCatalog } from '@/lib/content/bundledCatalog';
import type { Audience } from '@/lib/content/constants';
import { formatNumber } from '@/lib/format';
import { FREE_LEVEL } from '@/lib/practice/access';
import { useLearnerAudience, useProfile } from '@/stores/hooks';

import { PurchaseControls } from './PurchaseControls';
import { UnlockBanner } from './UnlockBanner';

function IncludedContent(): ReactNode {
  const audience = useLearnerAudience();
  const { scoredItems, outLoudItems, paths, stories } = bundledCatalog;
  const paidItems = scoredItems.filter((item) => item.level > FREE_LEVEL);
  const formatVisibleCount = (contents: readonly { audience: Audience }[]): string =>
    formatNumber(contents.filter((content) => isForAudience(content, audience)).length);

  return (
    <ListGroup>
      <ListItem
        icon={Layers}
        hue="subtext"
        title="Levels 2–6"
        caption={`${formatVisibleCount(paidItems)} more moments, in all seven skills`}
      />
      <ListItem
        icon={Speech}
        hue="outLoudPractice"
        title={`${formatVisibleCount(outLoudItems)} out-loud prompts`}
        caption="Rehearse, with example replies"
      />
      <ListItem
        icon={Route}
        hue="tone"
        title={`${formatVisibleCount(paths)} learning paths`}
        caption="Soft refusals, sarcasm and more"
      />
      <ListItem
        icon={BookImage}
        hue="conflict"
        title={`${formatVisibleCount(stories)} stories`}
        caption="Airports, appointments, first days"
      />
    </ListGroup>
  );
}

export function UnlockScreen(): ReactNode {
  const isPurchased = useProfile(({ entitlement }) => entitlement.fullUnlock);
  const [wasPurchasedOnOpen] = useState(isPurchased);
  const isAlreadyOwned = isPurchased && wasPurchasedOnOpen;

  useEffect(() => {
    if (isPurchased && !wasPurchasedOnOpen) navigateBack();
  }, [isPurchased, wasPurchasedOnOpen]);

  return (
    <ScreenFrame footer={<PurchaseControls isOwned={isAlreadyOwned} />}>
      <ScrollColumn banner={<UnlockBanner />}>
        <View className="gap-1 pb-1">
          <Text variant="overline" color="primaryText" className="text-center">
            {isAlreadyOwned ? 'Purchased · Thank you' : 'One purchase · No subscription'}
          </Text>
          <Heading variant="display" className="text-center">
            {isAlreadyOwned ? 'It’s all unlocked' : 'Unlock everything'}
          </Heading>
        </View>
        <IncludedContent />
        <Footnote text="Covers both adult and Teen mode. Level 1, Eyes & Faces and the glossary are always free." />
      </ScrollColumn>
    </ScreenFrame>
  );
}
