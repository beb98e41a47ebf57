import type { ScoredItem } from '@/lib/content/schema';

/** Returns what the screens call an option of `item`. */
export function getOptionNoun(item: ScoredItem): 'reading' | 'reply' {
  return item.skill === 'outLoudPractice' ? 'reply' : 'reading';
}
