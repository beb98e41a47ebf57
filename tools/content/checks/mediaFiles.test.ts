import { createItemBank, createPhotoItem, joinMessages } from '../fixtures';
import { checkMediaFiles } from './mediaFiles';

const BANK = createItemBank(createPhotoItem({ mediaType: 'video', mediaAsset: 'nod.mp4' }));

function checkFiles(...filePaths: string[]): string {
  return joinMessages(checkMediaFiles(BANK, new Map(filePaths.map((filePath) => [filePath, 1]))));
}

test('accepts a video with its poster', () => {
  expect(checkFiles('nod.mp4', 'nod-poster.webp')).toBe('');
});

test('rejects a missing asset', () => {
  expect(checkFiles('nod-poster.webp')).toContain('nod.mp4 is missing');
});

test('rejects a missing poster', () => {
  expect(checkFiles('nod.mp4')).toContain('nod-poster.webp is missing');
});

test('rejects an unreferenced file', () => {
  expect(checkFiles('nod.mp4', 'nod-poster.webp', 'extra.webp')).toContain('unreferenced');
});

test('accepts an unreferenced file under art/', () => {
  expect(checkFiles('nod.mp4', 'nod-poster.webp', 'art/hero.webp')).toBe('');
});
