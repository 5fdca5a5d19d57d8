import { chunk, uniq, zipObject } from 'es-toolkit';

import type { EditedImage } from '@/features/images/types';
import { applyRecords } from '@/features/memories/records/applyRecords';
import { findOrCreateLabels } from '@/features/memories/records/labelRecords';
import type { MemoryRecord } from '@/features/memories/records/types';
import { createFields } from '@/features/memories/records/updateFields';
import { writeArchive } from '@/features/memories/records/writeArchive';
import type { LabelKind } from '@/features/memories/types';
import type { Services } from '@/lib/services/types';

import type { SampleImage, SampleMemory } from './types';

type StoreImage = (image: SampleImage) => Promise<EditedImage>;

type LabelIdsByName = Record<LabelKind, Record<string, string>>;

const MEMORIES_PER_TRANSACTION = 2000;

function storeLabels(services: Services, memories: SampleMemory[]): Promise<LabelIdsByName> {
  return writeArchive(services, async (writer) => {
    const storeNames = async (
      kind: LabelKind,
      getNames: (memory: SampleMemory) => string | string[],
    ): Promise<Record<string, string>> => {
      const names = uniq(memories.flatMap(getNames));
      return zipObject(names, await findOrCreateLabels(writer, kind, names, false));
    };
    return {
      person: await storeNames('person', ({ senders, recipients }) => [...senders, ...recipients]),
      tag: await storeNames('tag', ({ tags }) => tags),
      occasion: await storeNames('occasion', ({ occasion }) => occasion ?? []),
    };
  });
}

function createMemoryFields(
  memory: SampleMemory,
  labelIds: LabelIdsByName,
): MemoryRecord['fields'] {
  const { title, occasion, memoryDate, notes, treasured } = memory;
  const values = {
    title,
    occasionId: occasion && labelIds.occasion[occasion],
    memoryDate,
    senderIds: memory.senders.map((name) => labelIds.person[name]),
    recipientIds: memory.recipients.map((name) => labelIds.person[name]),
    tagIds: memory.tags.map((name) => labelIds.tag[name]),
    notes,
    treasured,
    editedText: null,
  };
  return createFields(values, memory.createdAt);
}

async function storeImages(
  { images, createdAt }: SampleMemory,
  storeImage: StoreImage,
): Promise<MemoryRecord['images']> {
  const records: MemoryRecord['images'] = {};
  for (const [sortIndex, image] of images.entries()) {
    const { id, original, edits } = await storeImage(image);
    const values = { role: image.role, sortIndex, edits, recognizedText: image.text };
    records[id] = { createdAt, original, fields: createFields(values, createdAt) };
  }
  return records;
}

/** Stores memories as a restore does, which keeps their creation times and recognised text. */
export async function storeSampleMemories(
  services: Services,
  memories: SampleMemory[],
  storeImage: StoreImage,
): Promise<void> {
  const labelIds = await storeLabels(services, memories);
  const createRecord = async (memory: SampleMemory): Promise<MemoryRecord> => ({
    kind: 'memory',
    id: services.createId(),
    createdAt: memory.createdAt,
    fields: createMemoryFields(memory, labelIds),
    images: await storeImages(memory, storeImage),
  });

  for (const batch of chunk(memories, MEMORIES_PER_TRANSACTION)) {
    const records = await Promise.all(batch.map(createRecord));
    const presentImageIds = records.flatMap(({ images }) => Object.keys(images));
    await applyRecords(services, records, { source: 'backup', presentImageIds });
  }
}
