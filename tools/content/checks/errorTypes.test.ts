import {
  createBank,
  createEyesFacesItem,
  createItem,
  createItemBank,
  createOptions,
  joinMessages,
} from '../fixtures';
import { checkErrorTypes } from './errorTypes';

test('accepts error types on the options below credit 1', () => {
  expect(checkErrorTypes(createItemBank(createItem()))).toEqual([]);
});

test('rejects a missing error type', () => {
  const options = createOptions().map((option) => ({ ...option, errorType: undefined }));
  expect(joinMessages(checkErrorTypes(createItemBank(createItem({ options }))))).toContain(
    'option b requires an errorType',
  );
});

test.each([
  ['pair', createItemBank(createItem({ kind: 'pair' }))],
  ['outLoudPractice', createItemBank(createItem({ skill: 'outLoudPractice' }))],
  ['eyesFaces', createBank({ eyesFacesItems: [createEyesFacesItem()] })],
])('rejects error types in %s items', (_, bank) => {
  expect(joinMessages(checkErrorTypes(bank))).toContain('must have no errorType');
});
