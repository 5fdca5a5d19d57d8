import { suggestPeople } from './suggestPeople';

const PERSON_NAMES = [
  'Rose Hill',
  'Zoë Park',
  'Sam Park',
  'Sam Lee',
  'Grandpa Joe',
  'Mum & Dad',
  'Xander Lee',
];

const suggestFromText = (text) => suggestPeople([{ role: 'inside', text }], PERSON_NAMES);

describe('suggestPeople', () => {
  it.each([
    ['Love, Rose', ['Rose Hill']],
    ['With lots of love from\nROSE and zoe xxx', ['Rose Hill', 'Zoë Park']],
    ['Best wishes, Aunt Rose', ['Rose Hill']],
    ['by Zoe (age 6)', ['Zoë Park']],
    ['See you soon!\nSam Lee', ['Sam Lee']],
    ['Love Grandpa', ['Grandpa Joe']],
    ['All our love,\nMum and Dad xx', ['Mum & Dad']],
    ['| Love.  Xander ~', ['Xander Lee']],
  ])('finds the senders in %j', (text, senders) => {
    expect(suggestFromText(text)).toEqual({ senders, recipients: [] });
  });

  it.each([
    ['Dear Rose & Zoë,', ['Rose Hill', 'Zoë Park']],
    ['To my darling Rose', ['Rose Hill']],
    ['Happy 6th Birthday, Zoe!', ['Zoë Park']],
    ['Rose,\nWhat a year it has been.', ['Rose Hill']],
    ['PASSENGER\nLEE / SAM', ['Sam Lee']],
  ])('finds the recipients in %j', (text, recipients) => {
    expect(suggestFromText(text)).toEqual({ senders: [], recipients });
  });

  it('separates a recipient and a sender on one line', () => {
    expect(suggestFromText('To Rose love from Zoë')).toEqual({
      senders: ['Zoë Park'],
      recipients: ['Rose Hill'],
    });
  });

  it.each([
    ['a first name that two people share', 'Love, Sam'],
    ['a different surname', 'Love, Rose Jones'],
    ['a different honorific', 'Love, Uncle Joe'],
    ['a mention', 'Give my love to Rose'],
    ['a wrapped sentence', 'I have knitted a hat\nfor Zoë'],
    ['a name that is also a word', 'The rose is in bloom'],
    ['a name below a greeting', 'Happy Birthday,\nRose'],
    ['a person in both roles', 'Dear Rose,\nLove, Rose'],
  ])('ignores %s', (_, text) => {
    expect(suggestFromText(text)).toEqual({ senders: [], recipients: [] });
  });
});
