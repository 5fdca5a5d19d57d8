export interface Size {
  width: number;
  height: number;
}

export interface PixelRect extends Size {
  originX: number;
  originY: number;
}

/** Applied in this order: crop, clockwise rotation, resize. */
export interface ImageTransform {
  /** In the pixels of the decoded image. */
  cropRect: PixelRect | null;
  rotation: 0 | 90 | 180 | 270;
  outputSize: Size | null;
  /** JPEG output has an unspecified colour where the source is transparent. */
  format: 'jpeg' | 'png';
  /** JPEG quality, from 0 to 1. */
  quality: number;
}

/** A temporary file without metadata. The caller takes it over with `moveFromUri`. */
export interface EncodedImage extends Size {
  uri: string;
}

/** An upright bitmap in native memory. */
export interface DecodedImage extends Size {
  encodeImage(transform: ImageTransform): Promise<EncodedImage>;
  release(): Promise<void>;
}

export interface ImageCodec {
  /**
   * Applies EXIF orientation and downsamples towards `maxEdge` while decoding. The result can be
   * larger than `maxEdge`. Rejects when the file cannot be decoded.
   */
  decodeImage(uri: string, maxEdge: number): Promise<DecodedImage>;
}
