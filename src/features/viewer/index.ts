export { ViewerFallback } from './components/ViewerFallback';
export { ViewerHeader } from './components/ViewerHeader';
export { ViewerScreen } from './screens/ViewerScreen';
