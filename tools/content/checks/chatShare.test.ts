import { createItem, createItemBank, createList, createScene } from '../fixtures';
import { checkChatShare } from './chatShare';

const CHAT_ITEM = createItem({ scene: { ...createScene(), format: 'chat' } });

test('accepts one chat in five items', () => {
  expect(checkChatShare(createItemBank(CHAT_ITEM, ...createList(4, () => createItem())))).toEqual(
    [],
  );
});

test('rejects one chat in six items', () => {
  expect(
    checkChatShare(createItemBank(CHAT_ITEM, ...createList(5, () => createItem()))),
  ).toMatchObject([{ scope: 'tone' }]);
});
