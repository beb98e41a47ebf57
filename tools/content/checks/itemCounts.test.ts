import { AUDIENCES, LEVELS, SKILLS } from '@/lib/content/constants';

import {
  createBank,
  createItem,
  createItemBank,
  createList,
  createPhotoItem,
  joinMessages,
} from '../fixtures';
import { checkItemCounts, checkVideoCounts } from './itemCounts';

test('accepts a bank with enough items for every skill, level and audience', () => {
  const scoredItems = LEVELS.flatMap((level) =>
    AUDIENCES.flatMap((audience) => [
      ...SKILLS.flatMap((skill) => createList(24, () => createItem({ skill, level, audience }))),
      ...createList(2, () => createPhotoItem({ skill: 'groupDynamics', level, audience })),
    ]),
  );
  expect(checkItemCounts(createBank({ scoredItems }))).toEqual([]);
});

test('rejects a level with too few items', () => {
  const bank = createItemBank(...createList(23, () => createItem()));
  expect(joinMessages(checkItemCounts(bank), 'tone')).toContain(
    'level 1 both text items: found 23, expected at least 24',
  );
});

test('counts groupDynamics pictures apart from its text items', () => {
  const messages = joinMessages(
    checkItemCounts(createItemBank(createPhotoItem({ skill: 'groupDynamics' }))),
    'groupDynamics',
  );
  expect(messages).toContain('level 1 both text items: found 0');
  expect(messages).toContain('level 1 both picture items: found 1');
});

const VIDEO_ITEMS = LEVELS.flatMap((level) =>
  createList(7, () => createPhotoItem({ mediaType: 'video', level })),
);

test('accepts 42 videos over all levels', () => {
  expect(checkVideoCounts(createItemBank(...VIDEO_ITEMS))).toEqual([]);
});

test('rejects 41 videos', () => {
  expect(joinMessages(checkVideoCounts(createItemBank(...VIDEO_ITEMS.slice(1))))).toContain(
    'found 41',
  );
});

test('rejects a level without videos', () => {
  const items = createList(42, () => createPhotoItem({ mediaType: 'video', level: 1 }));
  expect(joinMessages(checkVideoCounts(createItemBank(...items)))).toContain('level 2 video items');
});
