import type { Scene, SceneLine } from '@/lib/content/schema';

/** Returns the line as a screen reader should speak it. */
export function getLineText({ speaker, deliveryNote, text }: SceneLine): string {
  return deliveryNote ? `${speaker}, ${deliveryNote}: ${text}` : `${speaker}: ${text}`;
}

export function getSceneText(scene: Scene): string {
  return [scene.context, ...scene.lines.map(getLineText)].join('\n');
}
