import { suggestTitle } from './suggestTitle';

describe('suggestTitle', () => {
  it.each([
    ['Happy\nBirthday\nHAVE A LOVELY DAY', 'Happy Birthday'],
    ['GET\nWELL\nSOON', 'Get Well Soon'],
    ['Greetings from\nSan Sebastián', 'Greetings from San Sebastián'],
    ['TO A VERY SPECIAL\nGRANDMA', 'To a Very Special Grandma'],
    ['Happy Mother’s\nDAY', 'Happy Mother’s Day'],
    ['Congratulations\nON YOUR NEW HOME', 'Congratulations'],
    ['~ /\nwWv\n| Merry  Christmas *', 'Merry Christmas'],
  ])('reads %j as %j', (text, expectedTitle) => {
    expect(suggestTitle([{ role: 'front', text }])).toBe(expectedTitle);
  });

  it.each([
    ['no text', ''],
    ['recognition noise', 'lIl ~~ 4%e\nsss tr'],
    ['misread words', 'On Tre\ngoor ay'],
    ['an incomplete phrase', 'Happy\nB1rthd@y'],
    ['a phrase whose continuation is illegible', 'Happy\nB1rthd@y\nAnother year'],
    ['a dedication', 'For Mummy, from Sam'],
    ['a page of print', 'NORTH RAIL\nAdult\nSingle\nLeeds\nYork\nStandard class'],
  ])('returns null for %s', (_, text) => {
    expect(suggestTitle([{ role: 'front', text }])).toBeNull();
  });

  it('ignores sides other than the front', () => {
    expect(suggestTitle([{ role: 'back', text: 'Printed in England' }])).toBeNull();
  });
});
