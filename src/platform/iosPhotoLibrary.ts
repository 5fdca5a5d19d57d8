import {
  addListener,
  Asset,
  AssetField,
  MediaType,
  presentPermissionsPicker,
  Query,
  requestPermissionsAsync,
} from 'expo-media-library';

import type { LimitedPhotoLibrary, PhotoLibrary } from '@/lib/services/photoLibrary';

import { systemPhotoPicker } from './systemPhotoPicker';

const limitedLibrary: LimitedPhotoLibrary = {
  async listPhotos(offset, limit) {
    const assets = await new Query()
      .eq(AssetField.MEDIA_TYPE, MediaType.IMAGE)
      .orderBy({ key: AssetField.CREATION_TIME, ascending: false })
      .offset(offset)
      .limit(limit)
      .exe();
    // An asset's id is a ph:// URI, which expo-image displays.
    return assets.map(({ id }) => ({ id, previewUri: id }));
  },

  async loadPhoto(id) {
    const asset = new Asset(id);
    return { uri: await asset.getUri(), fileName: await asset.getFilename(), isTemporary: false };
  },

  selectMorePhotos: () => presentPermissionsPicker(),

  subscribe(onChange) {
    const subscription = addListener(onChange);
    return () => subscription.remove();
  },
};

export const iosPhotoLibrary: PhotoLibrary = {
  ...systemPhotoPicker,

  async requestAccess() {
    const { accessPrivileges } = await requestPermissionsAsync();
    if (accessPrivileges === 'limited') return { access: 'limited', library: limitedLibrary };
    return { access: accessPrivileges === 'all' ? 'all' : 'denied' };
  },
};
