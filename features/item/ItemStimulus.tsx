import type { ReactNode } from 'react';

import { Card } from '@/components/layout/Card';
import { MediaCard } from '@/components/media/MediaCard';
import { SceneContent } from '@/components/scene/SceneContent';
import type { ScoredItem } from '@/lib/content/schema';

import { getItemSides, type OptionSelection } from './itemSides';
import { PictureSides } from './PictureSides';
import { TextSides } from './TextSides';

/** The words that introduce a media item. A text item has them inside its stimulus. */
export function ItemContext({ item }: { item: ScoredItem }): ReactNode {
  return item.mediaType !== 'none' && <SceneContent scene={item.scene} hue={item.skill} />;
}

interface ItemStimulusProps {
  item: ScoredItem;
  /** Makes the two sides of a pair selectable. */
  selection?: OptionSelection;
  isDescriptionExpanded: boolean;
  autoplay?: boolean;
}

/** What the learner reads or looks at: one or two scenes, pictures or a video. */
export function ItemStimulus({
  item,
  selection,
  isDescriptionExpanded,
  autoplay,
}: ItemStimulusProps): ReactNode {
  const hasMedia = item.mediaType !== 'none';
  if (item.kind !== 'choice') {
    return hasMedia ? (
      <PictureSides
        item={item}
        selection={selection}
        isDescriptionExpanded={isDescriptionExpanded}
      />
    ) : (
      <TextSides item={item} selection={selection} />
    );
  }

  const [{ scene, mediaPath, description }] = getItemSides(item);
  return hasMedia ? (
    <MediaCard
      mediaPath={mediaPath}
      description={description}
      isDescriptionExpanded={isDescriptionExpanded}
      autoplay={autoplay}
    />
  ) : (
    <Card className="p-4">
      <SceneContent scene={scene} hue={item.skill} />
    </Card>
  );
}
