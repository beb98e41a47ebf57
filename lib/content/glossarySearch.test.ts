import { bundledCatalog } from './bundledCatalog';
import { createGlossarySearch } from './glossarySearch';

const searchGlossary = createGlossarySearch(bundledCatalog);
const findIds = (query, skill = null) => searchGlossary(query, skill).map(({ id }) => id);

test.each([
  "we'll see",
  'We’ll see',
  '  WE‘LL   SEE ',
  'well see',
  '“We’ll see…”',
  'wé’ll sée',
  'we’ll see 🙂',
  'we’ll se',
])('%p finds the soft no', (query) => {
  expect(findIds(query)).toContain('soft-no');
});

test('finds a cue by words that only one of its items uses', () => {
  const [entry] = bundledCatalog.glossaryEntries;
  const item = { mediaType: 'none', evidenceSubstrings: ['I’ll keep it in mind'] };
  const search = createGlossarySearch({ glossaryEntries: [entry], getItemsForCue: () => [item] });
  expect(search("I'll keep it", null)).toEqual([entry]);
});

test('a blank query returns every entry', () => {
  expect(findIds('   ')).toHaveLength(bundledCatalog.glossaryEntries.length);
});

test.each(['pause', 'sigh', 'fine'])('the suggested query %p has results', (query) => {
  expect(findIds(query)).not.toEqual([]);
});

test('a skill filter removes matches of other skills', () => {
  expect(findIds('we’ll see', 'bodyCues')).not.toContain('soft-no');
});

describe('on a small glossary', () => {
  const createSearch = (glossaryEntries) =>
    createGlossarySearch({ glossaryEntries, getItemsForCue: () => [] });
  const [baseEntry] = bundledCatalog.glossaryEntries;
  const createEntry = (term, examplePhrase) => ({
    ...baseEntry,
    term,
    examplePhrases: [examplePhrase],
    summary: '',
    meanings: [],
    searchTerms: [],
  });
  const searchEntries = createSearch([
    createEntry('Delay', 'A long pause 😅'),
    createEntry('Pause', 'Silence'),
  ]);
  const findTerms = (query) => searchEntries(query, null).map(({ term }) => term);

  test('ranks a term match above a phrase match', () => {
    expect(findTerms('pause')).toEqual(['Pause', 'Delay']);
  });

  test('ranks a whole word above a prefix', () => {
    const search = createSearch([createEntry('Keen', 'Yes'), createEntry('Short', 'K.')]);
    expect(search('k', null).map(({ term }) => term)).toEqual(['Short', 'Keen']);
  });

  test('matches only at the start of a word', () => {
    expect(findTerms('use')).toEqual([]);
  });

  test('finds an emoji on its own', () => {
    expect(findTerms('😅')).toEqual(['Delay']);
  });
});
