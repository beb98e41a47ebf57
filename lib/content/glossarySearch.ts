import type { Catalog } from './catalog';
import type { Skill } from './constants';
import type { GlossaryEntry, ScoredItem } from './schema';

export type GlossarySearch = (query: string, skill: Skill | null) => GlossaryEntry[];

interface IndexedEntry {
  entry: GlossaryEntry;
  termText: string;
  phraseText: string;
  fullText: string;
  evidenceText: string;
}

/**
 * Removes case, accents, apostrophes and punctuation. Every word has a space on both sides, so a
 * substring test can match the start of a word or a whole word.
 */
function normalizeText(text: string): string {
  const words = text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’ʼ`´]|\ufe0f/g, '')
    .replace(/[\ud800-\udbff][\udc00-\udfff]|[\u2600-\u27bf]/g, ' $& ')
    .replace(/[\s!-/:-@“”„«»…–—¿¡]+/g, ' ')
    .trim();
  return ` ${words} `;
}

/** The corpus is large, so it gets only native string operations and not `normalizeText`. */
function getEvidenceText(items: readonly ScoredItem[]): string {
  const textItems = items.filter((item) => item.mediaType === 'none');
  const evidenceTexts = textItems.map((item) => item.evidenceSubstrings.join(' | '));
  return ` ${evidenceTexts.join(' | ')}`.toLowerCase().replaceAll('’', '');
}

function indexEntry(entry: GlossaryEntry, items: readonly ScoredItem[]): IndexedEntry {
  const termText = normalizeText(entry.term);
  const phraseText = normalizeText([...entry.examplePhrases, ...entry.searchTerms].join(' '));
  const meaningText = normalizeText([entry.skill, entry.summary, ...entry.meanings].join(' '));
  const fullText = termText + phraseText + meaningText;
  return { entry, termText, phraseText, fullText, evidenceText: getEvidenceText(items) };
}

/** Emoji are searched for on their own, and ignored when the query also has words. */
function getQueryWords(query: string): string[] {
  const tokens = normalizeText(query).match(/ \S+/g) ?? [];
  const words = tokens.filter((token) => !/[\u200d\u2600-\u27bf\ud800-\udbff]/.test(token));
  return words.length > 0 ? words : tokens;
}

/**
 * An entry matches when it contains every query word, or when a query of several words occurs in
 * the evidence of one of its items. Whole words rank above prefixes, and terms above phrases.
 */
export function createGlossarySearch(
  catalog: Pick<Catalog, 'glossaryEntries' | 'getItemsForCue'>,
): GlossarySearch {
  // Built on the first search, because the Library opens on Paths.
  let indexedEntries: IndexedEntry[] | undefined;

  return (query, skill) => {
    indexedEntries ??= catalog.glossaryEntries
      .map((entry) => indexEntry(entry, catalog.getItemsForCue(entry.id)))
      .sort((first, second) => (first.termText < second.termText ? -1 : 1));
    const queryWords = getQueryWords(query);
    const queryText = queryWords.join('');
    const wholeWordText = `${queryText} `;

    function matchesQuery({ fullText, evidenceText }: IndexedEntry): boolean {
      if (queryWords.every((word) => fullText.includes(word))) return true;
      return queryWords.length > 1 && evidenceText.includes(queryText);
    }

    function getRank({ termText, phraseText }: IndexedEntry): number {
      if (termText.includes(wholeWordText)) return 0;
      if (phraseText.includes(wholeWordText)) return 1;
      return termText.includes(queryText) ? 2 : 3;
    }

    return indexedEntries
      .filter(({ entry }) => skill === null || entry.skill === skill)
      .filter(matchesQuery)
      .map((indexedEntry) => ({ entry: indexedEntry.entry, rank: getRank(indexedEntry) }))
      .sort((first, second) => first.rank - second.rank)
      .map(({ entry }) => entry);
  };
}
