import { commonStrings } from './common';

export const galleryStrings = {
  segments: { all: 'All', treasured: 'Treasured', recent: 'Recently added' },
  allMemories: 'All memories',
  needsDetails: 'Needs details',
  chipsError: 'Your occasions and tags didn’t load.',
  showAll: 'Show all memories',
  select: 'Select',
  selectAll: 'Select all',
  selectNone: 'Select none',
  formatSelectedCount: (count: number): string => `${commonStrings.formatNumber(count)} selected`,
  exampleMessage: 'Open the example to have a look around.',
  welcome: {
    headline: 'Keep the memory.',
    headlineItalic: 'Let the paper go.',
    message: 'Photograph cards, drawings and tickets. Find them again by who, when or a word.',
    addFirstMemory: 'Add your first memory',
    privacy: 'Private. No account needed.',
    restore: 'Restore from a backup',
  },
  empty: {
    all: {
      title: 'No memories yet',
      message: 'Tap Add to photograph a card, a drawing or a ticket that you’d like to keep.',
    },
    treasured: {
      title: 'Nothing treasured yet',
      message: 'Tap the heart on a memory to keep your favourites together here.',
    },
    recent: {
      title: 'Nothing added lately',
      message: 'Memories stay here for 30 days after you add them.',
    },
    needsDetails: {
      title: 'Nothing needs details',
      message: 'Every memory here has a date and at least one person.',
    },
    label: { title: 'No memories here', message: 'None of your memories fits these filters.' },
  },
  collection: {
    emptyTitle: 'No memories here',
    formatEmptyMessage: (name: string): string =>
      `Add “${name}” to a memory and it will appear here.`,
    missingMessage: 'This was deleted, or merged into another.',
  },
};
