import type { ContentBank } from '@/lib/content/schema';

import { getEvidenceTexts } from '../text';
import { checkEachItem, type Violation } from '../violation';

export function checkEvidence(bank: ContentBank): Violation[] {
  return checkEachItem(bank.scoredItems, (item) => {
    const texts = getEvidenceTexts(item);
    return item.evidenceSubstrings
      .filter((substring) => !texts.some((text) => text.includes(substring)))
      .map(
        (substring) => `evidence "${substring}" is not within a single scene field or description`,
      );
  });
}
