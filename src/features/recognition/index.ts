export { RecognitionProvider } from './components/RecognitionProvider';
export { RecognizedTextCard } from './components/RecognizedTextCard';
export { RerunRecognitionRow } from './components/RerunRecognitionRow';
