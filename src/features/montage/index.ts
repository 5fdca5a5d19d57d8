export { PlayMontageButton } from './components/PlayMontageButton';
