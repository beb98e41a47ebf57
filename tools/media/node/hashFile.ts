// Records which version of each scene was last rendered. Each scene file has its own hash file,
// so processes that render different scene files can run concurrently.
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { MEDIA_DIRECTORY } from '../../common/directories';
import type { Scene } from '../sceneSchema';
import { getOutputPaths } from './outputPaths';
import type { SceneEntry } from './sceneFiles';
import { computeSceneHash } from './sceneHash';

const hashesSchema = z.record(z.string(), z.string());

function getHashFilePath(sceneFilePath: string, outputDirectory: string): string {
  const { dir: sceneDirectory, name } = path.parse(sceneFilePath);
  // The committed hashes describe the default output directory; any other directory has its own.
  const isDefaultOutput = path.resolve(outputDirectory) === MEDIA_DIRECTORY;
  return path.join(isDefaultOutput ? sceneDirectory : outputDirectory, `${name}.hashes`);
}

export class HashFile {
  private readonly filePath: string;

  constructor(
    sceneFilePath: string,
    private readonly outputDirectory: string,
  ) {
    this.filePath = getHashFilePath(sceneFilePath, outputDirectory);
  }

  isUpToDate(scene: Scene): boolean {
    return (
      this.readHashes()[scene.name] === computeSceneHash(scene) &&
      getOutputPaths(scene, this.outputDirectory).every((outputPath) => existsSync(outputPath))
    );
  }

  recordScene(scene: Scene): void {
    this.writeHashes({ ...this.readHashes(), [scene.name]: computeSceneHash(scene) });
  }

  /** Removes the hash of every scene that `entries` does not assign to this hash file. */
  removeStaleHashes(entries: readonly SceneEntry[]): void {
    const sceneNames = entries
      .filter(
        (entry) => getHashFilePath(entry.sceneFilePath, this.outputDirectory) === this.filePath,
      )
      .map((entry) => entry.scene.name);
    const recordedHashes = Object.entries(this.readHashes());
    const currentHashes = recordedHashes.filter(([name]) => sceneNames.includes(name));
    if (currentHashes.length < recordedHashes.length) {
      this.writeHashes(Object.fromEntries(currentHashes));
    }
  }

  private writeHashes(hashes: Record<string, string>): void {
    const sortedNames = Object.keys(hashes).sort();
    mkdirSync(path.dirname(this.filePath), { recursive: true });
    writeFileSync(this.filePath, `${JSON.stringify(hashes, sortedNames, 2)}\n`);
  }

  private readHashes(): Record<string, string> {
    if (!existsSync(this.filePath)) return {};
    return hashesSchema.parse(JSON.parse(readFileSync(this.filePath, 'utf8')));
  }
}
