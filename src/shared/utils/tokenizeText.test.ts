import fc from 'fast-check';

import { getQueryTerms, tokenizeText } from './tokenizeText';

const listTerms = (text) => tokenizeText(text).map(({ term }) => term);

it.each([
  ['Happy 80th,\nNan!', ['happy', '80th', 'nan']],
  ['Zoe\u0308 ÉMILE İstanbul Œuvre', ['zoe', 'emile', 'istanbul', 'oeuvre']],
  ['ΟΔΟΣ οδός', ['οδοσ', 'οδοσ']],
  ['ﬁrst ＡＢＣ１', ['first', 'abc1']],
  ['birth\u00adday', ['birthday']],
  ['love❤️you', ['love', 'you']],
  ['‘Nan’s’ we’ll', ['nans', 'well']],
  ["O'Dea l’été", ['odea', 'dea', 'lete', 'ete']],
  ['2019年生日', ['2019', '年生日', '生日', '日']],
])('tokenizes %j', (text, expectedTerms) => {
  expect(listTerms(text)).toEqual(expectedTerms);
});

it('bounds the term length of a long run without spaces', () => {
  const termLengths = listTerms('生日快乐'.repeat(1000)).map((term) => term.length);
  expect(Math.max(...termLengths)).toBe(8);
});

it('bounds the term length of a long chain of apostrophes', () => {
  const termLengths = listTerms('a’'.repeat(1000)).map((term) => term.length);
  expect(Math.max(...termLengths)).toBe(9);
});

it('returns a repeated query term once', () => {
  expect(getQueryTerms('Love love LOVE')).toEqual(['love']);
});

it('returns only letters, marks and digits in a term', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 40 }), (text) => {
      for (const term of listTerms(text)) expect(term).toMatch(/^[\p{L}\p{M}\p{N}]+$/u);
    }),
    { seed: 1, numRuns: 500 },
  );
});
