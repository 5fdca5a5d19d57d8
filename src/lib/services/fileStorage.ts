/**
 * A path in the app's private storage, relative because iOS moves the app's container between
 * launches. The system may empty `cache/` at any time.
 */
export type StoredPath = `documents/${string}` | `cache/${string}`;

export interface DirectoryInfo {
  fileNames: string[];
  byteCount: number;
}

/** Writes create missing parent directories, replace an existing file, and are not atomic. */
export interface FileStorage {
  /** Returns a URI that native libraries can read during this launch. The file must exist. */
  getUri(path: StoredPath): Promise<string>;
  /** Returns null when the file does not exist. */
  getByteCount(path: StoredPath): Promise<number | null>;
  /** Returns the lower-case hexadecimal digest. */
  getMd5(path: StoredPath): Promise<string>;
  getFreeByteCount(): Promise<number>;
  /** Reads a directory that holds only files, in one native call. A missing directory is empty. */
  getDirectoryInfo(directory: StoredPath): Promise<DirectoryInfo>;
  /** Reads the whole file, or its first `maxByteCount` bytes. */
  readBytes(path: StoredPath, maxByteCount?: number): Promise<Uint8Array>;
  writeBytes(path: StoredPath, bytes: Uint8Array): Promise<void>;
  /** Copies a file that the app does not own, such as a photo library asset. */
  copyFromUri(sourceUri: string, destination: StoredPath): Promise<void>;
  /** Moves a temporary file that a native library wrote, such as a camera capture. */
  moveFromUri(sourceUri: string, destination: StoredPath): Promise<void>;
  moveFile(source: StoredPath, destination: StoredPath): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(path: StoredPath): Promise<void>;
}
