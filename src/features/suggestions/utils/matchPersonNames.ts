import { isSubset } from 'es-toolkit/array/isSubset';

import { createTermSet, listTerms } from './textLines';

const HONORIFICS = createTermSet(`
  aunt auntie aunty uncle cousin gran granny grandma grandad granddad grandpa nan nana nanny
  mama papa tia tio abuela abuelo mr mrs ms miss dr
`);
const NAME_SEPARATOR_PATTERN = /[,&+;]|\s(?:and|y|et|und)\s/i;
/** Kisses, hugs and a child's age, which follow a signature. */
const IGNORED_TERM_PATTERN = /^([xo]*x[xo]*|aged?|\d+)$/;

interface IndexedPerson {
  name: string;
  terms: string[];
}

export function indexPeople(personNames: string[]): IndexedPerson[] {
  return personNames.map((name) => ({ name, terms: listTerms(name) }));
}

function removeHonorifics(terms: string[]): string[] {
  return terms.filter((term) => !HONORIFICS.has(term));
}

/** "Rose" and "Aunt Rose" can mean Rose Hill; "Hill" and "Rose Jones" cannot. */
function canReferTo(writtenTerms: string[], { terms }: IndexedPerson): boolean {
  if (HONORIFICS.has(terms[0])) return isSubset(terms, writtenTerms);
  return writtenTerms.includes(terms[0]) && isSubset(terms, removeHonorifics(writtenTerms));
}

/** The people in a list such as "Mum, Dad & Clara xx". A name that fits several is left out. */
export function matchPersonNames(nameList: string, people: IndexedPerson[]): string[] {
  const listedTerms = listTerms(nameList).filter((term) => !IGNORED_TERM_PATTERN.test(term));
  const getKey = (terms: string[]): string => terms.filter((term) => term !== 'and').join(' ');
  // An archive can hold a couple, such as "Mum & Dad", as one person.
  const couple = people.find(
    ({ terms }) =>
      terms.length > 1 && terms[0] === listedTerms[0] && getKey(terms) === getKey(listedTerms),
  );
  if (couple) return [couple.name];

  return nameList.split(NAME_SEPARATOR_PATTERN).flatMap((writtenName) => {
    const writtenTerms = listTerms(writtenName).filter((term) => listedTerms.includes(term));
    if (writtenTerms.length === 0) return [];
    const matches = people.filter((person) => canReferTo(writtenTerms, person));
    return matches.length === 1 ? [matches[0].name] : [];
  });
}
