import {
  createItem,
  createItemBank,
  createOptions,
  createPair,
  createScene,
  createText,
  joinMessages,
} from '../fixtures';
import { checkHeuristics } from './heuristics';

test('scores tied options at chance', () => {
  expect(checkHeuristics(createItemBank(createItem(), createPair('A')))).toEqual([]);
});

test.each([
  ['most characters', 'A much longer reading', 'Short'],
  ['fewest characters', 'Short', 'A much longer reading'],
  ['most shared words', 'word1', 'other'],
  ['fewest shared words', 'other', 'word1'],
])('rejects a bank that "%s" solves', (name, bestText, otherText) => {
  const options = createOptions().map((option) => ({
    ...option,
    text: option.credit === 1 ? bestText : otherText,
  }));
  expect(joinMessages(checkHeuristics(createItemBank(createItem({ options }))))).toContain(
    `"${name}" scores 100.0%`,
  );
});

test('rejects pairs whose longer scene is always best', () => {
  const pair = createPair('B', { sceneB: createScene(createText(50)) });
  expect(joinMessages(checkHeuristics(createItemBank(pair)))).toContain(
    '"longer scene of a pair" scores 100.0%',
  );
});
