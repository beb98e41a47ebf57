import { createSampleProfile } from '@/dev/sampleProfiles';
import { bundledCatalog } from '@/lib/content/bundledCatalog';
import { NOON } from '@/test/factories';
import { createTestDevice, getProfile, launchStores, restartStores } from '@/test/testDevice';

const sampleProfile = createSampleProfile('month', bundledCatalog, new Date(NOON));
const preferences = { teenMode: true, dailyCount: 12, hasRequestedRating: true };

async function resetAndRestart() {
  const device = createTestDevice({
    ...sampleProfile,
    excludedItemIds: ['tone-0001'],
    settings: { ...sampleProfile.settings, ...preferences },
  });
  const stores = await launchStores(device);
  stores.actions.resetProgress();
  return getProfile(await restartStores(stores, device));
}

test('reset clears everything that comes from practice', async () => {
  expect(await resetAndRestart()).toMatchObject({
    sessions: [],
    attempts: [],
    reviewSchedules: [],
    skillProgress: [],
    pathProgress: [],
    eyesFacesResults: [],
    rehearsals: [],
    settings: { streakDays: 0 },
  });
});

test('reset keeps preferences, excluded items, bookmarks, the purchase and the rating flag', async () => {
  const { storyBookmarks, entitlement } = sampleProfile;
  expect(await resetAndRestart()).toMatchObject({
    settings: preferences,
    excludedItemIds: ['tone-0001'],
    storyBookmarks,
    entitlement,
  });
});
