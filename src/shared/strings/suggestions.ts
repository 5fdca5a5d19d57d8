export const suggestionStrings = {
  groupLabel: 'Suggested details',
  numberedTitlePrefix: 'Keepsake',
  fieldNames: {
    title: 'title',
    occasion: 'occasion',
    memoryDate: 'date',
    senders: 'sender',
    recipients: 'recipient',
  },
  formatFrom: (names: string): string => `From ${names}`,
  formatTo: (names: string): string => `To ${names}`,
  formatTitle: (title: string): string => `“${title}”`,
  formatOccasionFrom: (occasion: string, names: string): string => `${occasion}, from ${names}`,
  formatNames: (names: string[]): string =>
    names.length > 2 ? `${names[0]} and others` : names.join(' and '),
  formatApply: (fieldName: string, value: string): string => `Add ${fieldName}: ${value}`,
};
