import { createItem, createItemBank } from '../fixtures';
import { checkUniqueTitles } from './uniqueTitles';

function checkTitles(
  firstTitle: string,
  secondTitle: string,
): ReturnType<typeof checkUniqueTitles> {
  return checkUniqueTitles(
    createItemBank(
      createItem({ id: 'a', title: firstTitle }),
      createItem({ id: 'b', title: secondTitle }),
    ),
  );
}

test('accepts distinct titles', () => {
  expect(checkTitles('Dinner plans', 'Lunch plans')).toEqual([]);
});

test('rejects a repeated title', () => {
  expect(checkTitles('Dinner plans', 'Dinner plans')).toMatchObject([{ ids: ['a', 'b'] }]);
});

test.each(['ana’s plans', "Ana's plans"])('treats "%s" as a repeat of "Ana’s plans"', (title) => {
  expect(checkTitles('Ana’s plans', title)).toHaveLength(1);
});

test('reports a repeated title under each skill that uses it', () => {
  const bank = createItemBank(createItem(), createItem({ id: 'item-2', skill: 'conflict' }));
  expect(checkUniqueTitles(bank)).toMatchObject([{ scope: 'tone' }, { scope: 'conflict' }]);
});
