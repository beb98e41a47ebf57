import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { isVideoPath } from '@/lib/content/mediaPaths';

import type { ImagePanel } from './types';
import { MEDIA_DIRECTORY } from '../../common/directories';

const GRID_COLUMN_COUNT = 4;
const GRID_ROW_COUNT = 4;
const FRAME_WIDTH_PIXELS = 360;

function writeFrameGrid(videoPath: string, outputPath: string): void {
  const probeArguments = ['-v', 'error', '-show_entries', 'format=duration', '-of', 'csv=p=0'];
  const durationSeconds = Number(
    execFileSync('ffprobe', [...probeArguments, videoPath], { encoding: 'utf8' }),
  );
  const frameRate = (GRID_COLUMN_COUNT * GRID_ROW_COUNT) / durationSeconds;
  const filter = `fps=${frameRate},scale=${FRAME_WIDTH_PIXELS}:-2,tile=${GRID_COLUMN_COUNT}x${GRID_ROW_COUNT}:padding=4`;
  execFileSync('ffmpeg', [
    '-v',
    'error',
    '-i',
    videoPath,
    '-vf',
    filter,
    '-frames:v',
    '1',
    outputPath,
  ]);
}

/** Joins `panels` into one labelled PNG. Requires ImageMagick, and FFmpeg for videos. */
export function writeImage(panels: readonly ImagePanel[], outputPath: string): void {
  const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'content-review-'));
  try {
    const inputArguments = panels.flatMap(({ asset, label = '' }, index) => {
      const assetPath = path.join(MEDIA_DIRECTORY, asset);
      if (!isVideoPath(asset)) return ['-label', label, assetPath];
      const gridPath = path.join(temporaryDirectory, `grid-${index}.png`);
      writeFrameGrid(assetPath, gridPath);
      return ['-label', label, gridPath];
    });
    // Frame grids are wide, so they are stacked. Stills go side by side.
    const tileLayout = panels.some((panel) => isVideoPath(panel.asset)) ? '1x' : 'x1';
    const outputArguments = ['-tile', tileLayout, '-geometry', '+8+8', '-depth', '8', '-strip'];
    execFileSync('montage', [
      '-pointsize',
      '32',
      ...inputArguments,
      ...outputArguments,
      outputPath,
    ]);
  } finally {
    fs.rmSync(temporaryDirectory, { recursive: true });
  }
}
