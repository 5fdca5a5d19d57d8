import { commonStrings } from './common';

export const settingsStrings = {
  safetySection: 'Keeping it safe',
  organizeSection: 'Organise',
  viewingSection: 'Viewing',
  deviceSection: 'On this device',
  appearance: 'Appearance',
  appearances: { system: 'System', light: 'Light', dark: 'Dark' },
  exampleHint: 'A sample card to try things on',
  labels: {
    create: 'New',
    occasion: {
      title: 'Occasions',
      createTitle: 'New occasion',
      emptyTitle: 'No occasions',
      emptyMessage: 'Add one here, or while you describe a memory.',
    },
    tag: {
      title: 'Tags',
      createTitle: 'New tag',
      emptyTitle: 'No tags yet',
      emptyMessage: 'Tags such as “artwork” or “tickets” gather memories that belong together.',
    },
  },
  storage: {
    title: 'Storage used',
    originals: { title: 'Original photos', subtitle: 'Kept exactly as you took them' },
    renderedCopies: { title: 'Edited copies', subtitle: 'With your crops and adjustments' },
    thumbnails: { title: 'Thumbnails', subtitle: 'Made again whenever they’re needed' },
    database: { title: 'Details and search', subtitle: 'Titles, people, notes and text' },
    formatFree: (size: string): string => `${size} free on this device`,
  },
  about: {
    title: 'Privacy and about',
    formatVersion: (version: string): string => `${commonStrings.appName} ${version}`,
    sections: [
      {
        heading: 'Yours alone',
        text: 'Your memories are kept in this app’s private storage. There is no account, no advertising and no analytics, and we never see any of it.',
      },
      {
        heading: 'Read on this device',
        text: 'The words on your keepsakes are recognised here. No photo is sent away to be read.',
      },
      {
        heading: 'Only your own cloud',
        text: 'With cloud sync on, your archive goes to your own cloud account and nowhere else. Original photos go as they are, with any location your camera saved in them.',
      },
      {
        heading: 'Made to outlast the app',
        text: 'A backup is ordinary photos and a page that opens in any browser. Removing the app removes its archive, so back up first.',
      },
    ],
  },
};
