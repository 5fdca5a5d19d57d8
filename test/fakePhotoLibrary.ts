import type {
  LimitedPhotoLibrary,
  PhotoAccessResult,
  PhotoLibrary,
  PickedPhoto,
} from '@/lib/services/photoLibrary';
import { createEmitter } from '@/shared/utils/createEmitter';

export interface FakePhotoLibrary extends PhotoLibrary {
  accessResult: PhotoAccessResult;
  /** What the picker returns. Like Android's fallback picker, it ignores `selectionLimit`. */
  pickedUris: string[];
  pendingUris: string[];
}

export function createPickedPhoto(uri: string): PickedPhoto {
  return { uri, fileName: uri.split('/').at(-1) ?? null, isTemporary: false };
}

export function createFakePhotoLibrary(): FakePhotoLibrary {
  const library: FakePhotoLibrary = {
    accessResult: { access: 'all' },
    pickedUris: [],
    pendingUris: [],
    requestAccess: async () => library.accessResult,
    pickPhotos: async () => library.pickedUris.map(createPickedPhoto),
    takePendingPhotos: async () => library.pendingUris.splice(0).map(createPickedPhoto),
  };
  return library;
}

/** Permits `initialUris`, and `additionalUris` too after "Select more". */
export function createFakeLimitedLibrary(
  initialUris: string[],
  additionalUris: string[] = [],
): LimitedPhotoLibrary {
  const changes = createEmitter();
  let permittedUris = initialUris;
  return {
    listPhotos: async (offset, limit) =>
      permittedUris.slice(offset, offset + limit).map((uri) => ({ id: uri, previewUri: uri })),
    loadPhoto: async (id) => createPickedPhoto(id),
    async selectMorePhotos() {
      permittedUris = [...initialUris, ...additionalUris];
      changes.emit();
    },
    subscribe: changes.subscribe,
  };
}
