import type { Label, Memory, MemoryContent } from '../types';

function getNames(labels: Label[]): string[] {
  return labels.map(({ name }) => name);
}

/** Returns the part of `memory` that the user can edit. */
export function getMemoryContent(memory: Memory): MemoryContent {
  return {
    details: {
      title: memory.title,
      occasion: memory.occasion?.name ?? null,
      memoryDate: memory.memoryDate,
      senders: getNames(memory.senders),
      recipients: getNames(memory.recipients),
      tags: getNames(memory.tags),
      notes: memory.notes,
      treasured: memory.treasured,
    },
    images: memory.images.map(({ id, role, original, edits }) => ({ id, role, original, edits })),
  };
}
