import { capitalize, range, uniq } from 'es-toolkit';

import { createRandom, type Random } from './random';
import { SAMPLES } from './sampleMemories';
import type { SampleMemory } from './types';

/** Every second generated memory has this tag. */
export const COMMON_TAG = 'handwritten';

const SEED = 20_240_614;
const ARCHIVE_AGE_MS = 2 * 365 * 24 * 60 * 60 * 1000;
const MEMORIES_PER_PERSON = 25;

const COMMON_WORDS = 'the and you to love with for a happy of your all dear we birthday in from so';
const SYLLABLES = 'ba cor del en fi gar hol in jo kel lu mar nor o pen qui ros sel tor vi';
const GIVEN_NAMES = `Clara Margaret Arthur José Zoë Tom Renée Mateo Edith Inés Rose Łucja Søren Amara
  Ben Chidi Dilys Émile Farah Gwen Hiro Kit Niamh Omar Priya Quentin Uma Vera Will`;
const FAMILY_NAMES = `Moreno Hartwell O’Dea Nowak Lindqvist Okafor Patel Tanaka Brennan Dubois Haddad
  Kowalski MacLeod Nguyen Rossi Schäfer Whitlock`;

function splitWords(text: string): string[] {
  return text.match(/[\p{L}’]+/gu) ?? [];
}

/** Most frequent first: common words, the words of the samples, then 8,000 invented ones. */
function createVocabulary(): string[] {
  const sampleTexts = SAMPLES.flatMap(({ title, notes, images }) => [
    title,
    notes,
    ...images.map(({ text }) => text),
  ]);
  const syllables = splitWords(SYLLABLES);
  const appendSyllables = (stem: string): string[] => syllables.map((syllable) => syllable + stem);
  return uniq([
    ...splitWords(`${COMMON_WORDS} ${sampleTexts.join(' ')}`.toLowerCase()),
    ...syllables.flatMap(appendSyllables).flatMap(appendSyllables),
  ]);
}

function createPersonNames(count: number): string[] {
  const [givenNames, familyNames] = [GIVEN_NAMES, FAMILY_NAMES].map(splitWords);
  return range(count).map(
    (index) =>
      `${givenNames[index % givenNames.length]} ${familyNames[index % familyNames.length]}`,
  );
}

/** Recent years are more common. A tenth are undated, and three tenths lack a day or a month. */
function generateDate(random: Random): string | null {
  const year = 2025 - Math.floor(random.nextFraction() ** 2 * 75);
  const [month, day] = [12, 28].map((maximum) =>
    String(random.nextInteger(1, maximum)).padStart(2, '0'),
  );
  const length = random.pickUniform([0, 4, 7, 7, 10, 10, 10, 10, 10, 10]);
  return `${year}-${month}-${day}`.slice(0, length) || null;
}

/** Generates the same memories for the same `count`, with about 60 words each, oldest first. */
export function generateMemories(count: number, now: number): SampleMemory[] {
  const random = createRandom(SEED);
  const vocabulary = createVocabulary();
  const people = createPersonNames(10 + Math.floor(count / MEMORIES_PER_PERSON));
  const occasions = uniq([...SAMPLES.map(({ occasion }) => occasion), null]);
  const titleWords = vocabulary.filter((word) => word.length > 3);
  const tags = uniq([
    ...SAMPLES.flatMap((sample) => sample.tags),
    ...titleWords.slice(20, 60),
  ]).filter((tag) => tag !== COMMON_TAG);
  const pickItems = (items: string[], minimum: number, maximum: number): string[] =>
    range(random.nextInteger(minimum, maximum)).map(() => random.pickZipf(items));

  return range(count).map((index) => ({
    title: capitalize(pickItems(titleWords, 2, 5).join(' ')),
    occasion: random.pickZipf(occasions),
    memoryDate: generateDate(random),
    senders: uniq(pickItems(people, 0, 3)),
    recipients: uniq(pickItems(people.slice(0, 6), 0, 2)),
    tags: uniq([...(index % 2 === 0 ? [COMMON_TAG] : []), ...pickItems(tags, 0, 3)]),
    notes: capitalize(pickItems(vocabulary, 0, 30).join(' ')),
    treasured: random.nextFraction() < 0.12,
    createdAt: now - Math.round((ARCHIVE_AGE_MS * (count - index)) / count),
    images: random
      .pickUniform(SAMPLES)
      .images.map((image) => ({ ...image, text: pickItems(vocabulary, 10, 50).join(' ') })),
  }));
}
