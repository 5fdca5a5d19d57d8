import type { StoredPath } from '@/lib/services/fileStorage';

/** A file or directory outside the app's private storage. */
export interface ExternalEntry {
  uri: string;
  /** Only a hint: some Android providers report an opaque id, or change the requested name. */
  name: string;
  isDirectory: boolean;
}

export interface ExternalFileInfo {
  byteCount: number;
  modifiedAt: number | null;
}

/**
 * Access to directories that the user picks. URIs are opaque and come only from this interface.
 * A write never replaces an existing entry.
 */
export interface ExternalStorage {
  /** True when a picked directory stays accessible after the app restarts. */
  isAccessPersistent: boolean;
  /** Resolves with null when the user cancels. */
  pickDirectory(): Promise<ExternalEntry | null>;
  /** Rejects when the directory is missing or inaccessible. */
  listEntries(directoryUri: string): Promise<ExternalEntry[]>;
  createDirectory(parentUri: string, name: string): Promise<ExternalEntry>;
  getFileInfo(fileUri: string): Promise<ExternalFileInfo>;
  getMd5(fileUri: string): Promise<string>;
  readText(fileUri: string): Promise<string>;
  readFirstBytes(fileUri: string, maxByteCount: number): Promise<Uint8Array>;
  writeText(directoryUri: string, name: string, text: string): Promise<void>;
  exportFile(source: StoredPath, directoryUri: string, name: string): Promise<void>;
  importFile(fileUri: string, destination: StoredPath): Promise<void>;
  deleteFile(fileUri: string): Promise<void>;
}

export interface BackupServices {
  externalStorage: ExternalStorage;
}
