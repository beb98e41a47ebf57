// Parses and validates the command line.
import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { isRasterizer, RASTERIZER_NAMES, type Rasterizer } from './rasterizers';
import { MEDIA_DIRECTORY } from '../../common/directories';

const USAGE = `Usage: npm run media:render -- --source-directory DIR [options] [scene files...]
  --output-directory DIR   default: assets/media
  --rasterizer NAME        ${RASTERIZER_NAMES.join(' or ')}; default: swiftshader
  --contact-sheet FILE.png write labelled sheets of the scenes
  --force                  render unchanged scenes too
  --draft                  small images and few frames; requires --output-directory`;

export interface Options {
  sourceDirectory: string;
  outputDirectory: string;
  sceneFilePaths: string[];
  rasterizer: Rasterizer;
  contactSheetPath: string | undefined;
  isForced: boolean;
  isDraft: boolean;
}

export function parseOptions(args: string[]): Options {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      'source-directory': { type: 'string' },
      'output-directory': { type: 'string' },
      rasterizer: { type: 'string', default: 'swiftshader' },
      'contact-sheet': { type: 'string' },
      force: { type: 'boolean', default: false },
      draft: { type: 'boolean', default: false },
    },
  });
  const {
    'source-directory': sourceDirectory,
    'output-directory': outputDirectory,
    rasterizer,
  } = values;
  if (!sourceDirectory) throw new Error(USAGE);
  if (!existsSync(path.join(sourceDirectory, 'people'))) {
    throw new Error(`--source-directory "${sourceDirectory}" has no "people" subdirectory`);
  }
  if (!isRasterizer(rasterizer)) {
    throw new Error(`--rasterizer "${rasterizer}" is not one of ${RASTERIZER_NAMES.join(', ')}`);
  }
  if (values.draft && !outputDirectory) throw new Error('--draft requires --output-directory');
  return {
    sourceDirectory,
    outputDirectory: outputDirectory ?? MEDIA_DIRECTORY,
    sceneFilePaths: positionals,
    rasterizer,
    contactSheetPath: values['contact-sheet'],
    isForced: values.force,
    isDraft: values.draft,
  };
}
