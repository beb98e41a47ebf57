import path from 'node:path';

import { getPosterPath } from '@/lib/content/mediaPaths';

import type { Scene } from '../sceneSchema';

export function getMediaPath(scene: Scene, outputDirectory: string): string {
  return path.join(outputDirectory, `${scene.name}.${scene.video ? 'mp4' : 'webp'}`);
}

export function getOutputPaths(scene: Scene, outputDirectory: string): string[] {
  const mediaPath = getMediaPath(scene, outputDirectory);
  return scene.video ? [mediaPath, getPosterPath(mediaPath)] : [mediaPath];
}
