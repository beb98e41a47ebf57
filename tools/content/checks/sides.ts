import { isVideoPath } from '@/lib/content/mediaPaths';
import type { ContentBank, ScoredItem } from '@/lib/content/schema';

import { getMediaAssets, isTextItem } from '../items';
import { checkEachItem, type Violation } from '../violation';

const SIDE_FIELDS = ['sceneB', 'mediaAsset', 'description', 'mediaAssetB', 'descriptionB'] as const;
type SideField = (typeof SIDE_FIELDS)[number];

function getRequiredFields(item: ScoredItem): SideField[] {
  const hasTwoSides = item.kind !== 'choice';
  if (isTextItem(item)) return hasTwoSides ? ['sceneB'] : [];
  return hasTwoSides
    ? ['mediaAsset', 'description', 'mediaAssetB', 'descriptionB']
    : ['mediaAsset', 'description'];
}

/** Checks that an item has exactly the scenes, media and descriptions that its type calls for. */
export function checkSides(bank: ContentBank): Violation[] {
  return checkEachItem(bank.scoredItems, (item) => {
    const messages: string[] = [];
    const requiredFields = getRequiredFields(item);
    const itemType = `kind ${item.kind} with mediaType ${item.mediaType}`;
    for (const field of SIDE_FIELDS) {
      const isRequired = requiredFields.includes(field);
      if (isRequired && !item[field]) messages.push(`${field} is required for ${itemType}`);
      if (!isRequired && item[field]) messages.push(`${field} is not allowed for ${itemType}`);
    }
    for (const asset of getMediaAssets(item)) {
      if (isVideoPath(asset) !== (item.mediaType === 'video')) {
        messages.push(`${asset} does not match mediaType ${item.mediaType}`);
      }
    }
    if (item.skill === 'bodyCues' && isTextItem(item)) {
      messages.push('a bodyCues item requires media');
    }
    return messages;
  });
}
