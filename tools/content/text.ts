import type { Scene, ScoredItem } from '@/lib/content/schema';

type SceneFields = Pick<ScoredItem, 'scene' | 'sceneB' | 'description' | 'descriptionB'>;

/** Splits on whitespace, then removes case, punctuation and emoji. */
export function splitWords(text: string): string[] {
  return text
    .toLowerCase()
    .replace(/[^\p{L}\p{N}\s]/gu, '')
    .split(/\s+/)
    .filter((word) => word !== '');
}

export function getScenes(item: SceneFields): Scene[] {
  return item.sceneB ? [item.scene, item.sceneB] : [item.scene];
}

export function getDescriptions(item: Pick<ScoredItem, 'description' | 'descriptionB'>): string[] {
  return [item.description, item.descriptionB].filter((text) => text !== undefined);
}

/** Returns the context, delivery notes and line texts. Speaker names are excluded. */
export function getSceneTexts(scene: Scene): string[] {
  const lineTexts = scene.lines.flatMap((line) => [line.deliveryNote, line.text]);
  return [scene.context, ...lineTexts].filter((text) => text !== undefined);
}

/** Returns every field that can carry a cue: the texts of both scenes and both descriptions. */
export function getEvidenceTexts(item: SceneFields): string[] {
  return [...getScenes(item).flatMap(getSceneTexts), ...getDescriptions(item)];
}

export function countSceneWords(scene: Scene): number {
  return getSceneTexts(scene).flatMap(splitWords).length;
}
