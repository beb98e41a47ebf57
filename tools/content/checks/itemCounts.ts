import { type Audience, AUDIENCES, type Level, LEVELS, type Skill } from '@/lib/content/constants';
import type { ContentBank, ScoredItem } from '@/lib/content/schema';

import { getSkillItems, isTextItem, TEXT_SKILLS } from '../items';
import { checkMinimumCount, type Violation } from '../violation';

const MIN_ITEM_COUNTS: Record<Level, Record<Audience, number>> = {
  1: { both: 24, adult: 16, teen: 16 },
  2: { both: 20, adult: 10, teen: 10 },
  3: { both: 16, adult: 8, teen: 8 },
  4: { both: 16, adult: 8, teen: 8 },
  5: { both: 16, adult: 8, teen: 8 },
  6: { both: 16, adult: 8, teen: 8 },
};
const MIN_GROUP_PICTURE_COUNT = 2;
const MIN_VIDEO_COUNT = 42;

function getMinItemCount(level: Level, audience: Audience): number {
  return MIN_ITEM_COUNTS[level][audience];
}

function checkLevelCounts(
  skill: Skill,
  label: string,
  items: readonly ScoredItem[],
  getMinCount: (level: Level, audience: Audience) => number,
): Violation[] {
  return LEVELS.flatMap((level) =>
    AUDIENCES.flatMap((audience) => {
      const itemCount = items.filter(
        (item) => item.level === level && item.audience === audience,
      ).length;
      return checkMinimumCount(
        skill,
        `level ${level} ${audience} ${label}`,
        itemCount,
        getMinCount(level, audience),
      );
    }),
  );
}

export function checkItemCounts(bank: ContentBank): Violation[] {
  const groupPictureItems = getSkillItems(bank, 'groupDynamics').filter(
    (item) => !isTextItem(item),
  );
  return [
    ...TEXT_SKILLS.flatMap((skill) =>
      checkLevelCounts(
        skill,
        'text items',
        getSkillItems(bank, skill).filter(isTextItem),
        getMinItemCount,
      ),
    ),
    ...checkLevelCounts('bodyCues', 'items', getSkillItems(bank, 'bodyCues'), getMinItemCount),
    ...checkLevelCounts(
      'groupDynamics',
      'picture items',
      groupPictureItems,
      () => MIN_GROUP_PICTURE_COUNT,
    ),
  ];
}

export function checkVideoCounts(bank: ContentBank): Violation[] {
  const videoItems = getSkillItems(bank, 'bodyCues').filter((item) => item.mediaType === 'video');
  return [
    ...checkMinimumCount('bodyCues', 'video items', videoItems.length, MIN_VIDEO_COUNT),
    ...LEVELS.flatMap((level) => {
      const itemCount = videoItems.filter((item) => item.level === level).length;
      return checkMinimumCount('bodyCues', `level ${level} video items`, itemCount, 1);
    }),
  ];
}
