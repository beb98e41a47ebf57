import type { ContentBank } from '@/lib/content/schema';

import { countDistinctValues, getIds } from '../collections';
import { getAllItems } from '../items';
import { checkEachItem, type Violation } from '../violation';

export function checkOptions(bank: ContentBank): Violation[] {
  return checkEachItem(getAllItems(bank), ({ kind, options }) => {
    const messages: string[] = [];
    if (countDistinctValues(getIds(options)) < options.length)
      messages.push('option ids must be unique');

    const bestCount = options.filter((option) => option.credit === 1).length;
    if (kind !== 'outLoud' && bestCount !== 1) {
      messages.push(`${bestCount} options have credit 1, expected exactly 1`);
    }
    const isBinaryKind = kind === 'pair' || kind === 'whatChanged';
    if (isBinaryKind && options.some((option) => option.credit === 0.5)) {
      messages.push(`credit 0.5 is not allowed for kind ${kind}`);
    }
    if (kind === 'pair' && options.map((option) => option.text).join() !== 'A,B') {
      messages.push('pair options must be A then B');
    }
    return messages;
  });
}
