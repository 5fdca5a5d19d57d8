import { EMPTY_DETAILS } from '@/features/memories/schema';

import { selectSuggestions } from './selectSuggestions';

const SUGGESTIONS = [
  { field: 'title', value: 'Happy Birthday' },
  { field: 'occasion', value: 'Birthday' },
  { field: 'memoryDate', value: '2024-06-04' },
  { field: 'memoryDate', value: '2024-04-06' },
  { field: 'sender', value: 'Rose' },
  { field: 'sender', value: 'Ben' },
];
const ENTERED_DETAILS = {
  ...EMPTY_DETAILS,
  title: 'Garden card',
  occasion: 'Other',
  memoryDate: '2024',
  senders: ['Cal'],
};

it('offers everything to a memory with only a generated title', () => {
  expect(selectSuggestions({ ...EMPTY_DETAILS, title: 'Keepsake 12' }, SUGGESTIONS)).toEqual(
    SUGGESTIONS,
  );
});

it('offers nothing for fields that the user has entered', () => {
  expect(selectSuggestions(ENTERED_DETAILS, SUGGESTIONS)).toEqual([]);
});

it('still offers the second sender after the first was applied', () => {
  expect(selectSuggestions({ ...ENTERED_DETAILS, senders: ['Rose'] }, SUGGESTIONS)).toEqual([
    { field: 'sender', value: 'Ben' },
  ]);
});
