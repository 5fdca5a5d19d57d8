import type {
  AlphaType,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  SkCanvas,
  SkImage,
  SkSurface,
} from '@shopify/react-native-skia';

import type { Size } from '@/lib/services/imageCodec';
import type { SkiaApi } from '@/lib/services/types';

import type { RgbaImage } from '../types';

// Importing Skia's enums would load React Native into services. The types check these values.
const JPEG_FORMAT: ImageFormat.JPEG = 3;
const LINEAR_FILTER: FilterMode.Linear = 1;
const NO_MIPMAP: MipmapMode.None = 0;
const RGBA_COLOR_TYPE: ColorType.RGBA_8888 = 4;
const UNPREMULTIPLIED_ALPHA: AlphaType.Unpremul = 3;

export interface Drawing {
  /** An upright JPEG or PNG. */
  sourceBytes: Uint8Array;
  outputSize: Size;
  /** Maps the source to the output, both taken as unit squares. */
  homography: number[] | null;
  colorMatrix: number[] | null;
}

/** The caller disposes the result. */
function decodeSkiaImage(skia: SkiaApi, bytes: Uint8Array): SkImage {
  'worklet';
  const data = skia.Data.fromBytes(bytes);
  const image = skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) throw new Error(`Skia cannot decode an image of ${bytes.length} bytes`);
  return image;
}

function drawOnWhite(skia: SkiaApi, canvas: SkCanvas, drawing: Drawing): void {
  'worklet';
  const source = decodeSkiaImage(skia, drawing.sourceBytes);
  const colorFilter = drawing.colorMatrix && skia.ColorFilter.MakeMatrix(drawing.colorMatrix);
  const paint = skia.Paint();
  try {
    // The background takes the colour filter too, as it does in the already flattened preview.
    paint.setColorFilter(colorFilter);
    paint.setColor(skia.Color('white'));
    paint.setAntiAlias(false);
    canvas.drawPaint(paint);
    canvas.scale(drawing.outputSize.width, drawing.outputSize.height);
    if (drawing.homography) canvas.concat(drawing.homography);
    canvas.scale(1 / source.width(), 1 / source.height());
    canvas.drawImageOptions(source, 0, 0, LINEAR_FILTER, NO_MIPMAP, paint);
  } finally {
    paint.dispose();
    colorFilter?.dispose();
    source.dispose();
  }
}

function readDrawing<Result>(
  skia: SkiaApi,
  drawing: Drawing,
  readSurface: (surface: SkSurface) => Result | null,
): Result {
  'worklet';
  const { width, height } = drawing.outputSize;
  // A CPU surface: a GPU texture has a size limit, and iOS forbids GPU work in the background.
  const surface = skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Skia cannot allocate a surface of ${width}×${height}`);
  try {
    drawOnWhite(skia, surface.getCanvas(), drawing);
    const result = readSurface(surface);
    if (!result) throw new Error(`Skia cannot read a surface of ${width}×${height}`);
    return result;
  } finally {
    surface.dispose();
  }
}

/** `quality` is from 0 to 1. */
export function drawToJpeg(skia: SkiaApi, drawing: Drawing, quality: number): Uint8Array {
  'worklet';
  return readDrawing(skia, drawing, (surface) => {
    const snapshot = surface.makeImageSnapshot();
    try {
      return snapshot.encodeToBytes(JPEG_FORMAT, Math.round(quality * 100));
    } finally {
      snapshot.dispose();
    }
  });
}

export function drawToPixels(skia: SkiaApi, drawing: Drawing): RgbaImage {
  'worklet';
  const { width, height } = drawing.outputSize;
  const imageInfo = { width, height, colorType: RGBA_COLOR_TYPE, alphaType: UNPREMULTIPLIED_ALPHA };
  return readDrawing(skia, drawing, (surface) => {
    const pixels = surface.getCanvas().readPixels(0, 0, imageInfo);
    return pixels && { data: new Uint8Array(pixels.buffer), width, height };
  });
}
