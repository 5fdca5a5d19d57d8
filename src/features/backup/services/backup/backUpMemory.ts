import { isEqual } from 'es-toolkit/predicate/isEqual';

import { listLiveImages } from '@/features/memories/records/recordImages';

import { FORMAT_HEADER } from '../../schema';
import type { MemoryDocument, ServicesWithBackup } from '../../types';
import { createDocumentFileName } from '../../utils/backupNames';
import { throwIfCancelled } from '../../utils/cancellation';
import { createIndexEntry } from '../../utils/createIndexEntry';
import { serializeDocument } from '../../utils/parseDocument';
import type { CatalogRow } from '../catalog';
import { addFileCopy, addTextFile } from '../directory/addFile';
import { getFingerprint } from './fingerprint';
import type { MemoryDirectory } from './memoryDirectory';
import { planImage } from './planImage';
import type { MemorySource } from './readMemorySource';

/**
 * Adds what `directory` lacks of one memory. In the returned row, `revision` is null when an
 * original could not be copied because it is not on this device.
 */
export async function backUpMemory(
  services: ServicesWithBackup,
  directory: MemoryDirectory,
  { details, record, labels, revision }: MemorySource,
  signal?: AbortSignal,
): Promise<CatalogRow> {
  const { parentUri, relativePath, checksums, documents } = directory;
  const plans = [];
  for (const image of listLiveImages(record)) {
    plans.push(await planImage(services, directory, image));
  }

  // The document comes first: it identifies the directory, and names what an interruption left out.
  const images = plans.map(({ image }) => image);
  const document: MemoryDocument = {
    ...FORMAT_HEADER,
    kind: 'memory',
    details,
    relativePath,
    images,
    record,
    labels,
  };
  if (!documents.some((existing) => isEqual(existing, document))) {
    const fileName = createDocumentFileName(services, 'memory');
    await addTextFile(services.externalStorage, directory, fileName, serializeDocument(document));
  }

  for (const { source, file } of plans.flatMap(({ plannedFiles }) => plannedFiles)) {
    if (!source) continue;
    throwIfCancelled(signal);
    await addFileCopy(services.externalStorage, directory, source, file);
  }

  const isComplete = plans.every(({ hasOriginal, image }) => hasOriginal && image.rendered);
  return {
    memoryId: record.id,
    revision: plans.every(({ hasOriginal }) => hasOriginal) ? revision : null,
    verifiedImageIds: plans
      .flatMap(({ hasOriginal, image }) => (hasOriginal ? image.id : []))
      .join(),
    parentUri,
    directoryUri: directory.uri,
    relativePath,
    checksums,
    fingerprint: isComplete
      ? await getFingerprint(services.externalStorage, directory.files)
      : null,
    indexEntry: createIndexEntry([...documents, document], relativePath),
  };
}
