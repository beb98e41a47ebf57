import type { Scene, ScoredItem } from '@/lib/content/schema';

import { getDescriptions, getScenes } from './text';

export const SIDE_LABELS: Record<ScoredItem['kind'], readonly string[]> = {
  choice: [],
  pair: ['A', 'B'],
  whatChanged: ['Usually', 'Today'],
};

function formatScene(scene: Scene): string {
  const context = scene.format === 'chat' ? `(Chat) ${scene.context}` : scene.context;
  const lines = scene.lines.map(({ speaker, deliveryNote, text }) =>
    deliveryNote ? `> ${speaker} (${deliveryNote}): ${text}` : `> ${speaker}: ${text}`,
  );
  return [context, ...lines].join('\n');
}

/** A single text belongs to the whole item, so it gets no side label. */
function labelSides(item: ScoredItem, texts: string[]): string[] {
  if (texts.length < 2) return texts;
  return texts.map((text, index) => `**${SIDE_LABELS[item.kind][index]}:** ${text}`);
}

export function formatScenes(item: ScoredItem): string[] {
  return labelSides(item, getScenes(item).map(formatScene));
}

export function formatDescriptions(item: ScoredItem): string[] {
  return labelSides(item, getDescriptions(item));
}
