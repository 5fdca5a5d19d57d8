import { suggestDates } from './suggestDates';

const suggestFromText = (text) => suggestDates([{ role: 'inside', text }], '2026-05-20');

describe('suggestDates', () => {
  it.each([
    ['14th June 2024', '2024-06-14'],
    ['12 AUG 1994', '1994-08-12'],
    ['June 14, 2024', '2024-06-14'],
    ['25/12/1999', '1999-12-25'],
    ['25.12.99', '1999-12-25'],
    ['14 June ’85', '1985-06-14'],
    ['1th June 2024', '2024-06'],
    ['Oct. 1968', '1968-10'],
    ['Christmas 1987', '1987'],
    ['1978', '1978'],
  ])('reads %s as %s', (text, expectedDate) => {
    expect(suggestFromText(text)).toEqual([expectedDate]);
  });

  it('returns both readings of an ambiguous numeric date', () => {
    expect(suggestFromText('03/04/2019')).toEqual(['2019-04-03', '2019-03-04']);
  });

  it('omits a reading that is after today', () => {
    expect(suggestFromText('01/12/2026')).toEqual(['2026-01-12']);
  });

  it('assigns a two-digit year to the past', () => {
    expect(suggestFromText('8 May 45')).toEqual(['1945-05-08']);
  });

  it('corrects digits that were recognised as letters', () => {
    expect(suggestFromText('14 June 2O2l')).toEqual(['2021-06-14']);
  });

  it('prefers a full date to a bare year', () => {
    expect(suggestFromText('1940\n12 SEP 2011')).toEqual(['2011-09-12']);
  });

  it.each([
    'Come early on the 24th',
    'May 12',
    'May 5, 20 guests',
    '41 years ago today',
    'We met 26 days ago',
    '1985 Orchard Road',
    'Tel 01.12.11.19.87',
    '© March 2004 Pellam Cards',
    'Valid until 1 March 2020',
    '31/02/2020',
    '14 June 2031',
    '7316',
    '3 May 1931 - 2 February 2013',
    '3 May 1931\n2 February 2013',
  ])('returns no date for %j', (text) => {
    expect(suggestFromText(text)).toEqual([]);
  });
});
