import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getElement } from '../../common/lookup';
import { parseScenes } from '../sceneSchema';
import { HashFile } from './hashFile';

const SCENE_JSON = JSON.stringify([
  { name: 'nod', people: [{ id: 'Male_Adult_07' }], video: { durationSeconds: 2 } },
]);
const scene = getElement(parseScenes(SCENE_JSON), 0);
let outputDirectory: string;

function readRecordedNames(): string[] {
  return Object.keys(JSON.parse(readFileSync(path.join(outputDirectory, 'body.hashes'), 'utf8')));
}

function openHashFile(): HashFile {
  return new HashFile('body.json', outputDirectory);
}

beforeEach(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'hash-file-'));
  writeFileSync(path.join(outputDirectory, 'nod.mp4'), '');
  writeFileSync(path.join(outputDirectory, 'nod-poster.webp'), '');
});

afterEach(() => rmSync(outputDirectory, { recursive: true }));

test('an unrecorded scene is out of date', () => {
  expect(openHashFile().isUpToDate(scene)).toBe(false);
});

test('a recorded scene is up to date', () => {
  openHashFile().recordScene(scene);
  expect(openHashFile().isUpToDate(scene)).toBe(true);
});

test('an edited scene is out of date', () => {
  openHashFile().recordScene(scene);
  expect(openHashFile().isUpToDate({ ...scene, widthPixels: 320 })).toBe(false);
});

test.each(['nod.mp4', 'nod-poster.webp'])(
  'a scene is out of date when %s is missing',
  (fileName) => {
    openHashFile().recordScene(scene);
    rmSync(path.join(outputDirectory, fileName));
    expect(openHashFile().isUpToDate(scene)).toBe(false);
  },
);

test('recording a scene keeps the hashes of other scenes', () => {
  openHashFile().recordScene(scene);
  openHashFile().recordScene({ ...scene, name: 'shrug' });
  expect(openHashFile().isUpToDate(scene)).toBe(true);
});

describe('removeStaleHashes', () => {
  beforeEach(() => openHashFile().recordScene(scene));

  test('keeps the hash of a scene that is still in the scene file', () => {
    openHashFile().removeStaleHashes([{ scene, sceneFilePath: 'body.json' }]);
    expect(readRecordedNames()).toEqual(['nod']);
  });

  test('removes the hash of a deleted scene', () => {
    openHashFile().recordScene({ ...scene, name: 'shrug' });
    openHashFile().removeStaleHashes([{ scene, sceneFilePath: 'body.json' }]);
    expect(readRecordedNames()).toEqual(['nod']);
  });

  test('removes the hash of a scene that moved to another scene file', () => {
    openHashFile().removeStaleHashes([{ scene, sceneFilePath: 'group.json' }]);
    expect(readRecordedNames()).toEqual([]);
  });
});
