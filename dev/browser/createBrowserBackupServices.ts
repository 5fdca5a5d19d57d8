import { delay } from 'es-toolkit';

import type { BackupServices, ExternalEntry } from '@/features/backup/externalStorage';
import type { Alerts } from '@/lib/services/alerts';
import type { Services } from '@/lib/services/types';

import { computeMd5, listEntries, readBlob, removeEntry, writeBlob } from './opfs';

const SLOW_DRIVE = 'Slow drive';
const FAULTY_DRIVE = 'Faulty drive';
const DRIVE_NAMES = ['USB stick', SLOW_DRIVE, FAULTY_DRIVE];
const SLOW_COPY_DELAY_MS = 2000;

// The OPFS helpers create directories only as the parents of a file.
async function createDirectory(parentUri: string, name: string): Promise<ExternalEntry> {
  const uri = `${parentUri}/${name}`;
  await writeBlob(`${uri}/.keep`, new Blob());
  return { uri, name, isDirectory: true };
}

async function pickDirectory(alerts: Alerts): Promise<ExternalEntry | null> {
  const name = await alerts.showAlert<string | null>({
    title: 'Choose a folder',
    message: 'These stand-in drives are kept in this browser.',
    buttons: [
      ...DRIVE_NAMES.map((label) => ({ label, value: label })),
      { label: 'Cancel', value: null, style: 'cancel' },
    ],
  });
  return name === null ? null : createDirectory('drives', name);
}

/** The faulty drive truncates the back of every card. */
async function writeCopy(destination: string, bytes: Uint8Array): Promise<void> {
  if (destination.includes(SLOW_DRIVE)) await delay(SLOW_COPY_DELAY_MS);
  const isTruncated = destination.includes(FAULTY_DRIVE) && destination.includes('/back-');
  await writeBlob(destination, new Blob(isTruncated ? [] : [bytes.slice()]));
}

/** Behaves like Android under an Android user agent, and otherwise like iOS. */
export function createBrowserBackupServices({ alerts, files }: Services): BackupServices {
  return {
    externalStorage: {
      isAccessPersistent: navigator.userAgent.includes('Android'),
      pickDirectory: () => pickDirectory(alerts),
      async listEntries(directoryUri) {
        const handles = await listEntries(directoryUri);
        return handles.map(({ name, kind }) => ({
          uri: `${directoryUri}/${name}`,
          name,
          isDirectory: kind === 'directory',
        }));
      },
      createDirectory,
      async getFileInfo(fileUri) {
        const { size, lastModified } = (await readBlob(fileUri)) as File;
        return { byteCount: size, modifiedAt: lastModified };
      },
      getMd5: async (fileUri) => computeMd5(await readBlob(fileUri)),
      readText: async (fileUri) => (await readBlob(fileUri)).text(),
      readFirstBytes: async (fileUri, maxByteCount) =>
        new Uint8Array(await (await readBlob(fileUri)).slice(0, maxByteCount).arrayBuffer()),
      writeText: (directoryUri, name, text) =>
        writeBlob(`${directoryUri}/${name}`, new Blob([text])),
      exportFile: async (source, directoryUri, name) =>
        writeCopy(`${directoryUri}/${name}`, await files.readBytes(source)),
      async importFile(fileUri, destination) {
        if (fileUri.includes(SLOW_DRIVE)) await delay(SLOW_COPY_DELAY_MS);
        await writeBlob(destination, await readBlob(fileUri));
      },
      deleteFile: removeEntry,
    },
  };
}
