import { groupByKey } from '../arrays';
import type { Level, Skill } from './constants';
import type { ContentBank, GlossaryEntry, OutLoudItem, Path, ScoredItem, Story } from './schema';

/** A content bank with lookups by id. Ids come from storage and links, so any lookup can miss. */
export interface Catalog extends ContentBank {
  findScoredItem: (itemId: string) => ScoredItem | undefined;
  findOutLoudItem: (itemId: string) => OutLoudItem | undefined;
  findGlossaryEntry: (cueId: string) => GlossaryEntry | undefined;
  findPath: (pathId: string) => Path | undefined;
  findStory: (storyId: string) => Story | undefined;
  getItemsForCue: (cueId: string) => readonly ScoredItem[];
  getItemsForLevel: (skill: Skill, level: Level) => readonly ScoredItem[];
}

export function createLookup<T extends { id: string }>(
  values: readonly T[],
): (id: string) => T | undefined {
  const valuesById = new Map(values.map((value) => [value.id, value]));
  return (id) => valuesById.get(id);
}

export function createCatalog(bank: ContentBank): Catalog {
  const itemsByCueId = groupByKey(bank.scoredItems, (item) => item.cueId);
  const itemsByLevel = groupByKey(bank.scoredItems, (item) => `${item.skill}/${item.level}`);
  return {
    ...bank,
    findScoredItem: createLookup(bank.scoredItems),
    findOutLoudItem: createLookup(bank.outLoudItems),
    findGlossaryEntry: createLookup(bank.glossaryEntries),
    findPath: createLookup(bank.paths),
    findStory: createLookup(bank.stories),
    getItemsForCue: (cueId) => itemsByCueId.get(cueId) ?? [],
    getItemsForLevel: (skill, level) => itemsByLevel.get(`${skill}/${level}`) ?? [],
  };
}
