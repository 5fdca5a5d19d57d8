import dayjs from 'dayjs';
import { range, sortBy } from 'es-toolkit';

import {
  MAX_IMAGE_COUNT,
  MAX_NAME_LENGTHS,
  MAX_NOTES_LENGTH,
  MAX_TITLE_LENGTH,
} from '@/features/memories/schema';

import samplesJson from '../samples/samples.json';
import type { SampleMemory } from './types';

export const SAMPLES = samplesJson as (Omit<SampleMemory, 'createdAt'> & { slug: string })[];
export const SAMPLE_IMAGES = SAMPLES.flatMap(({ images }) => images);

// The first screen of the Gallery shows a mix of shapes and colours.
const NEWEST_SLUGS = [
  'birthday-garden',
  'crayon-family',
  'ferry-ticket',
  'holiday-robin',
  'rocket-drawing',
  'wedding-wreath',
  'postcard-harbour',
  'anniversary-swans',
  'birthday-bear',
  'concert-ticket',
  'finger-paint-flowers',
];

// The Timeline places undated memories by creation date, so theirs do not follow the clock.
const FIXED_CREATION_DATES: Record<string, string | undefined> = {
  'cat-painting': '2024-06-02',
  'thank-you-lemons': '2018-11-17',
};

/** The 18 samples. Six of them were added in the 30 days before `now`. */
export function listSampleMemories(now: number): SampleMemory[] {
  const ordered = sortBy(SAMPLES, [
    ({ slug }) => (NEWEST_SLUGS.includes(slug) ? NEWEST_SLUGS.indexOf(slug) : NEWEST_SLUGS.length),
  ]);
  return ordered.map((sample, index) => {
    const creationDate =
      FIXED_CREATION_DATES[sample.slug] ?? dayjs(now).subtract(1 + index * 5, 'day');
    return { ...sample, createdAt: dayjs(creationDate).valueOf() };
  });
}

function repeatText(text: string, length: number): string {
  return `${''.padEnd(length - 1, `${text} `)}s`;
}

/** A memory with every field at its limit. */
export function createExtremeMemory(now: number): SampleMemory {
  const longName = 'Great-great-aunt Wilhelmina Featherstonehaugh-Cholmondeley of Upper Slaughter';
  const relatives = [...new Set(SAMPLES.flatMap(({ senders }) => senders))];
  return {
    title: repeatText(
      'The enormous card that everyone signed at the reunion in the village hall',
      MAX_TITLE_LENGTH,
    ),
    occasion: 'Hundredth birthday and family reunion weekend',
    memoryDate: '2024-09-28',
    senders: [repeatText(longName, MAX_NAME_LENGTHS.person), '王奶奶', ...relatives].slice(0, 12),
    recipients: ['Maximiliano Alejandro de la Santísima Trinidad Moreno y Fernández'],
    tags: [
      repeatText('signed by absolutely everybody', MAX_NAME_LENGTHS.tag),
      ...new Set(range(6).flatMap((index) => SAMPLES[index].tags)),
    ],
    notes: repeatText(SAMPLES.map(({ notes }) => notes).join(' '), MAX_NOTES_LENGTH),
    treasured: true,
    createdAt: now,
    images: SAMPLE_IMAGES.slice(-MAX_IMAGE_COUNT),
  };
}
