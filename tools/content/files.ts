import fs from 'node:fs';
import path from 'node:path';

/** Sizes in bytes, by POSIX path relative to a directory. */
export type FileSizes = ReadonlyMap<string, number>;
/** File contents, by POSIX path relative to a directory. */
export type FileTexts = ReadonlyMap<string, string>;

function listFiles(directory: string): string[] {
  if (!fs.existsSync(directory)) return [];
  return fs
    .readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && !entry.name.startsWith('.'))
    .map((entry) => path.relative(directory, path.join(entry.parentPath, entry.name)))
    .map((filePath) => filePath.replaceAll(path.sep, '/'))
    .sort();
}

export function readFileSizes(directory: string): FileSizes {
  return new Map(
    listFiles(directory).map((filePath) => [
      filePath,
      fs.statSync(path.join(directory, filePath)).size,
    ]),
  );
}

export function readFileTexts(directory: string, extension: string): FileTexts {
  return new Map(
    listFiles(directory)
      .filter((filePath) => filePath.endsWith(extension))
      .map((filePath) => [filePath, fs.readFileSync(path.join(directory, filePath), 'utf8')]),
  );
}
