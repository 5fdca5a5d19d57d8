import { Image, type ImageRef as LoadedImageRef } from 'expo-image';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';

import type { EncodedImage, ImageCodec, ImageTransform } from '@/lib/services/imageCodec';

type Bitmap = LoadedImageRef | ImageRef;

async function renderAndRelease(context: ImageManipulatorContext): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

// The manipulator decodes a URI at full size, while expo-image downsamples as it decodes.
async function loadBitmap(uri: string, maxEdge: number): Promise<Bitmap> {
  const image = await Image.loadAsync({ uri }, { maxWidth: maxEdge, maxHeight: maxEdge });
  if (!image.isAnimated) return image;

  // On Android the manipulator rejects an animated image reference, but reads its first frame.
  image.release();
  return renderAndRelease(ImageManipulator.manipulate(uri));
}

async function encodeBitmap(bitmap: Bitmap, transform: ImageTransform): Promise<EncodedImage> {
  const { cropRect, rotation, outputSize, format, quality } = transform;
  const context = ImageManipulator.manipulate(bitmap);
  if (cropRect) context.crop(cropRect);
  if (rotation !== 0) context.rotate(rotation);
  if (outputSize) context.resize(outputSize);

  const result = await renderAndRelease(context);
  try {
    const saveFormat = format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG;
    return await result.saveAsync({ format: saveFormat, compress: quality });
  } finally {
    result.release();
  }
}

export const imageCodec: ImageCodec = {
  async decodeImage(uri, maxEdge) {
    const bitmap = await loadBitmap(uri, maxEdge);
    return {
      width: bitmap.width,
      height: bitmap.height,
      encodeImage: (transform) => encodeBitmap(bitmap, transform),
      async release() {
        bitmap.release();
        // loadAsync caches on disk, where a copy would outlive a deleted memory.
        await Image.clearDiskCache();
      },
    };
  },
};
