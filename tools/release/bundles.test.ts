import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkBundle, readBundles, type Bundle } from './bundles';

const BUNDLE: Bundle = { platform: 'ios', byteCount: 8_000_000, sourcePaths: ['index.ts'] };

describe('checkBundle', () => {
  test('accepts a bundle of exactly 8 MB', () => {
    expect(checkBundle(BUNDLE)).toEqual([]);
  });

  test('rejects a bundle over 8 MB', () => {
    expect(checkBundle({ ...BUNDLE, byteCount: 8_000_001 })).toEqual([
      'The ios bundle has 8000001 bytes; the limit is 8000000',
    ]);
  });

  test.each(['dev/fakeBilling.ts', 'test/setup.ts', 'tools/release/check.ts'])(
    'rejects %s',
    (sourcePath) => {
      expect(checkBundle({ ...BUNDLE, sourcePaths: ['index.ts', sourcePath] })).toEqual([
        `The ios bundle contains ${sourcePath}`,
      ]);
    },
  );

  test.each(['node_modules/example/dev/index.js', 'device/index.ts'])(
    'accepts %s',
    (sourcePath) => {
      expect(checkBundle({ ...BUNDLE, sourcePaths: ['index.ts', sourcePath] })).toEqual([]);
    },
  );

  test('rejects source paths that are not relative to the project', () => {
    expect(checkBundle({ ...BUNDLE, sourcePaths: ['project/index.ts'] })).toEqual([
      'The ios source map does not list index.ts',
    ]);
  });
});

describe('readBundles', () => {
  let exportDirectory: string;

  function writeJson(fileName: string, value: unknown): void {
    writeFileSync(path.join(exportDirectory, fileName), JSON.stringify(value));
  }

  beforeEach(() => {
    exportDirectory = mkdtempSync(path.join(tmpdir(), 'undertone-export-'));
    writeJson('metadata.json', {
      fileMetadata: { ios: { bundle: 'ios.hbc' }, android: { bundle: 'android.hbc' } },
    });
    writeFileSync(path.join(exportDirectory, 'ios.hbc'), Buffer.alloc(10));
    writeFileSync(path.join(exportDirectory, 'android.hbc'), Buffer.alloc(20));
    writeJson('ios.hbc.map', { sources: ['/index.ts'] });
    writeJson('android.hbc.map', { sources: ['/dev/fakeBilling.ts'] });
  });

  afterEach(() => {
    rmSync(exportDirectory, { recursive: true });
  });

  test('reads the size and the sources of each platform', () => {
    expect(readBundles(exportDirectory)).toEqual([
      { platform: 'ios', byteCount: 10, sourcePaths: ['index.ts'] },
      { platform: 'android', byteCount: 20, sourcePaths: ['dev/fakeBilling.ts'] },
    ]);
  });

  test.each(['metadata.json', 'android.hbc.map'])('throws when %s is missing', (fileName) => {
    rmSync(path.join(exportDirectory, fileName));
    expect(() => readBundles(exportDirectory)).toThrow(`${fileName} does not exist`);
  });
});
