// Minimal valid records for tests. A test overrides only the fields that it is about.
import type {
  ContentBank,
  EyesFacesItem,
  GlossaryEntry,
  Option,
  OutLoudItem,
  Path,
  Scene,
  ScoredItem,
  Story,
} from '@/lib/content/schema';

import type { Scope, Violation } from './violation';

export function createList<T>(length: number, createValue: (index: number) => T): T[] {
  return Array.from({ length }, (_, index) => createValue(index));
}

export function createText(wordCount: number, prefix = 'word'): string {
  return createList(wordCount, (index) => `${prefix}${index}`).join(' ');
}

export function createScene(context: string = createText(30)): Scene {
  return { format: 'spoken', context, lines: [] };
}

export function createOptions(bestId = 'a', ids: readonly string[] = ['a', 'b', 'c']): Option[] {
  return ids.map((id) => {
    const option = { id, text: `Reading ${id}`, note: `Note ${id}` };
    return id === bestId
      ? { ...option, credit: 1 }
      : { ...option, credit: 0, errorType: 'falsePositive' };
  });
}

const BASE_ITEM = {
  level: 1,
  audience: 'both',
  prompt: 'What does she mean?',
  explanation: 'She names another day.',
  cueId: 'sample-cue',
  isNullSignal: false,
} as const;

export function createItem(overrides: Partial<ScoredItem> = {}): ScoredItem {
  return {
    ...BASE_ITEM,
    id: 'item-1',
    skill: 'tone',
    kind: 'choice',
    mediaType: 'none',
    title: 'Dinner plans',
    scene: createScene(),
    options: createOptions(),
    evidenceSubstrings: ['word1'],
    plotDeviceIds: ['late-arrival'],
    motifs: [],
    tags: [],
    ...overrides,
  };
}

export function createPair(bestSide: 'A' | 'B', overrides: Partial<ScoredItem> = {}): ScoredItem {
  const options = ['A', 'B'].map((side): Option => ({
    id: side.toLowerCase(),
    text: side,
    credit: side === bestSide ? 1 : 0,
    note: 'Note',
  }));
  return createItem({ kind: 'pair', sceneB: createScene(), options, ...overrides });
}

export function createPhotoItem(overrides: Partial<ScoredItem> = {}): ScoredItem {
  return createItem({
    skill: 'bodyCues',
    mediaType: 'photo',
    mediaAsset: 'body/still.webp',
    description: 'Her brows are raised.',
    ...overrides,
  });
}

export function createVariantGroup(variantGroupId = 'group'): [ScoredItem, ScoredItem, ScoredItem] {
  return [
    createItem({
      id: `${variantGroupId}-1`,
      variantGroupId,
      level: 1,
      options: createOptions('a'),
    }),
    createItem({
      id: `${variantGroupId}-2`,
      variantGroupId,
      level: 3,
      options: createOptions('b'),
    }),
    createItem({
      id: `${variantGroupId}-3`,
      variantGroupId,
      level: 5,
      options: createOptions('c'),
    }),
  ];
}

export function createEyesFacesItem(overrides: Partial<EyesFacesItem> = {}): EyesFacesItem {
  return {
    ...BASE_ITEM,
    id: 'eyes-1',
    skill: 'bodyCues',
    kind: 'eyesFaces',
    mediaType: 'photo',
    personName: 'Ana',
    mediaAsset: 'faces/eyes.webp',
    mediaAssetB: 'faces/face.webp',
    description: 'Her lower lids are raised.',
    descriptionB: 'Her mouth corners are raised.',
    options: createOptions('happy', ['happy', 'sad', 'angry', 'afraid']),
    tags: [],
    ...overrides,
  };
}

export function createOutLoudItem(overrides: Partial<OutLoudItem> = {}): OutLoudItem {
  return {
    ...BASE_ITEM,
    id: 'out-loud-1',
    skill: 'outLoudPractice',
    kind: 'outLoud',
    mediaType: 'none',
    title: 'An invitation',
    purpose: 'sayNo',
    scene: createScene(),
    options: [
      { id: 'direct', text: 'No, thanks.', credit: 1, note: 'Note' },
      { id: 'soft', text: 'Not this time.', credit: 1, note: 'Note' },
    ],
    tags: [],
    ...overrides,
  };
}

export function createGlossaryEntry(overrides: Partial<GlossaryEntry> = {}): GlossaryEntry {
  return {
    id: 'sample-cue',
    term: 'Term',
    skill: 'tone',
    summary: 'Summary',
    examplePhrases: ['Phrase'],
    meanings: ['Meaning'],
    misreadings: ['Misreading'],
    searchTerms: [],
    ...overrides,
  };
}

export function createPath(overrides: Partial<Path> = {}): Path {
  return {
    id: 'path-1',
    title: 'Title',
    summary: 'Summary',
    audience: 'adult',
    skill: 'tone',
    icon: 'quote',
    steps: [{ id: 'step-1', type: 'practice', title: 'Title', itemIds: ['item-1'] }],
    ...overrides,
  };
}

export function createStory(overrides: Partial<Story> = {}): Story {
  const id = overrides.id ?? 'story-1';
  const steps = createList(7, (index) => ({
    title: 'Title',
    text: 'Text',
    image: `stories/${id}-${index}.webp`,
    description: 'Description',
  }));
  return {
    id,
    title: 'Title',
    summary: 'Summary',
    audience: 'both',
    coverStepIndex: 0,
    steps,
    ...overrides,
  };
}

export function createBank(overrides: Partial<ContentBank> = {}): ContentBank {
  return {
    scoredItems: [],
    eyesFacesItems: [],
    outLoudItems: [],
    glossaryEntries: [],
    paths: [],
    stories: [],
    ...overrides,
  };
}

export function createItemBank(...scoredItems: ScoredItem[]): ContentBank {
  return createBank({ scoredItems });
}

/** Joins the messages of `violations`, limited to `scope` when it is given. */
export function joinMessages(violations: readonly Violation[], scope?: Scope): string {
  return violations
    .filter((violation) => scope === undefined || violation.scope === scope)
    .map((violation) => violation.message)
    .join('\n');
}
