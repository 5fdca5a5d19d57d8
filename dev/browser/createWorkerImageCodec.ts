import type { ImageCodec, Size } from '@/lib/services/imageCodec';

import { callWorker } from './callWorker';

/** expo-image-manipulator's browser build resizes in JavaScript, which freezes the page. */
export function createWorkerImageCodec(): ImageCodec {
  const worker = new window.Worker('/imageWorker.mjs', { type: 'module' });
  return {
    async decodeImage(uri) {
      const response = await fetch(uri);
      const bitmap = await createImageBitmap(await response.blob());
      return {
        width: bitmap.width,
        height: bitmap.height,
        async encodeImage(transform) {
          const { blob, ...size } = await callWorker<Size & { blob: Blob }>(worker, {
            bitmap,
            transform,
          });
          return { uri: URL.createObjectURL(blob), ...size };
        },
        release: async () => bitmap.close(),
      };
    },
  };
}
