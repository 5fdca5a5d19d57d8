import { commonStrings } from './common';

export const timelineStrings = {
  jumpToYear: 'Jump to year',
  emptyTitle: 'Your years will gather here',
  emptyMessage: 'Add a memory, and it takes its place by year and month.',
  errorTitle: 'The timeline didn’t load',
  formatYearOnly: (year: string): string => `Sometime in ${year}`,
  formatYearHeading: (year: string): string => `${year}, jump to another year`,
  formatYearOption: (year: string, memoryCount: number): string =>
    `${year}, ${commonStrings.formatMemoryCount(memoryCount)}`,
};
