import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import type { PhotoLibrary, PickedPhoto } from '@/lib/services/photoLibrary';

// Android throws when selectionLimit exceeds MediaStore.getPickImagesMaxLimit().
const MAX_SELECTION_LIMIT = Platform.OS === 'android' ? 100 : Infinity;

function listPickedPhotos({ assets }: ImagePickerResult): PickedPhoto[] {
  return (assets ?? []).map(({ uri, fileName }) => ({
    uri,
    fileName: fileName ?? null,
    // Android returns the provider's own content URI for a file that it did not copy.
    isTemporary: !uri.startsWith('content:'),
  }));
}

/** The system picker, which needs no permission. */
export const systemPhotoPicker: PhotoLibrary = {
  requestAccess: async () => ({ access: 'all' }),

  async pickPhotos(selectionLimit) {
    const result = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      selectionLimit: Math.min(selectionLimit, MAX_SELECTION_LIMIT),
      orderedSelection: true,
      // Quality 1 copies the original bytes instead of encoding them again.
      quality: 1,
    });
    return listPickedPhotos(result);
  },

  async takePendingPhotos() {
    const result = await getPendingResultAsync();
    if (result === null) return [];
    if ('code' in result) throw new Error(`${result.code}: ${result.message}`);
    return listPickedPhotos(result);
  },
};
