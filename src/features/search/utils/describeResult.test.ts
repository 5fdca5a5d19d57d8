import { getQueryTerms } from '@/shared/utils/tokenizeText';

import { describeResult } from './describeResult';

const MEMORY = {
  title: 'Card',
  occasion: null,
  memoryDate: '1987',
  senders: [],
  recipients: [],
  tags: [],
  notes: '',
  recognizedText: '',
};

function formatLine(line, properties, queryText) {
  const segments = describeResult({ ...MEMORY, ...properties }, getQueryTerms(queryText))[line];
  return segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');
}

it.each([
  ['Happy retirement', 'retire', 'Happy [retire]ment'],
  ['Zoë, Łucja, Søren', 'zoe lucja soren', '[Zoë], [Łucja], [Søren]'],
  ['Zoe\u0308’s', 'zoe', '[Zoe\u0308]’s'],
  ['Hauptstraße 5', 'hauptstrasse', '[Hauptstraße] 5'],
  ['Nan’s 80th', 'nans', '[Nan’s] 80th'],
  ["O'Dea", 'dea', "O'[Dea]"],
  ["O'Dea", 'odea dea', "[O'Dea]"],
  ['🎂 祝奶奶生日快乐', '生日', '🎂 祝奶奶[生日]快乐'],
  ['Ambrose and Rose', 'rose', 'Ambrose and [Rose]'],
])('highlights the original spelling of %s for %s', (title, queryText, expectedLine) => {
  expect(formatLine('title', { title }, queryText)).toBe(expectedLine);
});

it('starts the snippet at a whole word shortly before the match', () => {
  const recognizedText = 'Dearest Clara,\nwe are so very proud of you.\nAll our love,\nMum';
  expect(formatLine('snippet', { recognizedText }, 'love')).toBe(
    '…proud of you. All our [love], Mum',
  );
});

it('ends a long snippet at a whole word', () => {
  expect(formatLine('snippet', { notes: `Robin ${'feather '.repeat(600)}` }, 'robin')).toMatch(
    /^\[Robin\]( feather){1,20}…$/,
  );
});

it('shows the label that matched when no other line does', () => {
  const properties = { notes: 'A card', recipients: [{ name: 'Zoë' }] };
  expect(formatLine('snippet', properties, 'card zoe')).toBe('To [Zoë]');
});

it('shows the start of the notes when only the title matches', () => {
  expect(formatLine('snippet', { notes: 'From the attic' }, 'card')).toBe('From the attic');
});

it('does not highlight the date, which is not searched', () => {
  expect(formatLine('caption', { senders: [{ name: 'Edith' }] }, 'edith 1987')).toBe(
    '[Edith] · 1987',
  );
});
