import { createItem, createItemBank, createList, joinMessages } from '../fixtures';
import {
  checkPlotDeviceCounts,
  checkPlotDeviceReferences,
  checkRepeatedPlots,
} from './plotDevices';

test('rejects an unknown plot device', () => {
  const bank = createItemBank(createItem({ plotDeviceIds: ['late-arrival', 'unknown'] }));
  expect(joinMessages(checkPlotDeviceReferences(bank))).toBe(
    'plot device unknown is not in plot-devices.json',
  );
});

test.each([
  { itemCount: 8, expectedViolationCount: 0 },
  { itemCount: 9, expectedViolationCount: 1 },
])(
  '$itemCount items with one plot device give $expectedViolationCount violations',
  ({ itemCount, expectedViolationCount }) => {
    const items = createList(itemCount, () => createItem({ audience: 'teen' }));
    expect(checkPlotDeviceCounts(createItemBank(...items))).toHaveLength(expectedViolationCount);
  },
);

describe('two items that share two plot devices', () => {
  const first = createItem({
    id: 'first',
    audience: 'adult',
    plotDeviceIds: ['result-arrives', 'says-fine'],
  });
  const second = createItem({ id: 'second', plotDeviceIds: ['says-fine', 'result-arrives'] });

  test('are rejected for overlapping audiences at one level', () => {
    expect(checkRepeatedPlots(createItemBank(first, second))).toMatchObject([
      { ids: ['first', 'second'] },
    ]);
  });

  test('are accepted at different levels', () => {
    expect(checkRepeatedPlots(createItemBank(first, { ...second, level: 4 }))).toEqual([]);
  });

  test('are accepted for different audiences', () => {
    expect(checkRepeatedPlots(createItemBank(first, { ...second, audience: 'teen' }))).toEqual([]);
  });
});
