import { commonStrings } from './common';

export const pickerStrings = {
  fields: {
    senders: { label: commonStrings.from, title: 'Who is it from?', add: 'Add sender' },
    recipients: { label: commonStrings.to, title: 'Who is it to?', add: 'Add recipient' },
    tags: { label: 'Tags', title: 'Add tags', add: 'Add tag' },
    occasion: { label: 'Occasion', title: 'What was it for?', add: 'Choose' },
  },

  kinds: {
    person: { search: 'Find or add a person', empty: 'Type a name to add the first person.' },
    tag: {
      search: 'Find or add a tag',
      empty: 'Type a word, such as “handmade”, to add the first tag.',
    },
    occasion: { search: 'Find or add an occasion', empty: 'Type a name to add an occasion.' },
  },
  formatCreate: (name: string, kind: 'person' | 'tag' | 'occasion'): string =>
    `Add “${name}” as a new ${kind}`,
  formatFieldValue: (label: string, value: string): string => `${label}: ${value}`,

  date: {
    label: 'Date',
    title: 'When is it from?',
    choose: 'Choose a date',
    hint: 'A month or a year is enough',
    today: 'Today',
    unknown: 'I don’t know',
    precisions: { day: 'Exact day', month: 'Month', year: 'Year' },
    weekdayInitials: ['M', 'T', 'W', 'T', 'F', 'S', 'S'],
    previousPage: {
      day: 'Previous month',
      month: 'Previous year',
      year: 'Previous decade',
      decade: 'Earlier decades',
    },
    nextPage: {
      day: 'Next month',
      month: 'Next year',
      year: 'Next decade',
      decade: 'Later decades',
    },
    chooseDecade: 'Choose a decade',
    formatDecade: (year: number): string => `${year}s`,
    formatChangeMonth: (month: string): string => `${month}, change month`,
    formatChangeYear: (year: string): string => `${year}, change year`,
  },
};
