import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import sharp from 'sharp';

import type { ImageCodec } from '@/lib/services/imageCodec';

/** Like Android, it rejects a crop outside the image and encodes transparency as black in JPEG. */
export function createSharpImageCodec(outputDirectory: string): ImageCodec {
  return {
    async decodeImage(uri, maxEdge) {
      const { data, info } = await sharp(await readFile(fileURLToPath(uri)), { autoOrient: true })
        .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
        .toColourspace('srgb')
        .raw()
        .toBuffer({ resolveWithObject: true });
      const { width, height, channels } = info;

      return {
        width,
        height,
        async encodeImage({ cropRect, rotation, outputSize, format, quality }) {
          const pipeline = sharp(data, { raw: { width, height, channels } });
          if (cropRect)
            pipeline.extract({ ...cropRect, left: cropRect.originX, top: cropRect.originY });
          if (rotation !== 0) pipeline.rotate(rotation);
          if (outputSize) pipeline.resize({ ...outputSize, fit: 'fill' });
          if (format === 'png') pipeline.png({ compressionLevel: 1 });
          else pipeline.flatten().jpeg({ quality: Math.round(quality * 100) });

          const outputPath = join(outputDirectory, `${randomUUID()}.${format}`);
          const output = await pipeline.toFile(outputPath);
          return {
            uri: pathToFileURL(outputPath).href,
            width: output.width,
            height: output.height,
          };
        },
        release: async () => {},
      };
    },
  };
}
