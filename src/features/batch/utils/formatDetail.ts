import type { PickerField } from '@/features/editor/types';
import type { MemoryDetails } from '@/features/memories/types';
import { formatMemoryDate } from '@/features/memories/utils/memoryDate';
import { commonStrings } from '@/shared/strings/common';

/** Returns a chip's text, such as "From Edith", or '' when the field has no value. */
export function formatDetail(details: MemoryDetails, field: PickerField): string {
  const { senders, recipients, occasion, memoryDate, tags } = details;
  switch (field) {
    case 'senders':
      return senders.length > 0 ? commonStrings.formatFrom(senders.join(', ')) : '';
    case 'recipients':
      return recipients.length > 0 ? commonStrings.formatTo(recipients.join(', ')) : '';
    case 'occasion':
      return occasion ?? '';
    case 'memoryDate':
      return memoryDate ? formatMemoryDate(memoryDate, 'short') : '';
    case 'tags':
      return tags.map(commonStrings.formatTag).join(' ');
  }
}

/** Returns the first word of `name`, unless another of `allNames` starts with the same one. */
export function shortenName(name: string, allNames: string[]): string {
  const [firstWord] = name.split(' ');
  const isAmbiguous = allNames.some((other) => other !== name && other.split(' ')[0] === firstWord);
  return isAmbiguous ? name : firstWord;
}
