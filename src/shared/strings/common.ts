function formatNumber(value: number): string {
  return value.toLocaleString('en-GB');
}

function formatCount(count: number, singular: string, plural: string): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

function formatMemoryCount(count: number): string {
  return formatCount(count, 'memory', 'memories');
}

function formatPhotoCount(count: number): string {
  return formatCount(count, 'photo', 'photos');
}

export const commonStrings = {
  appName: 'Keepsake Archive',
  add: 'Add',
  back: 'Back',
  cancel: 'Cancel',
  change: 'Change',
  clearText: 'Clear text',
  close: 'Close',
  dateUnknown: 'date unknown',
  delete: 'Delete',
  discard: 'Discard',
  dismiss: 'Dismiss',
  done: 'Done',
  edit: 'Edit',
  errorTitle: 'Something went wrong',
  from: 'From',
  goBack: 'Go back',
  loading: 'Loading',
  markTreasured: 'Mark as treasured',
  more: 'More',
  next: 'Next',
  openSettings: 'Open settings',
  playMontage: 'Play montage',
  rename: 'Rename',
  retry: 'Try again',
  save: 'Save',
  showExample: 'Show an example',
  to: 'To',
  today: 'today',
  treasured: 'Treasured',
  undo: 'Undo',
  unmarkTreasured: 'Remove from treasured',
  yesterday: 'yesterday',
  tabs: {
    gallery: 'Gallery',
    timeline: 'Timeline',
    people: 'People',
    search: 'Search',
    settings: 'Settings',
  },
  roles: { front: 'Front', inside: 'Inside', back: 'Back', extra: 'Extra' },
  formatNumber,
  formatCount,
  formatMemoryCount,
  formatPhotoCount,
  formatMemoryAndPhotoCounts: (memoryCount: number, imageCount: number): string =>
    `${formatMemoryCount(memoryCount)}, ${formatPhotoCount(imageCount)}`,
  formatPosition: (position: number, count: number): string =>
    `${formatNumber(position)} of ${formatNumber(count)}`,
  formatFrom: (names: string): string => `From ${names}`,
  formatTo: (names: string): string => `To ${names}`,
  formatTag: (name: string): string => `# ${name}`,
  formatBackTo: (screenName: string): string => `Back to ${screenName}`,
  formatRemove: (name: string): string => `Remove ${name}`,
};
