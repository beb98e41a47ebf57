import plotDeviceDescriptions from '@/content/plot-devices.json';
import { groupByKey } from '@/lib/arrays';
import { isForAudience } from '@/lib/content/audience';
import { LEARNER_AUDIENCES, LEVELS } from '@/lib/content/constants';
import type { ContentBank, ScoredItem } from '@/lib/content/schema';

import { checkEachItem, type Violation } from '../violation';

const MAX_ITEM_COUNT_PER_DEVICE = 8;

export function checkPlotDeviceReferences(bank: ContentBank): Violation[] {
  return checkEachItem(bank.scoredItems, (item) =>
    item.plotDeviceIds
      .filter((deviceId) => !(deviceId in plotDeviceDescriptions))
      .map((deviceId) => `plot device ${deviceId} is not in plot-devices.json`),
  );
}

/** Reports each key that more than `maxCount` items have, for one learner at one level. */
function checkKeyCounts(
  bank: ContentBank,
  getKeys: (item: ScoredItem) => string[],
  maxCount: number,
): Violation[] {
  return LEARNER_AUDIENCES.flatMap((audience) =>
    LEVELS.flatMap((level) => {
      const entries = bank.scoredItems
        .filter((item) => item.level === level && isForAudience(item, audience))
        .flatMap((item) => getKeys(item).map((key) => ({ key, itemId: item.id })));
      return [...groupByKey(entries, ({ key }) => key)]
        .filter(([, group]) => group.length > maxCount)
        .map(([key, group]): Violation => ({
          scope: 'bank',
          ids: group.map(({ itemId }) => itemId),
          message: `level ${level}, ${audience}: ${group.length} items use ${key}, expected at most ${maxCount}`,
        }));
    }),
  );
}

export function checkPlotDeviceCounts(bank: ContentBank): Violation[] {
  return checkKeyCounts(bank, (item) => item.plotDeviceIds, MAX_ITEM_COUNT_PER_DEVICE);
}

function getDevicePairs({ plotDeviceIds }: ScoredItem): string[] {
  return plotDeviceIds.flatMap((firstId) =>
    plotDeviceIds
      .filter((secondId) => firstId < secondId)
      .map((secondId) => `${firstId} with ${secondId}`),
  );
}

/** Two items that share two plot devices tell the same story. */
export function checkRepeatedPlots(bank: ContentBank): Violation[] {
  return checkKeyCounts(bank, getDevicePairs, 1);
}
