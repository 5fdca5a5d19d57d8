import type { ImageRole } from '@/features/images/types';
import { NO_EDITS } from '@/features/images/utils/imageEdits';
import { getOriginalPath } from '@/features/images/utils/imagePaths';
import { applyRecords } from '@/features/memories/records/applyRecords';
import { readRecords } from '@/features/memories/records/readRecords';
import { listQueuedRecords, markRecordsSynced } from '@/features/memories/records/syncQueue';
import { EMPTY_DETAILS } from '@/features/memories/schema';
import { createMemory } from '@/features/memories/services/createMemory';
import { getMemory } from '@/features/memories/services/getMemory';
import { listLabels } from '@/features/memories/services/listLabels';
import { listMemories } from '@/features/memories/services/listMemories';
import { updateMemory } from '@/features/memories/services/updateMemory';
import type { LabelKind, MemoryDetails, MemoryImage, MemoryQuery } from '@/features/memories/types';
import { getMemoryContent } from '@/features/memories/utils/getMemoryContent';
import type { Services } from '@/lib/services/types';

import { drawSolid, importFixture } from './imageFixtures';

const STUB_ORIGINAL = { extension: 'jpg', byteCount: 1, md5: '0'.repeat(32), width: 3, height: 4 };

export const TILTED_CORNERS = [
  { x: 0.1, y: 0.15 },
  { x: 0.9, y: 0.1 },
  { x: 0.85, y: 0.9 },
  { x: 0.15, y: 0.85 },
];

/** Stores a one-byte original, for tests that never decode it. */
export async function storeStubImage(
  services: Services,
  role: ImageRole = 'front',
): Promise<MemoryImage> {
  const image = { id: services.createId(), role, original: STUB_ORIGINAL, edits: NO_EDITS };
  await services.files.writeBytes(getOriginalPath(image), new Uint8Array(1));
  return image;
}

export function storeStubImages(services: Services, count: number): Promise<MemoryImage[]> {
  return Promise.all(Array.from({ length: count }, () => storeStubImage(services)));
}

/** Saves a memory with stub images and returns its id. */
export async function addMemory(
  services: Services,
  details: Partial<MemoryDetails> = {},
  images?: MemoryImage[],
): Promise<string> {
  const id = services.createId();
  await createMemory(services, id, {
    details: { ...EMPTY_DETAILS, title: 'Card', ...details },
    images: images ?? [await storeStubImage(services)],
  });
  return id;
}

let imageWidth = 20;

/** Stores a small JPEG. Each has a width of its own, and so a checksum of its own. */
export async function storeRenderableImage(services: Services, role: ImageRole) {
  const source = drawSolid(imageWidth++, 20).jpeg({ quality: 50 });
  return { ...(await importFixture(services, source)), role };
}

/** Saves a memory whose images can be rendered, as recognition and backup require. */
export async function addRenderableMemory(
  services: Services,
  details: Partial<MemoryDetails> = {},
  roles: ImageRole[] = ['front'],
): Promise<string> {
  const images = await Promise.all(roles.map((role) => storeRenderableImage(services, role)));
  return addMemory(services, details, images);
}

export async function readContent(services: Services, id: string) {
  return getMemoryContent(await getMemory(services, id));
}

export async function readDetails(services: Services, id: string) {
  return (await readContent(services, id)).details;
}

export async function readRecord(services: Services, id: string) {
  return (await readRecords(services.database, [id]))[0].record;
}

export async function updateImages(
  services: Services,
  id: string,
  getImages: (images: MemoryImage[]) => MemoryImage[],
) {
  const before = await readContent(services, id);
  await updateMemory(services, id, before, { ...before, images: getImages(before.images) });
}

export function setImages(services: Services, id: string, images: MemoryImage[]) {
  return updateImages(services, id, () => images);
}

export async function listTitles(services: Services, query: MemoryQuery = {}) {
  return (await listMemories(services, query, null)).items.map(({ title }) => title);
}

export async function getLabelId(services: Services, kind: LabelKind, name: string) {
  return (await listLabels(services, kind)).find((label) => label.name === name).id;
}

/** Lists `[name, memoryCount]` for each label, alphabetically. */
export async function listLabelCounts(services: Services, kind: LabelKind) {
  return (await listLabels(services, kind)).map(({ name, memoryCount }) => [name, memoryCount]);
}

/** Returns the queued records and marks them synced, as a successful push does. */
export async function takeQueuedRecords(services: Services) {
  const queued = await listQueuedRecords(services);
  const stored = await readRecords(
    services.database,
    queued.map(({ id }) => id),
  );
  await markRecordsSynced(services, queued);
  return stored.map(({ record }) => record);
}

/** Gives each of two devices the other's queued records. */
export async function exchangeRecords(first: Services, second: Services) {
  const [firstRecords, secondRecords] = await Promise.all([first, second].map(takeQueuedRecords));
  await applyRecords(second, firstRecords, { source: 'cloud' });
  await applyRecords(first, secondRecords, { source: 'cloud' });
}

/** Makes reads from `table` fail until the returned function is called. */
export function failReads({ database }: Services, table: string): () => void {
  const { query } = database;
  database.query = (statement, parameters) =>
    statement.includes(`FROM ${table}`)
      ? Promise.reject(new Error('disk I/O error'))
      : query(statement, parameters);
  return () => {
    database.query = query;
  };
}
