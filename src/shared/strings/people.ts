export const peopleStrings = {
  findPerson: 'Find a person',
  emptyTitle: 'No one here yet',
  emptyMessage: 'Say who a memory is from or to, and they’ll appear here with their keepsakes.',
  errorTitle: 'People didn’t load',
  noMatch: 'No one by that name.',
  showEveryone: 'Show everyone',
  noMemories: 'No memories',
  noMemoriesTitle: 'No memories yet',
  formatNoMemoriesMessage: (name: string): string =>
    `Keepsakes from or to ${name} will appear here.`,
  missingTitle: 'This name was deleted',
  missingMessage: 'The memories it was on are still in your archive.',
};
