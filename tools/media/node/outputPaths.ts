import path from 'node:path';

import type { Scene } from '../sceneSchema';

export const DEFAULT_OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../assets/media');

export function getMediaPath(scene: Scene, outputDirectory: string): string {
  return path.join(outputDirectory, `${scene.name}.${scene.video ? 'mp4' : 'webp'}`);
}

export function getPosterPath(scene: Scene, outputDirectory: string): string {
  return path.join(outputDirectory, `${scene.name}-poster.webp`);
}

export function getOutputPaths(scene: Scene, outputDirectory: string): string[] {
  const mediaPath = getMediaPath(scene, outputDirectory);
  return scene.video ? [mediaPath, getPosterPath(scene, outputDirectory)] : [mediaPath];
}
