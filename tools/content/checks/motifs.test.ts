import { createItem, createItemBank, joinMessages } from '../fixtures';
import { checkMotifs } from './motifs';

test('rejects a motif that only one item has', () => {
  const bank = createItemBank(
    createItem({ motifs: ['storm'] }),
    createItem({ motifs: ['storm', 'soup'] }),
  );
  expect(joinMessages(checkMotifs(bank))).toBe('no other item has motif soup');
});
