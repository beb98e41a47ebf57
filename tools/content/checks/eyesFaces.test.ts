import { createBank, createEyesFacesItem, createOptions, joinMessages } from '../fixtures';
import { FEELINGS, checkEyesFacesOptions, checkEyesFacesVariety } from './eyesFaces';

function checkOptionIds(optionIds: string[]): string {
  const item = createEyesFacesItem({ options: createOptions('happy', optionIds) });
  return joinMessages(checkEyesFacesOptions(createBank({ eyesFacesItems: [item] })));
}

function checkVariety(itemCount: number): string {
  const eyesFacesItems = FEELINGS.slice(0, itemCount).map((feeling, index) =>
    createEyesFacesItem({
      personName: `Person ${index}`,
      options: createOptions(feeling, [feeling]),
    }),
  );
  return joinMessages(checkEyesFacesVariety(createBank({ eyesFacesItems })));
}

test('accepts distinguishable feelings', () => {
  expect(checkOptionIds(['happy', 'sad', 'angry', 'afraid'])).toBe('');
});

test.each([
  ['angry', 'disgusted'],
  ['happy', 'tired'],
  ['sad', 'embarrassed'],
])('rejects the confusable feelings %s and %s', (firstId, secondId) => {
  expect(checkOptionIds([firstId, secondId])).toContain(`both ${firstId} and ${secondId}`);
});

test('rejects an option id that is not a feeling', () => {
  expect(checkOptionIds(['happy', 'sad', 'angry', 'd'])).toContain('option id d');
});

test('accepts 12 people with different feelings', () => {
  expect(checkVariety(12)).toBe('');
});

test('rejects 11 people', () => {
  expect(checkVariety(11)).toContain('people for adult: found 11');
});

test('rejects 7 feelings', () => {
  expect(checkVariety(7)).toContain('feelings for adult: found 7');
});
