import { measureVariety } from './varietyMetrics';

test('at most a tenth of the 60 new items of the first two weeks are similar to an earlier one', () => {
  expect(measureVariety(100).meanSimilarItemCount).toBeLessThanOrEqual(6);
});
