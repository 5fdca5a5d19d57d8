export { CollectionScreen } from './screens/CollectionScreen';
export { GalleryScreen } from './screens/GalleryScreen';
