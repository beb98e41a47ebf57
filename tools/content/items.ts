import { SKILLS, type Skill } from '@/lib/content/constants';
import type {
  ContentBank,
  EyesFacesItem,
  Option,
  OutLoudItem,
  ScoredItem,
} from '@/lib/content/schema';

export type Item = ScoredItem | EyesFacesItem | OutLoudItem;

export const TEXT_SKILLS: readonly Skill[] = SKILLS.filter((skill) => skill !== 'bodyCues');
/** Skills whose options interpret a scene. The options of `outLoudPractice` are replies. */
export const INTERPRETATION_SKILLS: readonly Skill[] = SKILLS.filter(
  (skill) => skill !== 'outLoudPractice',
);

export function getAllItems(bank: ContentBank): Item[] {
  return [...bank.scoredItems, ...bank.eyesFacesItems, ...bank.outLoudItems];
}

export function getSkillItems(bank: ContentBank, skill: Skill): ScoredItem[] {
  return bank.scoredItems.filter((item) => item.skill === skill);
}

export function isTextItem(item: Item): boolean {
  return item.mediaType === 'none';
}

export function getMediaAssets(item: ScoredItem | EyesFacesItem): string[] {
  return [item.mediaAsset, item.mediaAssetB].filter((asset) => asset !== undefined);
}

/** Unlike `getBestOption`, accepts invalid items with zero or several options of credit 1. */
export function getFullCreditOptions(items: readonly Item[]): Option[] {
  return items.flatMap<Option>((item) => item.options).filter((option) => option.credit === 1);
}
