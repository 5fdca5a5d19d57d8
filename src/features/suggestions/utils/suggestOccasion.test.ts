import { suggestOccasion } from './suggestOccasion';

const OCCASION_NAMES = [
  'Birthday',
  'Holiday',
  'Wedding',
  'Anniversary',
  'Graduation',
  'Thank you',
  'Sympathy',
  'Travel',
  'Event',
  'School',
  'Other',
];

const suggestFromText = (role, text, occasionNames = OCCASION_NAMES) =>
  suggestOccasion([{ role, text }], occasionNames);

describe('suggestOccasion', () => {
  it.each([
    ['HAPPY\n~ Birthday *', 'Birthday'],
    ['Season’s Greetings', 'Holiday'],
    ['On your wedding day', 'Wedding'],
    ['On your wedding anniversary', 'Anniversary'],
    ['Thank you for the wedding gift', 'Thank you'],
    ['Well done, graduate', 'Graduation'],
    ['In loving memory', 'Sympathy'],
    ['BOARDING PASS', 'Travel'],
    ['ADMIT ONE', 'Event'],
    ['Star of the week', 'School'],
  ])('reads the front %j as %s', (text, expectedName) => {
    expect(suggestFromText('front', text)).toBe(expectedName);
  });

  it('reads a greeting on the inside', () => {
    expect(suggestFromText('inside', 'Wishing you a very happy 40th birthday')).toBe('Birthday');
  });

  it('ignores an occasion that a message mentions in passing', () => {
    expect(suggestFromText('inside', 'Thank you for writing. See you at the wedding.')).toBeNull();
  });

  it('prefers a custom occasion, in the spelling of the archive', () => {
    expect(suggestFromText('front', 'MERRY CHRISTMAS', ['Holiday', 'Christmas!'])).toBe(
      'Christmas!',
    );
  });

  it('returns only a name from occasionNames', () => {
    expect(suggestFromText('front', 'Happy Birthday', ['Wedding', '(*'])).toBeNull();
  });

  it.each(['Made for each other', 'Thank you for shopping', ''])('returns null for %j', (text) => {
    expect(suggestFromText('front', text)).toBeNull();
  });
});
