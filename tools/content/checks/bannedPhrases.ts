import type { ContentBank, GlossaryEntry, Path, Story } from '@/lib/content/schema';

import { getAllItems, type Item } from '../items';
import { getDescriptions, getScenes } from '../text';
import { getItemScope, type Scope, type Violation } from '../violation';

/** Phrases that tell the learner to mask, or talk down. */
const APP_VOICE_PATTERN = /\b(make eye contact|obviously|normal people)\b/gi;
/** Words that state a meaning where narration may only say what is seen or heard. */
const NARRATION_PATTERN = /\b(sarcastically|annoyed)\b/gi;
/** Quoted speech is a character's voice, so it is exempt. */
const QUOTATION_PATTERN = /"[^"]*"|“[^”]*”/g;

function getNarrationTexts(item: Item): string[] {
  if (item.kind === 'eyesFaces') return getDescriptions(item);
  const sceneTexts = getScenes(item).flatMap((scene) => [
    scene.context,
    ...scene.lines.map((line) => line.deliveryNote ?? ''),
  ]);
  return item.kind === 'outLoud' ? sceneTexts : [...sceneTexts, ...getDescriptions(item)];
}

function getItemTexts(item: Item): string[] {
  const title = item.kind === 'eyesFaces' ? '' : item.title;
  const optionTexts = item.options.flatMap((option) => [option.text, option.note]);
  return [title, item.prompt, item.explanation, ...optionTexts, ...getNarrationTexts(item)];
}

function getGlossaryTexts(entry: GlossaryEntry): string[] {
  return [
    entry.term,
    entry.summary,
    ...entry.meanings,
    ...entry.misreadings,
    entry.regionalNote ?? '',
  ];
}

function getPathTexts(path: Path): string[] {
  const stepTexts = path.steps.flatMap((step) =>
    step.type === 'lesson'
      ? [step.title, step.example.meaning, step.body, step.keyPoint]
      : [step.title],
  );
  return [path.title, path.summary, ...stepTexts];
}

function getStoryTexts(story: Story): string[] {
  const stepTexts = story.steps.flatMap((step) => [step.title, step.text, step.description]);
  return [story.title, story.summary, ...stepTexts];
}

function findPhrases(
  scope: Scope,
  id: string,
  texts: readonly string[],
  pattern: RegExp,
): Violation[] {
  return texts
    .flatMap((text) => text.replace(QUOTATION_PATTERN, '').match(pattern) ?? [])
    .map((phrase) => ({ scope, ids: [id], message: `banned phrase "${phrase}"` }));
}

export function checkBannedPhrases(bank: ContentBank): Violation[] {
  return [
    ...getAllItems(bank).flatMap((item) => [
      ...findPhrases(getItemScope(item), item.id, getItemTexts(item), APP_VOICE_PATTERN),
      ...findPhrases(getItemScope(item), item.id, getNarrationTexts(item), NARRATION_PATTERN),
    ]),
    ...bank.glossaryEntries.flatMap((entry) =>
      findPhrases(entry.skill, entry.id, getGlossaryTexts(entry), APP_VOICE_PATTERN),
    ),
    ...bank.paths.flatMap((path) =>
      findPhrases('paths', path.id, getPathTexts(path), APP_VOICE_PATTERN),
    ),
    ...bank.stories.flatMap((story) =>
      findPhrases('stories', story.id, getStoryTexts(story), APP_VOICE_PATTERN),
    ),
  ];
}
