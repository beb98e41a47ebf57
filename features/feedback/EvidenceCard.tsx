import { clsx } from 'clsx';
import Highlighter from 'lucide-react-native/icons/highlighter';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { TextLink } from '@/components/controls/TextLink';
import { Card } from '@/components/layout/Card';
import { DecorativeImage } from '@/components/media/FillImage';
import { MediaCard } from '@/components/media/MediaCard';
import { Heading } from '@/components/text/Heading';
import { HighlightContext, HighlightedText } from '@/components/text/HighlightedText';
import { Overline } from '@/components/text/Overline';
import { Text } from '@/components/text/Text';
import type { ColorToken } from '@/components/theme/colors';
import { useLayout } from '@/components/theme/useLayout';
import { getItemSides } from '@/features/item/itemSides';
import { ItemContext, ItemStimulus } from '@/features/item/ItemStimulus';
import type { ScoredItem } from '@/lib/content/schema';

import { getEvidenceExcerpts, type EvidenceExcerpt } from './evidenceExcerpts';

function Thumbnails({ item }: { item: ScoredItem }): ReactNode {
  const sides = getItemSides(item);
  return (
    <View aria-hidden className="flex-row gap-0.5">
      {sides.map(({ label, mediaPath }) => (
        <View
          key={label}
          className="flex-1 bg-surfaceRaised"
          style={{ aspectRatio: 1.9 / sides.length }}
        >
          <DecorativeImage mediaPath={mediaPath} contentPosition={{ top: '30%' }} />
          {sides.length > 1 && (
            <View className="absolute bottom-2 left-2 rounded-sm bg-background px-2.5 py-0.5">
              <Text variant="counter">{label}</Text>
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

function Excerpt({ label, deliveryNote, text }: EvidenceExcerpt): ReactNode {
  return (
    <Text>
      {label !== '' && <Text variant="caption" font="bold" color="textMuted">{`${label}: `}</Text>}
      {deliveryNote !== '' && (
        <HighlightedText
          variant="caption"
          font="italic"
          color="textMuted"
        >{`${deliveryNote}\n`}</HighlightedText>
      )}
      <HighlightedText color="textSecondary">{text}</HighlightedText>
    </Text>
  );
}

/** A video stays playable, because its poster frame comes before the cue. */
function ExcerptCard({ item }: { item: ScoredItem }): ReactNode {
  const [{ mediaPath, description }] = getItemSides(item);
  const excerpts = (
    <View className="gap-2 px-4 py-3.5">
      {getEvidenceExcerpts(item).map((excerpt, index) => (
        <Excerpt key={index} {...excerpt} />
      ))}
    </View>
  );
  if (item.mediaType === 'video') {
    return (
      <MediaCard
        mediaPath={mediaPath}
        description={description}
        isDescriptionExpanded
        caption={excerpts}
      />
    );
  }
  return (
    <Card>
      {item.mediaType === 'photo' && <Thumbnails item={item} />}
      {excerpts}
    </Card>
  );
}

/** Shows the sentences that carry the cue, and expands to the whole moment with its question. */
export function EvidenceCard({ item, hue }: { item: ScoredItem; hue: ColorToken }): ReactNode {
  const { isLargeText, isWide } = useLayout();
  const [isExpanded, setIsExpanded] = useState(isWide && item.mediaType === 'none');
  const toggleLabel = isExpanded ? 'Show less' : 'Show all';
  return (
    <HighlightContext value={{ substrings: item.evidenceSubstrings, hue }}>
      <View className={clsx(!isLargeText && 'flex-row items-center justify-between')}>
        <Overline icon={Highlighter} color={hue} label="Where the cue is" />
        <TextLink
          label={toggleLabel}
          accessibilityLabel={`${toggleLabel} of the moment`}
          color="textSecondary"
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
      {isExpanded ? (
        <View className="gap-3">
          <ItemContext item={item} />
          <ItemStimulus item={item} isDescriptionExpanded />
          <Heading>{item.prompt}</Heading>
        </View>
      ) : (
        <ExcerptCard item={item} />
      )}
    </HighlightContext>
  );
}
