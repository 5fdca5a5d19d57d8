import type { StoredPath } from '@/lib/services/fileStorage';

export interface CloudFile {
  name: string;
  /** Null when the listing has no sizes. */
  byteCount: number | null;
}

/**
 * The app's directory in the user's cloud. Files are immutable: a write creates missing parent
 * directories, and a file is never visible under its name before it is complete.
 */
export interface CloudDrive {
  /** Makes no network request. */
  isSignedIn(): Promise<boolean>;
  /** A missing directory is empty. Includes the temporary files of unfinished writes. */
  listFiles(directory: string): Promise<CloudFile[]>;
  /** Reads UTF-8 text. Rejects with `notFound`, or with `corruptSnapshot` above the size limit. */
  readFile(path: string): Promise<string>;
  writeFile(path: string, text: string): Promise<void>;
  uploadFile(path: string, source: StoredPath, byteCount: number): Promise<void>;
  downloadFile(path: string, destination: StoredPath, byteCount: number): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Resolves once the server holds the file. Rejects on a timeout or a full quota. */
  waitForUpload(path: string): Promise<void>;
}
