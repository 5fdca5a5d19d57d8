import { File } from 'expo-file-system';

import type { HttpClient } from '@/features/sync/drive/webdav/types';

import { getStoredFile, prepareDestination } from './fileStorage';

export const httpClient: HttpClient = {
  // The global is expo/fetch, which honours `redirect: 'manual'`. React Native's fetch does not.
  fetch: (url, init) => fetch(url, init),

  async uploadFile(url, source, options) {
    // The default background session of iOS waits, instead of failing, while offline.
    const uploadOptions = { ...options, httpMethod: 'PUT', sessionType: 'foreground' } as const;
    return (await getStoredFile(source).upload(url, uploadOptions)).status;
  },

  async downloadFile(url, destination, options) {
    await File.downloadFileAsync(url, prepareDestination(destination), options);
  },
};
