import { groupByKey } from '../arrays';
import { isForAudience } from '../content/audience';
import { bundledCatalog } from '../content/bundledCatalog';
import { LEARNER_AUDIENCES } from '../content/constants';
import { getBestOption } from '../content/options';
import { createSeededRandom } from '../random';
import { buildEyesFacesRun } from './eyesFaces';

describe.each(LEARNER_AUDIENCES)('a run for audience %s', (audience) => {
  const pool = bundledCatalog.eyesFacesItems.filter((item) => isForAudience(item, audience));
  const runs = Array.from({ length: 50 }, (_, seed) =>
    buildEyesFacesRun(pool, createSeededRandom(seed)),
  );

  test('has 20 distinct items', () => {
    for (const items of runs) expect(new Set(items.map(({ id }) => id)).size).toBe(20);
  });

  test('has feeling counts that differ by at most 1', () => {
    for (const items of runs) {
      const counts = [...groupByKey(items, (item) => getBestOption(item).id).values()].map(
        ({ length }) => length,
      );
      expect(Math.max(...counts) - Math.min(...counts)).toBeLessThanOrEqual(1);
    }
  });

  test('draws from the whole pool over many runs', () => {
    expect(new Set(runs.flat().map(({ id }) => id)).size).toBe(pool.length);
  });
});
