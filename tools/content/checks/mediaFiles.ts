import { getPosterPath, isVideoPath } from '@/lib/content/mediaPaths';
import type { ContentBank } from '@/lib/content/schema';

import type { FileSizes } from '../files';
import { getMediaAssets } from '../items';
import { getItemScope, type Scope, type Violation } from '../violation';

/** Holds pictures that screens import directly, so no content refers to them. */
const ART_DIRECTORY = 'art/';

interface MediaReference {
  scope: Scope;
  id: string;
  filePath: string;
}

function getAssetFiles(asset: string): string[] {
  return isVideoPath(asset) ? [asset, getPosterPath(asset)] : [asset];
}

function getMediaReferences(bank: ContentBank): MediaReference[] {
  const itemReferences = [...bank.scoredItems, ...bank.eyesFacesItems].flatMap((item) =>
    getMediaAssets(item)
      .flatMap(getAssetFiles)
      .map((filePath) => ({ scope: getItemScope(item), id: item.id, filePath })),
  );
  const storyReferences = bank.stories.flatMap((story) =>
    story.steps.map((step): MediaReference => ({
      scope: 'stories',
      id: story.id,
      filePath: step.image,
    })),
  );
  return [...itemReferences, ...storyReferences];
}

export function checkMediaFiles(bank: ContentBank, mediaSizes: FileSizes): Violation[] {
  const references = getMediaReferences(bank);
  const referencedPaths = new Set(references.map((reference) => reference.filePath));
  const missingFiles = references
    .filter(({ filePath }) => !mediaSizes.has(filePath))
    .map(({ scope, id, filePath }) => ({
      scope,
      ids: [id],
      message: `media file ${filePath} is missing`,
    }));
  const unreferencedFiles = [...mediaSizes.keys()]
    .filter((filePath) => !referencedPaths.has(filePath) && !filePath.startsWith(ART_DIRECTORY))
    .map((filePath): Violation => ({
      scope: 'bank',
      ids: [filePath],
      message: 'media file is unreferenced',
    }));
  return [...missingFiles, ...unreferencedFiles];
}
