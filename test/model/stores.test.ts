import assert from 'node:assert/strict';

import * as fc from 'fast-check';

import { serializeProfile } from '@/dev/memoryStorage';
import { sumValues } from '@/lib/arrays';
import { SKILLS } from '@/lib/content/constants';
import { toLocalDate } from '@/lib/dates';
import { getSkillProgress, getTotalXp } from '@/lib/practice/levels';
import { findOpenSession, getUnansweredItemIds } from '@/lib/practice/sessions';
import type { Profile } from '@/lib/storage/records';

import { createProgress, getItem, PURCHASED, repeatCredit } from '../factories';
import { createTestDevice, getProfile, launchStores } from '../testDevice';
import { commandsArbitrary, runAction } from './commands';

const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 150);

function assertOnlyEligibleItemsAreServed({ sessions, settings, entitlement }: Profile) {
  const session = findOpenSession(sessions);
  for (const item of session ? getUnansweredItemIds(session).map(getItem) : []) {
    assert(
      item.audience !== (settings.teenMode ? 'adult' : 'teen'),
      `${item.id} is for the other audience`,
    );
    assert(item.level === 1 || entitlement.fullUnlock, `${item.id} is locked`);
  }
}

/** `xpByAnswerKey` is the model: the XP of every answer given, once per session and item. */
function assertNoAnswerCountsTwice(
  { attempts, skillProgress }: Profile,
  xpByAnswerKey: Map<string, number>,
) {
  const attemptKeys = attempts.map(({ sessionId, itemId }) => `${sessionId}/${itemId}`);
  assert.equal(new Set(attemptKeys).size, attempts.length, 'A session item has two attempts');
  assert(
    getTotalXp(skillProgress) <= sumValues([...xpByAnswerKey.values()]),
    'Total XP exceeds the XP of the answers',
  );
}

/** After a kill, every key holds its value from just before or just after the last action. */
function assertOnlyLastActionIsLost(storedValues, profileBefore: Profile, profileAfter: Profile) {
  const allowedValues = [profileBefore, profileAfter].map(serializeProfile);
  for (const [key, text] of storedValues) {
    expect(allowedValues.map((values) => JSON.parse(values[key]))).toContainEqual(JSON.parse(text));
  }
}

function findLevelUpSkills(profileBefore: Profile, profileAfter: Profile) {
  const getLevel = (profile, skill) => getSkillProgress(profile.skillProgress, skill).level;
  return SKILLS.filter((skill) => getLevel(profileAfter, skill) > getLevel(profileBefore, skill));
}

async function runWithWriteLimit(device, writeCount: number, task) {
  const { setItem } = device.keyValueStorage;
  let remainingCount = writeCount;
  device.keyValueStorage.setItem = (key, value) =>
    remainingCount-- > 0 ? setItem(key, value) : Promise.reject(new Error('Injected write error'));
  await task();
  device.keyValueStorage.setItem = setItem;
}

/** Returns the number of level-ups that `commands` produced. */
async function runCommands(commands) {
  const device = createTestDevice({
    entitlement: PURCHASED,
    settings: { dailyCount: 15 },
    skillProgress: [createProgress({ recentCredits: repeatCredit(1, 19) })],
  });
  const xpByAnswerKey = new Map<string, number>();
  const levelUpKeys = new Set<string>();
  let levelUpCount = 0;
  let stores = await launchStores(device);

  for (const { action, fault } of commands) {
    // Records that a write error left outstanding were reported as unsaved, so a kill may lose them.
    if (fault?.type === 'kill') await stores.actions.flushWrites();
    const profileBefore = getProfile(stores);
    await runWithWriteLimit(device, fault?.writeCount ?? Infinity, async () => {
      await runAction(action, stores, device);
      await stores.actions.flushWrites();
    });
    const session = getProfile(stores).sessions.at(-1);
    for (const { itemId, xp } of session?.answers ?? [])
      xpByAnswerKey.set(`${session.id}/${itemId}`, xp);

    if (fault?.type === 'kill') {
      assertOnlyLastActionIsLost(device.keyValueStorage.values, profileBefore, getProfile(stores));
      stores = await launchStores(device);
    }

    if (action.type === 'reset') levelUpKeys.clear();
    for (const skill of findLevelUpSkills(profileBefore, getProfile(stores))) {
      const key = `${skill} on ${toLocalDate(device.getCurrentTime())}`;
      assert(!levelUpKeys.has(key), `Second level-up of ${key}`);
      levelUpKeys.add(key);
      levelUpCount++;
    }
    assertOnlyEligibleItemsAreServed(getProfile(stores));
    assertNoAnswerCountsTwice(getProfile(stores), xpByAnswerKey);
  }
  return levelUpCount;
}

test(
  'the store invariants hold over random actions, write errors and kills',
  async () => {
    let levelUpCount = 0;
    const property = fc.asyncProperty(commandsArbitrary, async (commands) => {
      levelUpCount += await runCommands(commands);
    });
    await fc.assert(property, { seed: 20270108, numRuns: RUN_COUNT });
    // Guards against sequences that never reach the level-up rule.
    expect(levelUpCount).toBeGreaterThan(RUN_COUNT / 4);
  },
  RUN_COUNT * 1000,
);
