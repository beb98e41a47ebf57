import type { ContentBank } from '@/lib/content/schema';

import { isTextItem } from '../items';
import { getEvidenceTexts } from '../text';
import { checkEachItem, type Violation } from '../violation';

export function checkCastNames(bank: ContentBank): Violation[] {
  return checkEachItem(bank.scoredItems, (item) => {
    if (isTextItem(item)) return item.castNames ? ['castNames is not allowed without media'] : [];
    if (!item.castNames) return ['castNames is required with media'];
    const text = getEvidenceTexts(item).join(' ');
    return item.castNames
      .filter((name) => !text.includes(name))
      .map((name) => `cast name ${name} is not in the scene or a description`);
  });
}
