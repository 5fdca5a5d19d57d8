import { createGeneratedTitle, isGeneratedTitle } from './generatedTitle';

it.each([
  [null, [], 'Keepsake 12'],
  ['Birthday', [], 'Birthday'],
  [null, ['Rose'], 'From Rose'],
  ['Birthday', ['Rose'], 'Birthday, from Rose'],
  ['Birthday', ['Rose', 'Ben'], 'Birthday, from Rose and Ben'],
  [null, ['Rose', 'Ben', 'Cal'], 'From Rose and others'],
  [null, ['a'.repeat(80), 'b'.repeat(80)], 'Keepsake 12'],
])('generates and recognises the title for %s and %j', (occasion, senders, title) => {
  expect(createGeneratedTitle({ occasion, senders }, 12)).toBe(title);
  expect(isGeneratedTitle({ title, occasion, senders })).toBe(true);
});

it('recognises a generated title after more details were added', () => {
  expect(
    isGeneratedTitle({ title: 'From Rose', occasion: 'Birthday', senders: ['Rose', 'Ben'] }),
  ).toBe(true);
});

it.each(['Keepsake box', 'From the attic', 'Birthday, from Rose’s garden'])(
  'does not take %s for a generated title',
  (title) => {
    expect(isGeneratedTitle({ title, occasion: 'Birthday', senders: ['Rose'] })).toBe(false);
  },
);
