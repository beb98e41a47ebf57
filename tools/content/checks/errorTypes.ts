import type { ContentBank } from '@/lib/content/schema';

import { checkEachItem, type Violation } from '../violation';

export function checkErrorTypes(bank: ContentBank): Violation[] {
  return checkEachItem([...bank.scoredItems, ...bank.eyesFacesItems], (item) => {
    const usesErrorTypes =
      (item.kind === 'choice' || item.kind === 'whatChanged') && item.skill !== 'outLoudPractice';
    return item.options.flatMap((option) => {
      const isRequired = usesErrorTypes && option.credit < 1;
      if (isRequired && !option.errorType) return [`option ${option.id} requires an errorType`];
      if (!isRequired && option.errorType) return [`option ${option.id} must have no errorType`];
      return [];
    });
  });
}
