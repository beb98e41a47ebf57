import { createItemBank, createPhotoItem, createScene } from '../fixtures';
import { checkEvidence } from './evidence';

function checkSubstring(substring: string): ReturnType<typeof checkEvidence> {
  const scene = {
    ...createScene('At the door.'),
    lines: [{ speaker: 'Ana', deliveryNote: 'quietly', text: 'Come in.' }],
  };
  return checkEvidence(
    createItemBank(
      createPhotoItem({ scene, description: 'Brows up.', evidenceSubstrings: [substring] }),
    ),
  );
}

test.each(['the door', 'quietly', 'Come in', 'Brows up'])(
  'accepts "%s", which is within one field',
  (substring) => {
    expect(checkSubstring(substring)).toEqual([]);
  },
);

test('rejects a substring that spans two fields', () => {
  expect(checkSubstring('quietly Come in')).toHaveLength(1);
});
