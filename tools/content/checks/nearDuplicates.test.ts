import {
  createBank,
  createItem,
  createItemBank,
  createList,
  createScene,
  createText,
} from '../fixtures';
import { checkNearDuplicates } from './nearDuplicates';

const ORIGINAL = createItem({ id: 'original', variantGroupId: 'group' });
const COPY = createItem({
  id: 'copy',
  scene: createScene(ORIGINAL.scene.context.replace('word10', 'Ana').replace('word20', 'Ben')),
});

test('rejects a copy with names replaced', () => {
  expect(checkNearDuplicates(createItemBank(ORIGINAL, COPY))).toMatchObject([
    { ids: ['original', 'copy'] },
  ]);
});

test('accepts similar scenes within a variant group', () => {
  expect(
    checkNearDuplicates(createItemBank(ORIGINAL, { ...COPY, variantGroupId: 'group' })),
  ).toEqual([]);
});

test('accepts 1,600 scenes that share only an opening phrase', () => {
  const scoredItems = createList(1600, (index) =>
    createItem({
      id: `item-${index}`,
      scene: createScene(`You are at ${createText(50, `item${index}word`)}`),
    }),
  );
  expect(checkNearDuplicates(createBank({ scoredItems }))).toEqual([]);
});
