export const ASCII_WORD_PATTERN = /^[a-zA-Z0-9]*$/;

// Latin, Greek and Cyrillic accents, optional Hebrew and Arabic vowel marks, the Arabic tatweel and
// variation selectors. Other marks, such as Japanese voicing and Indic vowels, distinguish words.
const ACCENT_PATTERN = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f\u0670\ufe00-\ufe0f]|\u0640/g;

// The modifier apostrophes are letters in Unicode, and NFKD can produce punctuation (½ to 1⁄2).
const NON_WORD_PATTERN = /[^\p{L}\p{M}\p{N}]|[ʻʼ]/gu;

/** Letters that Unicode does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** Lower-cases `word` and removes its accents and punctuation. */
export function normalizeTerm(word: string): string {
  if (ASCII_WORD_PATTERN.test(word)) return word.toLowerCase();
  return word
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(NON_WORD_PATTERN, '')
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter])
    .normalize('NFC');
}
