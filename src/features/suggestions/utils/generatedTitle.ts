import { range } from 'es-toolkit/math/range';

import { MAX_TITLE_LENGTH } from '@/features/memories/schema';
import type { MemoryDetails } from '@/features/memories/types';
import { commonStrings } from '@/shared/strings/common';
import { suggestionStrings } from '@/shared/strings/suggestions';

const NUMBERED_TITLE_PATTERN = new RegExp(`^${suggestionStrings.numberedTitlePrefix} \\d+$`);

function describeDetails(occasion: string | null, senders: string[]): string | null {
  if (senders.length === 0) return occasion;
  const names = suggestionStrings.formatNames(senders);
  const title = occasion
    ? suggestionStrings.formatOccasionFrom(occasion, names)
    : commonStrings.formatFrom(names);
  return title.length <= MAX_TITLE_LENGTH ? title : occasion;
}

/** Returns a valid title such as "Birthday, from Rose", or "Keepsake 12" without those details. */
export function createGeneratedTitle(
  { occasion, senders }: Pick<MemoryDetails, 'occasion' | 'senders'>,
  memoryNumber: number,
): string {
  return (
    describeDetails(occasion, senders) ?? `${suggestionStrings.numberedTitlePrefix} ${memoryNumber}`
  );
}

/** Stays true when an occasion or senders are added after the title was generated. */
export function isGeneratedTitle({
  title,
  occasion,
  senders,
}: Pick<MemoryDetails, 'title' | 'occasion' | 'senders'>): boolean {
  const possibleTitles = range(senders.length + 1)
    .map((senderCount) => senders.slice(0, senderCount))
    .flatMap((firstSenders) => [
      describeDetails(occasion, firstSenders),
      describeDetails(null, firstSenders),
    ]);
  return NUMBERED_TITLE_PATTERN.test(title) || possibleTitles.includes(title);
}
