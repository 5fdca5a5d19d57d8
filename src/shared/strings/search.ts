export const searchStrings = {
  fieldLabel: 'Search memories',
  placeholder: 'Names, notes or words on a card',
  shortPlaceholder: 'Names or words',
  introTitle: 'Find it by any word',
  introMessage:
    'Try a name, a place or a line you remember. The writing in your photos counts too.',
  recentSearches: 'Recent searches',
  clear: 'Clear',
  clearRecentSearches: 'Clear recent searches',
  nothingMatched: 'Nothing matched',
  textAdvice: {
    title: 'Try another word',
    message: 'Check the spelling, or type just the first few letters.',
  },
  filterAdvice: {
    title: 'Try fewer filters',
    message: 'A memory has to fit all of them to show here.',
  },
  clearFilters: 'Clear filters',
  partialMatches: 'Close matches',
  montageTitle: 'Search results',
  errorTitle: 'Search didn’t finish',
  filters: {
    occasion: {
      chip: 'Occasion',
      title: 'Which occasion?',
      fieldLabel: 'Find an occasion',
      empty: 'Give a memory an occasion, and it appears here.',
    },
    person: {
      chip: 'Person',
      title: 'Which person?',
      fieldLabel: 'Find a person',
      empty: 'Add who a memory is from or to, and they appear here.',
    },
    tag: {
      chip: 'Tag',
      title: 'Which tag?',
      fieldLabel: 'Find a tag',
      empty: 'Give a memory a tag, and it appears here.',
    },
    year: {
      chip: 'Years',
      title: 'Which years?',
      hint: 'Tap one year, or two for everything in between.',
      empty: 'Give a memory a date, and its year appears here.',
    },
  },
  noNameMatched: 'Nothing by that name.',
  formatSelectedNames: ([firstName, ...otherNames]: string[]): string | null =>
    otherNames.length > 0 ? `${firstName} +${otherNames.length}` : (firstName ?? null),
  formatYearRange: (fromYear: number, toYear: number): string =>
    fromYear === toYear ? `${fromYear}` : `${fromYear}–${toYear}`,
};
