import { findThreeCreditItems, findItems } from '@/test/factories';

import { getOrderedOptions } from './optionOrder';

const [item] = findThreeCreditItems(1);
const sessionIds = Array.from({ length: 900 }, (_, index) => `session-${index}`);

test('is stable for a session and item', () => {
  const getOrders = () => sessionIds.map((sessionId) => getOrderedOptions(item, sessionId));
  expect(getOrders()).toEqual(getOrders());
});

test.each([0, 1, 2])('puts the best option at index %i in about a third of sessions', (index) => {
  const matchingIds = sessionIds.filter((id) => getOrderedOptions(item, id)[index].credit === 1);
  expect(matchingIds.length / sessionIds.length).toBeCloseTo(1 / 3, 1);
});

test('keeps a pair in the order A, B', () => {
  const [pair] = findItems({ kind: 'pair' });
  const firstTexts = sessionIds.map((id) => getOrderedOptions(pair, id)[0].text);
  expect(new Set(firstTexts)).toEqual(new Set(['A']));
});
