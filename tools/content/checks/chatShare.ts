import type { ContentBank, ScoredItem } from '@/lib/content/schema';

import { formatPercentage, getPercentage } from '../../common/statistics';
import { getSkillItems, isTextItem, TEXT_SKILLS } from '../items';
import type { Violation } from '../violation';

const MIN_CHAT_PERCENTAGE = 20;

export function getChatPercentage(items: readonly ScoredItem[]): number {
  return getPercentage(items.filter(isTextItem), (item) => item.scene.format === 'chat');
}

export function checkChatShare(bank: ContentBank): Violation[] {
  return TEXT_SKILLS.flatMap((skill) => {
    const percentage = getChatPercentage(getSkillItems(bank, skill));
    const message = `chat share is ${formatPercentage(percentage)}, expected at least ${MIN_CHAT_PERCENTAGE}%`;
    return percentage < MIN_CHAT_PERCENTAGE ? [{ scope: skill, ids: [], message }] : [];
  });
}
