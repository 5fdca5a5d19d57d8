import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { BackupServices, ExternalEntry } from '@/features/backup/externalStorage';
import type { Services } from '@/lib/services/types';

import { getFileMd5, readFirstBytes } from './fileStorage';

// Both platforms reject on cancel, with different error codes.
const PICKER_CANCELLED_PATTERN = /cancelled by the user/;

// `name` is the end of the URI, which at the top of an Android volume is `<volume>:<name>`.
function toEntry(item: Directory | File): ExternalEntry {
  return {
    uri: item.uri,
    name: item.name.replace(/^.*:/, ''),
    isDirectory: item instanceof Directory,
  };
}

async function pickDirectory(): Promise<ExternalEntry | null> {
  try {
    return toEntry(await Directory.pickDirectoryAsync());
  } catch (error) {
    if (PICKER_CANCELLED_PATTERN.test(String(error))) return null;
    throw error;
  }
}

async function listEntries(directoryUri: string): Promise<ExternalEntry[]> {
  const directory = new Directory(directoryUri);
  // Android lists a missing or revoked content:// directory as empty.
  if (!directory.exists) throw new Error(`directoryUri ${directoryUri} does not exist`);
  return directory.list().map(toEntry);
}

// Android appends an extension unless the MIME type matches the name.
async function writeText(directoryUri: string, name: string, text: string): Promise<void> {
  const mimeType = name.endsWith('.html') ? 'text/html' : 'application/json';
  new Directory(directoryUri).createFile(name, mimeType).write(text);
}

async function exportFile(sourceUri: string, directoryUri: string, name: string): Promise<void> {
  if (Platform.OS === 'ios') return new File(sourceUri).copy(new File(directoryUri, name));

  // A copy into a content:// directory takes its source's name, and a copy onto a content:// file
  // deletes that file first. So the source is staged under its final name.
  const stagedFile = new File(Paths.cache, name);
  try {
    await new File(sourceUri).copy(stagedFile, { overwrite: true });
    await stagedFile.copy(new Directory(directoryUri));
  } finally {
    if (stagedFile.exists) stagedFile.delete();
  }
}

export function createDeviceBackupServices({ files }: Services): BackupServices {
  return {
    externalStorage: {
      isAccessPersistent: Platform.OS === 'android',
      pickDirectory,
      listEntries,
      createDirectory: async (parentUri, name) =>
        toEntry(new Directory(parentUri).createDirectory(name)),
      async getFileInfo(fileUri) {
        const file = new File(fileUri);
        return { byteCount: file.size, modifiedAt: file.lastModified };
      },
      getMd5: async (fileUri) => getFileMd5(new File(fileUri)),
      readText: (fileUri) => new File(fileUri).text(),
      readFirstBytes: async (fileUri, maxByteCount) =>
        readFirstBytes(new File(fileUri), maxByteCount),
      writeText,
      exportFile: async (source, directoryUri, name) =>
        exportFile(await files.getUri(source), directoryUri, name),
      importFile: (fileUri, destination) => files.copyFromUri(fileUri, destination),
      deleteFile: async (fileUri) => new File(fileUri).delete(),
    },
  };
}
