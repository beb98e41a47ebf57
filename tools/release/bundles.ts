import { existsSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const PLATFORMS = ['ios', 'android'] as const;
const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BYTE_COUNT = 8 * BYTES_PER_MEGABYTE;
const ENTRY_SOURCE_PATH = 'index.ts';
const FORBIDDEN_DIRECTORIES = ['dev/', 'test/', 'tools/'];

const platformFilesSchema = z.object({ bundle: z.string() });
const metadataSchema = z.object({
  fileMetadata: z.object({ ios: platformFilesSchema, android: platformFilesSchema }),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

export interface Bundle {
  platform: (typeof PLATFORMS)[number];
  byteCount: number;
  /** Relative to the project directory. */
  sourcePaths: string[];
}

function readExportedJson(filePath: string): unknown {
  if (!existsSync(filePath)) throw new Error(`${filePath} does not exist. Run "npm run export".`);
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Reads the output of `expo export --source-maps` from `exportDirectory`. */
export function readBundles(exportDirectory: string): Bundle[] {
  const metadataPath = path.join(exportDirectory, 'metadata.json');
  const { fileMetadata } = metadataSchema.parse(readExportedJson(metadataPath));

  return PLATFORMS.map((platform) => {
    const bundlePath = path.join(exportDirectory, fileMetadata[platform].bundle);
    const { sources } = sourceMapSchema.parse(readExportedJson(`${bundlePath}.map`));
    return {
      platform,
      byteCount: statSync(bundlePath).size,
      // Expo writes project-relative paths with a leading slash.
      sourcePaths: sources.map((source) => source.replace(/^\//, '')),
    };
  });
}

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

export function checkBundle({ platform, byteCount, sourcePaths }: Bundle): string[] {
  const violations = sourcePaths
    .filter((sourcePath) => FORBIDDEN_DIRECTORIES.some((prefix) => sourcePath.startsWith(prefix)))
    .map((sourcePath) => `The ${platform} bundle contains ${sourcePath}`);

  // Without this check, a change in the path format would let every forbidden file pass.
  if (!sourcePaths.includes(ENTRY_SOURCE_PATH)) {
    violations.push(`The ${platform} source map does not list ${ENTRY_SOURCE_PATH}`);
  }
  if (byteCount > MAX_BYTE_COUNT) {
    violations.push(
      `The ${platform} bundle has ${byteCount} bytes; the limit is ${MAX_BYTE_COUNT}`,
    );
  }
  return violations;
}
