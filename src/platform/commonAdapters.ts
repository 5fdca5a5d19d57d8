import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Adapters, ExampleImageRole } from '@/lib/services/types';

import { getAssetUri } from './getAssetUri';
import { imageCodec } from './imageCodec';

const EXAMPLE_IMAGES: Record<ExampleImageRole, number> = {
  front: require('@assets/example/front.jpg'),
  inside: require('@assets/example/inside.jpg'),
  back: require('@assets/example/back.jpg'),
};

/** The adapters that every entry point uses. */
export const commonAdapters = {
  keyValueStorage: AsyncStorage,
  imageCodec,
  createId: randomUUID,
  getCurrentTime: () => Date.now(),
  getExampleImageUri: (role) => getAssetUri(EXAMPLE_IMAGES[role]),
} satisfies Partial<Adapters>;
