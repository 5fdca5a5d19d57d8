import fc from 'fast-check';

import { suggestDetails } from './suggestDetails';

const ARCHIVE = {
  personNames: ['Rose Hill', 'Zoë Park'],
  occasionNames: ['Birthday'],
  today: '2026-05-20',
};

describe('suggestDetails', () => {
  it('combines the details from every side', () => {
    const imageTexts = [
      { role: 'front', text: 'Happy\nBirthday' },
      { role: 'inside', text: '14th June 2024\r\nDear Zoe,\r\nSix already!\r\nLove, Rose' },
    ];

    expect(suggestDetails({ ...ARCHIVE, imageTexts })).toEqual([
      { field: 'title', value: 'Happy Birthday' },
      { field: 'occasion', value: 'Birthday' },
      { field: 'memoryDate', value: '2024-06-14' },
      { field: 'sender', value: 'Rose Hill' },
      { field: 'recipient', value: 'Zoë Park' },
    ]);
  });

  it('returns nothing without text', () => {
    expect(suggestDetails({ ...ARCHIVE, imageTexts: [] })).toEqual([]);
  });

  it('returns no empty value for arbitrary text and names', () => {
    const arbitraryText = fc.string({ unit: 'grapheme' });
    fc.assert(
      fc.property(arbitraryText, fc.array(arbitraryText), (text, names) => {
        const suggestions = suggestDetails({
          ...ARCHIVE,
          imageTexts: [{ role: 'front', text }],
          personNames: names,
          occasionNames: names,
        });
        expect(suggestions.map(({ value }) => value)).not.toContain('');
      }),
    );
  });
});
