import { getQueryTerms, tokenizeText } from './tokenizeText';

/** True when every term of `filterText` starts a word of `name`, as in Search. */
export function matchesNameFilter(name: string, filterText: string): boolean {
  const tokens = tokenizeText(name);
  return getQueryTerms(filterText).every((queryTerm) =>
    tokens.some(({ term }) => term.startsWith(queryTerm)),
  );
}
