import { screen } from '@testing-library/react-native';

import { SKILLS } from '@/lib/content/constants';

import {
  createProgress,
  createSchedule,
  findThreeCreditItems,
  PURCHASED,
  repeatCredit,
  TODAY,
} from '../factories';
import { findRedColors, getReadableText } from '../hostTree';
import {
  answerItem,
  finishSession,
  navigateTo,
  pressControl,
  renderApp,
  renderSession,
} from '../renderApp';
import { getProfile, getSessionItems } from '../testDevice';

const [item] = findThreeCreditItems(1);

describe('check 1: first session', () => {
  test('has 8 level-1 items and never opens Unlock', async () => {
    const app = await renderApp({ profile: null });
    await pressControl('Save and continue');
    await pressControl('Start');

    expect(getSessionItems(app).map(({ level }) => level)).toEqual(Array(8).fill(1));
    await finishSession(app);
    expect(screen.getByText('8 moments read')).toBeOnTheScreen();
    expect(screen.queryByText('Unlock everything', { includeHiddenElements: true })).toBeNull();
  });
});

describe('check 2: Calm feedback', () => {
  test('shows the calm heading and the explanation for credit 0', async () => {
    await answerItem(await renderSession([item], { settings: { calmFeedback: true } }), 0);

    expect(screen.getByRole('heading', { name: 'Another way to read it' })).toBeOnTheScreen();
    expect(screen.getByText(item.explanation)).toBeOnTheScreen();
  });

  test('uses no red for credit 0', async () => {
    await answerItem(await renderSession([item], { settings: { calmFeedback: true } }), 0);

    expect(findRedColors()).toEqual([]);
  });

  test('uses red for credit 0 once it is off', async () => {
    await answerItem(await renderSession([item], { settings: { calmFeedback: false } }), 0);

    expect(findRedColors()).not.toEqual([]);
  });
});

describe('check 3: partial credit', () => {
  test('adds 5 XP', async () => {
    const app = await renderSession([item], {
      skillProgress: [createProgress({ skill: item.skill, xp: 40 })],
    });
    await answerItem(app, 0.5);

    expect(screen.getByText('+5 XP')).toBeOnTheScreen();
    expect(getProfile(app).skillProgress[0].xp).toBe(45);
  });

  test('keeps the review box', async () => {
    const app = await renderSession([item], {
      reviewSchedules: [createSchedule(item, { box: 3 })],
    });
    await answerItem(app, 0.5);

    expect(getProfile(app).reviewSchedules).toMatchObject([{ box: 3, lastCredit: 0.5 }]);
  });
});

describe('check 4: scoring off', () => {
  async function answerThreeItems() {
    const app = await renderSession(findThreeCreditItems(3), {
      settings: { scoringOn: false, calmFeedback: false },
      skillProgress: [createProgress({ xp: 40 })],
    });
    const screenTexts = [];
    for (const credit of [1, 0.5, 0] as const) {
      await answerItem(app, credit);
      screenTexts.push(getReadableText());
      await pressControl(/^(Next|Finish)$/);
    }
    return { profile: getProfile(app), screenText: [...screenTexts, getReadableText()].join('\n') };
  }

  test('shows no credit in the feedback, the Summary or their labels', async () => {
    const { screenText } = await answerThreeItems();

    expect(screenText).toContain('3 moments read');
    expect(screenText).not.toMatch(/\bcredit\b|\bXP\b|1\.5/i);
  });

  test('leaves XP unchanged', async () => {
    const { profile } = await answerThreeItems();

    expect(profile.skillProgress).toMatchObject([{ xp: 40 }]);
  });

  test('updates the schedules', async () => {
    const { profile } = await answerThreeItems();

    expect(profile.reviewSchedules).toMatchObject([
      { box: 1, lapses: 0 },
      { box: 0, lapses: 0 },
      { box: 0, lapses: 1 },
    ]);
  });
});

describe('check 5: one level-up a day', () => {
  test('defers a second level-up to the next local day', async () => {
    const progress = createProgress({
      level: 2,
      lastLevelUpDate: TODAY,
      recentCredits: repeatCredit(1),
    });
    const app = await renderApp({
      profile: { entitlement: PURCHASED, skillProgress: [progress], settings: { dailyCount: 5 } },
    });
    const levels = [];
    for (const time of [`${TODAY}T23:50`, '2027-01-09T00:10']) {
      app.device.setTime(time);
      await navigateTo('/skill/tone');
      await pressControl('Practise Level 2');
      await finishSession(app);
      levels.push(getProfile(app).skillProgress[0].level);
    }

    expect(levels).toEqual([2, 3]);
    expect(screen.getByText('Level 3: Use context')).toBeOnTheScreen();
  });
});

describe('check 6: null-signal mix', () => {
  test('a body-cue session of 8 items has at least 2 null signals', async () => {
    const app = await renderApp({ url: '/skill/bodyCues' });
    await pressControl('Practise Level 1');

    expect(screen.getByText('1 of 8')).toBeOnTheScreen();
    expect(
      getSessionItems(app).filter(({ isNullSignal }) => isNullSignal).length,
    ).toBeGreaterThanOrEqual(2);
  });
});

describe('check 7: Teen mode', () => {
  test('10 sessions contain no adult-only item', async () => {
    const app = await renderApp({ url: '/settings' });
    await pressControl(/^Teen mode/, 'switch');
    await pressControl('Today', 'tab');
    await pressControl('Start');
    const items = getSessionItems(app);
    for (const skill of [...SKILLS, 'tone', 'subtext']) {
      await pressControl('Pause');
      await pressControl('Finish later');
      await navigateTo(`/skill/${skill}`);
      await pressControl('Practise Level 1');
      await pressControl('Start new');
      items.push(...getSessionItems(app));
    }

    expect(getProfile(app).sessions).toHaveLength(10);
    expect(new Set(items.map(({ audience }) => audience))).toEqual(new Set(['teen', 'both']));
  });
});
