import { splitWords } from './text';

test.each([`"It's 'fine' now"`, '“It’s ‘fine’ now”'])(
  'splitWords drops the quotes of %s',
  (text) => {
    expect(splitWords(text)).toEqual(['its', 'fine', 'now']);
  },
);
