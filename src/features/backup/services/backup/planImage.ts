import { compact } from 'es-toolkit/array/compact';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { sortBy } from 'es-toolkit/array/sortBy';

import { ensureRenderedCopy } from '@/features/images/services/ensureImageFile';
import { getOriginalPath } from '@/features/images/utils/imagePaths';
import { listLiveImages } from '@/features/memories/records/recordImages';
import type { MemoryImage } from '@/features/memories/types';
import type { StoredPath } from '@/lib/services/fileStorage';

import type { BackupFile, DocumentImage, MemoryDocument, ServicesWithBackup } from '../../types';
import {
  getOriginalFileName,
  getRenderedFileName,
  getUnusedFileName,
} from '../../utils/backupNames';
import { findFile } from '../directory/findFile';
import type { MemoryDirectory } from './memoryDirectory';

/** A file of the backup. `source` is set when it has yet to be copied. */
interface PlannedFile {
  file: BackupFile;
  source?: StoredPath;
}

interface ImagePlan {
  image: DocumentImage;
  plannedFiles: PlannedFile[];
  /** False when the original is neither in the backup nor on this device. */
  hasOriginal: boolean;
}

function listVersions(documents: MemoryDocument[], imageId: string): DocumentImage[] {
  return documents.flatMap(({ images }) => images.filter(({ id }) => id === imageId));
}

/** Looks in `directory` for any of `candidates`. */
async function findPresentFile(
  { externalStorage }: ServicesWithBackup,
  directory: MemoryDirectory,
  candidates: BackupFile[],
): Promise<PlannedFile | null> {
  // Of several names for one file, the highest numbered is that of the latest attempt to copy it.
  for (const file of sortBy(candidates, [
    ({ fileName }) => fileName.length,
    'fileName',
  ]).reverse()) {
    const entry = await findFile(externalStorage, directory.files, file, directory.checksums);
    if (entry)
      return { file: directory.areNamesVisible ? { ...file, fileName: entry.name } : file };
  }
  return null;
}

function planCopy(directory: MemoryDirectory, file: BackupFile, source: StoredPath): PlannedFile {
  const usedNames = directory.areNamesVisible
    ? directory.files.map(({ name }) => name)
    : directory.documents
        .flatMap(({ images }) => images)
        .flatMap(({ original, rendered }) => compact([original.fileName, rendered?.fileName]));
  return { file: { ...file, fileName: getUnusedFileName(file.fileName, usedNames) }, source };
}

function describeOriginal(image: MemoryImage): BackupFile {
  const { byteCount, md5 } = image.original;
  return { fileName: getOriginalFileName(image), byteCount, md5 };
}

async function planOriginal(
  services: ServicesWithBackup,
  directory: MemoryDirectory,
  image: MemoryImage,
): Promise<PlannedFile | null> {
  const file = describeOriginal(image);
  const knownFiles = listVersions(directory.documents, image.id).map(({ original }) => ({
    ...file,
    fileName: original.fileName,
  }));
  const presentFile = await findPresentFile(
    services,
    directory,
    knownFiles.length > 0 ? knownFiles : [file],
  );
  if (presentFile) return presentFile;

  const source = getOriginalPath(image);
  const isOnDevice = (await services.files.getByteCount(source)) === file.byteCount;
  return isOnDevice ? planCopy(directory, file, source) : null;
}

async function renderCopy(
  services: ServicesWithBackup,
  image: MemoryImage,
): Promise<Required<PlannedFile> | null> {
  if ((await services.files.getByteCount(getOriginalPath(image))) === null) return null;
  try {
    const source = await ensureRenderedCopy(services, image);
    const byteCount = await services.files.getByteCount(source);
    const md5 = await services.files.getMd5(source);
    return byteCount
      ? { source, file: { fileName: getRenderedFileName(image), byteCount, md5 } }
      : null;
  } catch (error) {
    // An image that this device cannot decode must not keep its original out of the backup.
    console.warn(`Image ${image.id} is backed up without a rendered copy`, error);
    return null;
  }
}

// Devices render different bytes, so any copy that was made for the same edits is accepted.
async function planRenderedCopy(
  services: ServicesWithBackup,
  directory: MemoryDirectory,
  image: MemoryImage,
): Promise<PlannedFile | null> {
  const documentsWithEdits = directory.documents.filter(({ record }) =>
    listLiveImages(record).some(({ id, edits }) => id === image.id && isEqual(edits, image.edits)),
  );
  const knownFiles = compact(
    listVersions(documentsWithEdits, image.id).map(({ rendered }) => rendered),
  );
  const presentFile = await findPresentFile(services, directory, knownFiles);
  if (presentFile) return presentFile;

  const copy = await renderCopy(services, image);
  if (!copy) return null;
  return (
    (await findPresentFile(services, directory, [copy.file])) ??
    planCopy(directory, copy.file, copy.source)
  );
}

/** Names the files of `image` in `directory`, and finds which of them must be copied. */
export async function planImage(
  services: ServicesWithBackup,
  directory: MemoryDirectory,
  image: MemoryImage,
): Promise<ImagePlan> {
  const original = await planOriginal(services, directory, image);
  const rendered = await planRenderedCopy(services, directory, image);
  return {
    image: {
      id: image.id,
      role: image.role,
      original: original?.file ?? describeOriginal(image),
      rendered: rendered?.file ?? null,
    },
    plannedFiles: compact([original, rendered]),
    hasOriginal: original !== null,
  };
}
