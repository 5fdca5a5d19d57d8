import { setWindow } from '../screens/setWindow';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('expo-camera', () => require('../fakeCamera'));
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: require('./MockModal').MockModal,
}));

// expo-router/testing-library installs this mock, which lacks what react-native-sortables needs.
jest.mock('react-native-reanimated/mock', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  return {
    __esModule: true,
    ...reanimated,
    useScrollViewOffset: () => reanimated.useSharedValue(0),
    default: { ...reanimated.default },
  };
});

// Jest has no layout, and FlashList renders no rows until it has measured itself.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

beforeEach(() => setWindow());
