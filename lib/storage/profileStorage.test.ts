import { createMemoryStorage } from '@/dev/memoryStorage';
import { createProgress } from '@/test/factories';

import { createProfileStorage } from './profileStorage';
import { createDefaultProfile } from './records';

const createEnvelope = (data, formatVersion = 1) => JSON.stringify({ formatVersion, data });

async function openStorage(values = {}, overrides = {}) {
  const keyValueStorage = { ...createMemoryStorage(values), ...overrides };
  const status = {};
  const storage = createProfileStorage(keyValueStorage, (changes) =>
    Object.assign(status, changes),
  );
  const profile = await storage.loadProfile();
  await storage.flushWrites();
  return { keyValueStorage, storage, status, profile };
}

test('missing keys give the defaults', async () => {
  expect((await openStorage()).profile).toEqual(createDefaultProfile());
});

describe.each([
  '{"formatVersion":1,"da',
  '',
  'null',
  '[]',
  createEnvelope('text'),
  createEnvelope(null),
])('the corrupt value %p', (text) => {
  const values = { 'undertone/attempts': text, 'undertone/settings': text };

  test('gives the defaults', async () => {
    expect((await openStorage(values)).profile).toEqual(createDefaultProfile());
  });

  test('is copied to a backup key', async () => {
    const { keyValueStorage } = await openStorage(values);
    expect(keyValueStorage.values.get('undertone/backup/attempts')).toBe(text);
  });

  test('is reported on the first launch only', async () => {
    const firstLaunch = await openStorage(values);
    const secondLaunch = await openStorage(Object.fromEntries(firstLaunch.keyValueStorage.values));
    expect([firstLaunch.status, secondLaunch.status]).toMatchObject([
      { hasRepairedRecords: true },
      { hasRepairedRecords: false },
    ]);
  });
});

test('one invalid record does not discard the others', async () => {
  const { profile } = await openStorage({
    'undertone/skillProgress': createEnvelope([{ skill: 'subtext', level: 9 }, createProgress()]),
  });
  expect(profile.skillProgress).toEqual([createProgress()]);
});

test('one invalid setting does not discard the others', async () => {
  const { profile } = await openStorage({
    'undertone/settings': createEnvelope({ dailyCount: 99, teenMode: true }),
  });
  expect(profile.settings).toMatchObject({ dailyCount: 8, teenMode: true });
});

describe.each([
  ['a newer format version', { 'undertone/attempts': createEnvelope([], 2) }, {}],
  [
    'a read that throws',
    { 'undertone/attempts': createEnvelope([]) },
    { getItem: () => Promise.reject(new Error('read error')) },
  ],
  [
    'a backup that fails',
    { 'undertone/attempts': '{' },
    { setItem: () => Promise.reject(new Error('disk full')) },
  ],
])('%s', (_, values, overrides) => {
  test('is reported as read-only', async () => {
    expect((await openStorage(values, overrides)).status).toMatchObject({ isReadOnly: true });
  });

  test('prevents every write', async () => {
    const { storage, keyValueStorage } = await openStorage(values, overrides);
    const setItem = jest.spyOn(keyValueStorage, 'setItem');
    storage.saveRecords(createDefaultProfile());
    await storage.flushWrites();
    expect(setItem).not.toHaveBeenCalled();
  });
});

describe('a write that throws', () => {
  async function failOneSave() {
    const storageFixture = await openStorage();
    const setItem = jest
      .spyOn(storageFixture.keyValueStorage, 'setItem')
      .mockRejectedValue(new Error('disk full'));
    storageFixture.storage.saveRecords({ excludedItemIds: ['tone-0001'] });
    await storageFixture.storage.flushWrites();
    setItem.mockRestore();
    return storageFixture;
  }

  test('is reported', async () => {
    expect((await failOneSave()).status).toMatchObject({ hasWriteError: true });
  });

  test('is completed by the next write of another record', async () => {
    const { storage, keyValueStorage } = await failOneSave();
    await storage.runTransaction(() => storage.saveRecords({ rehearsals: [] }));
    expect(keyValueStorage.values.get('undertone/excludedItemIds')).toBe(
      createEnvelope(['tone-0001']),
    );
  });
});

test('writes only the changed keys, sessions first', async () => {
  const { storage, keyValueStorage } = await openStorage();
  storage.saveRecords({ skillProgress: [], attempts: [], sessions: [] });
  await storage.flushWrites();
  expect([...keyValueStorage.values.keys()]).toEqual([
    'undertone/sessions',
    'undertone/attempts',
    'undertone/skillProgress',
  ]);
});

test('starts a transaction after the previous one is written', async () => {
  const { storage, keyValueStorage } = await openStorage();
  let storedKeyCount = 0;
  void storage.runTransaction(() => storage.saveRecords({ sessions: [], attempts: [] }));
  await storage.runTransaction(() => (storedKeyCount = keyValueStorage.values.size));
  expect(storedKeyCount).toBe(2);
});
