// Writes labelled sheets of rendered scenes at phone size, with ImageMagick.
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Scene } from '../sceneSchema';
import { getMediaPath } from './outputPaths';
import { getFrameCount } from './renderScene';

const TILE_WIDTH_PIXELS = 350;
const STRIP_FRAME_COUNT = 6;
const STILL_GRID = { columnCount: 4, rowCount: 3 };
const VIDEO_GRID = { columnCount: STRIP_FRAME_COUNT, rowCount: 4 };

interface Tile {
  label: string;
  imagePath: string;
}

interface Sheet {
  tiles: Tile[];
  columnCount: number;
}

/** Extracts evenly spaced frames of a video, from its first to its last. */
function extractStrip(scene: Scene, videoPath: string, temporaryDirectory: string): Tile[] {
  const stripDirectory = mkdtempSync(path.join(temporaryDirectory, 'strip-'));
  return Array.from({ length: STRIP_FRAME_COUNT }, (_, tileIndex) => {
    const frameIndex = Math.round(
      (tileIndex * (getFrameCount(scene) - 1)) / (STRIP_FRAME_COUNT - 1),
    );
    const imagePath = path.join(stripDirectory, `${tileIndex}.bmp`);
    const selection = ['-vf', `select=eq(n\\,${frameIndex})`, '-frames:v', '1'];
    execFileSync('ffmpeg', ['-loglevel', 'error', '-i', videoPath, ...selection, imagePath]);
    return { label: `${scene.name} #${frameIndex}`, imagePath };
  });
}

function paginateTiles(tiles: Tile[], { columnCount, rowCount }: typeof STILL_GRID): Sheet[] {
  const tileCount = columnCount * rowCount;
  return Array.from({ length: Math.ceil(tiles.length / tileCount) }, (_, sheetIndex) => ({
    tiles: tiles.slice(sheetIndex * tileCount, (sheetIndex + 1) * tileCount),
    columnCount,
  }));
}

function writeSheet({ tiles, columnCount }: Sheet, sheetPath: string): void {
  const inputs = tiles.flatMap(({ label, imagePath }) => ['-label', label, imagePath]);
  const layout = `-resize ${TILE_WIDTH_PIXELS}x -tile ${columnCount}x -geometry +3+3 -depth 8`;
  execFileSync('montage', ['-pointsize', '15', ...inputs, ...layout.split(' '), sheetPath]);
}

/** Returns the paths written: `firstSheetPath`, then the same name with -2, -3 and so on. */
export function writeContactSheets(
  scenes: Scene[],
  outputDirectory: string,
  firstSheetPath: string,
): string[] {
  const { dir: sheetDirectory, name, ext: extension } = path.parse(path.resolve(firstSheetPath));
  mkdirSync(sheetDirectory, { recursive: true });
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'contact-sheet-'));
  try {
    const stillTiles = scenes
      .filter((scene) => !scene.video)
      .map((scene) => ({ label: scene.name, imagePath: getMediaPath(scene, outputDirectory) }));
    const videoTiles = scenes
      .filter((scene) => scene.video)
      .flatMap((scene) =>
        extractStrip(scene, getMediaPath(scene, outputDirectory), temporaryDirectory),
      );
    const sheets = [
      ...paginateTiles(stillTiles, STILL_GRID),
      ...paginateTiles(videoTiles, VIDEO_GRID),
    ];
    return sheets.map((sheet, index) => {
      const suffix = index === 0 ? '' : `-${index + 1}`;
      const sheetPath = path.join(sheetDirectory, name + suffix + extension);
      writeSheet(sheet, sheetPath);
      return sheetPath;
    });
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}
