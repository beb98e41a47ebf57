import { getItemSides } from '@/features/item/itemSides';
import type { Scene, ScoredItem } from '@/lib/content/schema';

export interface EvidenceExcerpt {
  /** The side and speaker, where they apply. */
  label: string;
  deliveryNote: string;
  text: string;
}

const SENTENCE_PATTERN = /.+?(?:[.!?…]+[”’]?\s+|$)/g;

/** Returns the run of whole sentences that covers every match in `text`, or '' if there is none. */
function selectSentences(text: string, substrings: readonly string[]): string {
  const matches = substrings.filter((substring) => text.includes(substring));
  if (matches.length === 0) return '';
  const start = Math.min(...matches.map((match) => text.indexOf(match)));
  const end = Math.max(...matches.map((match) => text.indexOf(match) + match.length));
  return [...text.matchAll(SENTENCE_PATTERN)]
    .filter((sentence) => sentence.index < end && sentence.index + sentence[0].length > start)
    .map(([sentence]) => sentence)
    .join('')
    .trim();
}

function getSceneExcerpts(
  scene: Scene,
  sideLabel: string,
  substrings: readonly string[],
): EvidenceExcerpt[] {
  const lineExcerpts = scene.lines.map((line) => {
    const deliveryNote = selectSentences(line.deliveryNote ?? '', substrings);
    return {
      label: [sideLabel, line.speaker].filter(Boolean).join(' · '),
      deliveryNote,
      text: deliveryNote === '' ? selectSentences(line.text, substrings) : line.text,
    };
  });
  return [
    { label: sideLabel, deliveryNote: '', text: selectSentences(scene.context, substrings) },
    ...lineExcerpts,
  ];
}

/** Returns the parts of an item's scenes or descriptions that carry its cue, in reading order. */
export function getEvidenceExcerpts(item: ScoredItem): EvidenceExcerpt[] {
  const substrings = item.evidenceSubstrings;
  const sides = getItemSides(item).map((side) => ({
    ...side,
    label: item.kind === 'choice' ? '' : side.label,
  }));
  const sceneExcerpts = item.sceneB
    ? sides.flatMap(({ scene, label }) => getSceneExcerpts(scene, label, substrings))
    : getSceneExcerpts(item.scene, '', substrings);
  const descriptionExcerpts = sides.map(({ label, description }) => ({
    label,
    deliveryNote: '',
    text: selectSentences(description, substrings),
  }));
  return [...sceneExcerpts, ...descriptionExcerpts].filter((excerpt) => excerpt.text !== '');
}
