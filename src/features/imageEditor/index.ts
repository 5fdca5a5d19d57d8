export { EditImagesScreen } from './screens/EditImagesScreen';
