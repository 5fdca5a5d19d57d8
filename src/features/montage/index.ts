export { PlayMontageButton } from './components/PlayMontageButton';
export { MontageSpeedSheet } from './components/MontageSpeedSheet';
export { MontageScreen } from './screens/MontageScreen';
