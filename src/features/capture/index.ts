export { CaptureScreen } from './screens/CaptureScreen';
export { RetakeScreen } from './screens/RetakeScreen';
