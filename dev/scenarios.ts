// Each function returns its adapter unchanged unless a dev option asks for a condition.
import { delay } from 'es-toolkit';

import type { Database } from '@/lib/database/types';
import type { FileStorage } from '@/lib/services/fileStorage';
import type { PhotoLibrary } from '@/lib/services/photoLibrary';
import type { Recognizer } from '@/lib/services/types';
import { createFakeLimitedLibrary } from '@test/fakePhotoLibrary';
import { createFakeRecognizer } from '@test/fakeRecognizer';

import { getDevOption } from './getDevOption';
import { getSampleUri, listSampleFileNames } from './sampleAssets';

const SLOW_DELAY_MS = 60_000;

export function applyDiskOption(files: FileStorage): FileStorage {
  if (getDevOption('disk') !== 'full') return files;
  const rejectWrite = (): Promise<void> =>
    Promise.reject(new Error('ENOSPC: option disk is "full"'));
  return {
    ...files,
    getFreeByteCount: async () => 0,
    writeBytes: rejectWrite,
    copyFromUri: rejectWrite,
    moveFromUri: rejectWrite,
  };
}

export function applyDatabaseOption(database: Database): Database {
  switch (getDevOption('database')) {
    case 'slow':
      return {
        ...database,
        query: (...args) => delay(SLOW_DELAY_MS).then(() => database.query(...args)),
      };
    case 'failing':
      return {
        ...database,
        query: () => Promise.reject(new Error('Option database is "failing"')),
      };
    default:
      return database;
  }
}

export function applyRecognitionOption(recognizer: Recognizer): Recognizer {
  switch (getDevOption('recognition')) {
    case 'slow':
      return {
        recognizeText: (uri) => delay(SLOW_DELAY_MS).then(() => recognizer.recognizeText(uri)),
      };
    case 'failing':
      return createFakeRecognizer(new Error('Option recognition is "failing"'));
    case 'empty':
      return createFakeRecognizer();
    default:
      return recognizer;
  }
}

export async function applyPhotoAccessOption(photoLibrary: PhotoLibrary): Promise<PhotoLibrary> {
  switch (getDevOption('photoAccess')) {
    case 'denied':
      return { ...photoLibrary, requestAccess: async () => ({ access: 'denied' }) };
    case 'limited': {
      const uris = await Promise.all(listSampleFileNames().map(getSampleUri));
      const library = createFakeLimitedLibrary(uris.slice(0, 8), uris.slice(8));
      return { ...photoLibrary, requestAccess: async () => ({ access: 'limited', library }) };
    }
    default:
      return photoLibrary;
  }
}
