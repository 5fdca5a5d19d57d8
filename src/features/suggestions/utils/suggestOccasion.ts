import type { ImageText } from '../types';
import { listTerms } from './textLines';

interface OccasionRule {
  /** The occasion's name, as terms. */
  name: string;
  /** Counts on any side. */
  greeting: RegExp;
  /** Counts only on the front, since a message mentions other occasions in passing. */
  keyword: RegExp;
}

// In order of precedence: "Thank you for the wedding gift", "On your wedding anniversary".
const BUILT_IN_RULES: OccasionRule[] = [
  {
    name: 'sympathy',
    greeting:
      /\b((deepest|heartfelt|sincere|with) sympath(y|ies)|condolences|sorry for your loss)\b/,
    keyword: /\b(sympathy|in loving memory)\b/,
  },
  {
    name: 'thank you',
    greeting: /\bjust (a note )?to say thank(s| you)\b/,
    keyword: /^(\w+ ){0,2}thank(s| you)\b(?! for (shopping|travell?ing|flying|visiting|choosing))/,
  },
  {
    name: 'anniversary',
    greeting: /\b(happy|on your) (\w+ ){0,2}anniversary\b/,
    keyword: /\b(anniversary(?! (tour|concert|edition))|(silver|ruby|golden|diamond) wedding)\b/,
  },
  {
    name: 'birthday',
    greeting: /\b((happy|on your) (\w+ )?birthday|many happy returns|feliz cumpleanos)\b/,
    keyword: /\b(birthday|bday|\d{1,3} today|youre \d{1,2}$)\b/,
  },
  {
    name: 'wedding',
    greeting: /\b(on your (wedding|marriage)|to the happy couple)\b/,
    keyword: /\b(wedding|just married|newlyweds|bride (and )?groom)\b/,
  },
  {
    name: 'graduation',
    greeting: /\b(happy|on your) graduation\b/,
    keyword: /\b(graduation|graduated?|grad)\b/,
  },
  {
    name: 'holiday',
    greeting:
      /\b((merry|happy) (christmas|xmas|holidays|new year|easter|hanukkah|diwali|thanksgiving)|seasons greetings|eid mubarak|feliz navidad)\b/,
    keyword:
      /\b(christmas|xmas|easter|hanukkah|passover|diwali|thanksgiving|halloween|(mothers|fathers|valentines) day)\b(?! (island|road))/,
  },
  {
    name: 'travel',
    greeting: /\b(boarding (pass|card)|wish you were here)\b/,
    keyword: /^greetings from\b|\b(ferry|ferries|airlines|airways|railways?|day return)\b/,
  },
  {
    name: 'school',
    greeting: /\b(school report|report card)\b/,
    keyword: /\b(first day (of|at) school|star of the week)\b/,
  },
  {
    name: 'event',
    greeting: /\b(admit (one|two)|general admission)\b/,
    keyword: /\b(concert|matinee|doors open)\b/,
  },
];
const BUILT_IN_NAMES = new Set([...BUILT_IN_RULES.map(({ name }) => name), 'other']);

/** A front with more words is a letter or a page of print, whose keywords are incidental. */
const MAX_FRONT_TERM_COUNT = 30;

/** `name` holds only letters, digits and spaces, so it needs no escaping. */
function createCustomRule(name: string): OccasionRule {
  return {
    name,
    greeting: new RegExp(`\\b(happy|merry|on your) ${name}( |$)`),
    keyword: new RegExp(`(^| )${name}( |$)`),
  };
}

/** One of `occasionNames`, or null. The user's own "Christmas" precedes the built-in Holiday. */
export function suggestOccasion(imageTexts: ImageText[], occasionNames: string[]): string | null {
  const spellings = new Map(occasionNames.map((name) => [listTerms(name).join(' '), name]));
  const rules = [...spellings.keys()]
    .filter((name) => name !== '' && !BUILT_IN_NAMES.has(name))
    .map(createCustomRule)
    .concat(BUILT_IN_RULES.filter(({ name }) => spellings.has(name)));

  const frontTerms = listTerms(imageTexts.find(({ role }) => role === 'front')?.text ?? '');
  const frontText = frontTerms.length <= MAX_FRONT_TERM_COUNT ? frontTerms.join(' ') : '';
  const wholeText = imageTexts.flatMap(({ text }) => listTerms(text)).join(' ');
  const rule =
    rules.find(({ greeting, keyword }) => greeting.test(frontText) || keyword.test(frontText)) ??
    rules.find(({ greeting }) => greeting.test(wholeText));
  return (rule && spellings.get(rule.name)) ?? null;
}
