import type { Skia } from '@shopify/react-native-skia';

import type { Database, SqlConnection } from '@/lib/database/types';
import type { Settings, SettingsStore } from '@/lib/settings/settingsStore';
import type { KeyValueStorage } from '@/lib/persistedStore';
import type { Emitter } from '@/shared/utils/createEmitter';

import type { Alerts } from './alerts';
import type { FileStorage } from './fileStorage';
import type { ImageCodec } from './imageCodec';
import type { PhotoLibrary } from './photoLibrary';

export type SkiaApi = typeof Skia;

export type ExampleImageRole = 'front' | 'inside' | 'back';

export interface Recognizer {
  /** Reads an upright JPEG. Resolves with '' when it holds no text, and rejects on failure. */
  recognizeText(imageUri: string): Promise<string>;
}

/** What an entry point supplies: everything that differs between a phone, the preview and Jest. */
export interface Adapters {
  sqlConnection: SqlConnection;
  keyValueStorage: KeyValueStorage;
  files: FileStorage;
  imageCodec: ImageCodec;
  skia: SkiaApi;
  photoLibrary: PhotoLibrary;
  recognizer: Recognizer;
  alerts: Alerts;
  /** Returns a random lower-case UUID. */
  createId(): string;
  /** Returns milliseconds since the Unix epoch. */
  getCurrentTime(): number;
  getExampleImageUri(role: ExampleImageRole): Promise<string>;
  openSystemSettings(): Promise<void>;
  setNativeAppearance(appearance: Settings['appearance']): void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
  /** Runs a synchronous worklet off the JavaScript thread. */
  runOnWorker<Args extends unknown[], Result>(
    worklet: (...args: Args) => Result,
    ...args: Args
  ): Promise<Result>;
}

/** The first argument of every service function. */
export interface Services extends Omit<Adapters, 'sqlConnection'> {
  database: Database;
  settings: SettingsStore;
  /** Emits after a committed write. It refreshes queries and wakes the background work. */
  archiveChanges: Emitter;
}
