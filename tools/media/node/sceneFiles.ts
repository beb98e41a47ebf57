// Finds and reads scene files.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getErrorMessage } from '../../common/errors';
import { parseScenes, type Scene } from '../sceneSchema';

const SCENE_DIRECTORY = path.resolve(__dirname, '../scenes');

export interface SceneEntry {
  scene: Scene;
  sceneFilePath: string;
}

export function findSceneFiles(): string[] {
  if (!existsSync(SCENE_DIRECTORY)) return [];
  return readdirSync(SCENE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => relativePath.endsWith('.json'))
    .sort()
    .map((relativePath) => path.join(SCENE_DIRECTORY, relativePath));
}

function readSceneFile(sceneFilePath: string): Scene[] {
  try {
    return parseScenes(readFileSync(sceneFilePath, 'utf8'));
  } catch (error) {
    throw new Error(`${sceneFilePath}: ${getErrorMessage(error)}`);
  }
}

/** Throws if two scenes have the same name, because they would share an output file. */
export function readSceneFiles(sceneFilePaths: string[]): SceneEntry[] {
  const entryByName = new Map<string, SceneEntry>();
  for (const sceneFilePath of sceneFilePaths) {
    for (const scene of readSceneFile(sceneFilePath)) {
      const duplicate = entryByName.get(scene.name);
      if (duplicate) {
        throw new Error(
          `Scene name "${scene.name}" occurs in ${duplicate.sceneFilePath} and ${sceneFilePath}`,
        );
      }
      entryByName.set(scene.name, { scene, sceneFilePath });
    }
  }
  return [...entryByName.values()];
}
