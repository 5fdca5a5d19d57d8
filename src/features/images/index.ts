export { ImageStrip } from './components/ImageStrip';
export { KeepsakeImage } from './components/KeepsakeImage';
export {
  STRIP_RING_INSET,
  STRIP_THUMBNAIL_SIZE,
  StripThumbnail,
} from './components/StripThumbnail';
export { useCenteredThumbnail } from './hooks/useCenteredThumbnail';
export { useImageUri } from './hooks/useImageUri';
