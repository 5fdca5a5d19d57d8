export { ViewerPlaceholder } from './components/ViewerPlaceholder';
export { ViewerHeader } from './components/ViewerHeader';
export { ViewerScreen } from './screens/ViewerScreen';
