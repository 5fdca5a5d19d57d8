import { commonStrings } from './common';

export const memoryStrings = {
  monthNames: [
    'January',
    'February',
    'March',
    'April',
    'May',
    'June',
    'July',
    'August',
    'September',
    'October',
    'November',
    'December',
  ],
  titleRequired: 'Give this memory a title',
  formatTitleTooLong: (limit: number): string => `A title can have up to ${limit} characters`,
  formatNotesTooLong: (limit: number): string =>
    `Notes can have up to ${commonStrings.formatNumber(limit)} characters`,
  nameRequired: 'Enter a name',
  formatNameTooLong: (limit: number): string => `A name can have up to ${limit} characters`,
  formatTagTooLong: (limit: number): string => `A tag can have up to ${limit} characters`,
  invalidDate: 'That date doesn’t exist',
  futureDate: "Date can't be in the future",
  imageRequired: 'A memory needs at least one image.',
  formatTooManyImages: (limit: number): string => `A memory can hold up to ${limit} images.`,
  exampleTakesNoImages: 'The example can’t take new images. Add a memory of your own instead.',
  memoryDeleted: 'This memory has been deleted, so it can’t be changed.',
  labelDeleted: 'That name has been deleted, so it can’t be changed.',
  formatExampleMergeTarget: (name: string): string =>
    `“${name}” belongs to the example. Choose another name.`,
};
