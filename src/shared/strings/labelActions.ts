import { commonStrings } from './common';

interface CountedName {
  name: string;
  memoryCount: number;
}

function formatNameAndCount({ name, memoryCount }: CountedName): string {
  return `${name} (${commonStrings.formatMemoryCount(memoryCount)})`;
}

export const labelActionStrings = {
  name: 'Name',
  findName: 'Find a name',
  merge: 'Merge',
  mergeInto: 'Merge into…',
  noMatchingName: 'No other name matches.',
  person: { rename: 'Rename person', merge: 'Merge into another person' },
  tag: { rename: 'Rename tag', merge: 'Merge into another tag' },
  occasion: { rename: 'Rename occasion', merge: 'Merge into another occasion' },
  formatMergeTitle: (source: CountedName, target: CountedName): string =>
    `Merge “${source.name}” into “${target.name}”?`,
  formatMergeMessage: (source: CountedName, target: CountedName): string =>
    `${formatNameAndCount(source)} and ${formatNameAndCount(target)} will become one, named ${target.name}. This can’t be undone.`,
  formatDeleteTitle: (name: string): string => `Delete “${name}”?`,
  formatDeleteMessage: (memoryCount: number): string =>
    memoryCount === 0
      ? 'No memory uses this name.'
      : `The name will be taken off ${commonStrings.formatMemoryCount(memoryCount)}. Your memories are kept.`,
};
