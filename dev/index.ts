// Expo's runtime provides the loader for import().
import 'expo';

import { Platform } from 'react-native';

if (Platform.OS === 'web') {
  void import('./browser/startPreview').then(({ startPreview }) => startPreview());
} else {
  // A phone needs the root component registered before this module returns.
  require('./expoGoEntry');
}
