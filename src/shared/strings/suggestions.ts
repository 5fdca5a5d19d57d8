export const suggestionStrings = {
  groupLabel: 'Suggested details',
  numberedTitlePrefix: 'Keepsake',
  actions: {
    title: 'Use as title',
    occasion: 'Add occasion',
    memoryDate: 'Add date',
    sender: 'Add person',
    recipient: 'Add person',
  },
  formatTitle: (title: string): string => `“${title}”`,
  formatOccasionFrom: (occasion: string, names: string): string => `${occasion}, from ${names}`,
  formatNames: (names: string[]): string =>
    names.length > 2 ? `${names[0]} and others` : names.join(' and '),
};
