import type { File } from 'expo-file-system';
import { CloudStorage, CloudStorageProvider, CloudStorageScope } from 'react-native-cloud-storage';
import { DownloadStatus, getICloudURL, stat } from 'react-native-cloud-store';

import type { ICloudContainer } from '@/features/sync/drive/createICloudDrive';

import { getStoredFile, prepareDestination } from './fileStorage';

// AppData is the root of the container, which the Files app does not show.
const SCOPE = CloudStorageScope.AppData;
const UPLOAD_OPTIONS = { mimeType: 'application/octet-stream' };

const storage = new CloudStorage(CloudStorageProvider.ICloud);

// The library takes file system paths, not URIs.
function getFilePath(file: File): string {
  return decodeURIComponent(new URL(file.uri).pathname);
}

export const iCloudContainer: ICloudContainer = {
  isAvailable: () => storage.isCloudAvailable(),
  hasEntry: (path) => storage.exists(path, SCOPE),
  listEntryNames: (directory) => storage.readdir(directory, SCOPE),
  startDownload: (path) => storage.triggerSync(path, SCOPE),
  readText: (path) => storage.readFile(path, SCOPE),
  createDirectory: (directory) => storage.mkdir(directory, SCOPE),
  writeText: (path, text) => storage.writeFile(path, text, SCOPE),
  copyFromApp: (path, source) =>
    storage.uploadFile(path, getFilePath(getStoredFile(source)), UPLOAD_OPTIONS, SCOPE),
  copyToApp: (path, destination) =>
    storage.downloadFile(path, getFilePath(prepareDestination(destination)), SCOPE),
  deleteEntry: (path) => storage.unlink(path, SCOPE),

  // react-native-cloud-storage does not report transfer state.
  async getFileState(path) {
    try {
      const state = await stat(`${await getICloudURL()}/${path}`);
      return {
        isDownloaded: state.downloadStatus !== DownloadStatus.notDownloaded,
        isUploaded: state.isUploaded === true,
        errorText: state.uploadError ?? state.downloadError ?? null,
        byteCount: state.fileSize ?? 0,
      };
    } catch (error) {
      if (error instanceof Error && 'code' in error && error.code === 'ERR_NOT_EXIST') return null;
      throw error;
    }
  },
};
