import { backupStrings } from '@/shared/strings/backup';
import { UserFacingError } from '@/shared/utils/errors';

import type { ExternalEntry, ExternalStorage } from '../../externalStorage';
import { FORMAT_HEADER, MAX_JSON_MEGABYTES } from '../../schema';
import type { BackupDocument } from '../../types';
import { isDocumentFileName } from '../../utils/backupNames';
import { parseDocument } from '../../utils/parseDocument';

const HEAD_BYTE_COUNT = 128;
const MAX_JSON_BYTE_COUNT = MAX_JSON_MEGABYTES * 1024 * 1024;
// Providers append .txt or .bin to a name whose type they do not know.
const OTHER_EXTENSION_PATTERN = /\.(?!json$|txt$|bin$)[a-z][a-z0-9]{1,3}$/i;

interface DirectoryDocuments {
  documents: BackupDocument[];
  hasDamagedDocument: boolean;
}

export async function readHead(storage: ExternalStorage, { uri }: ExternalEntry): Promise<string> {
  return String.fromCharCode(...(await storage.readFirstBytes(uri, HEAD_BYTE_COUNT)));
}

function hasFormatHeader(text: string): boolean {
  return text.slice(0, HEAD_BYTE_COUNT).includes(`"${FORMAT_HEADER.format}"`);
}

export function mayBeDocument({ name }: ExternalEntry): boolean {
  return !OTHER_EXTENSION_PATTERN.test(name);
}

/** Returns null for a file that is not JSON, which a hidden name leaves to its first bytes. */
async function readJsonText(
  storage: ExternalStorage,
  file: ExternalEntry,
  directoryName: string,
): Promise<string | null> {
  const isJson = /\.json$/i.test(file.name) || hasFormatHeader(await readHead(storage, file));
  if (!isJson) return null;

  const { byteCount } = await storage.getFileInfo(file.uri);
  if (byteCount > MAX_JSON_BYTE_COUNT) {
    throw new UserFacingError(
      `byteCount of "${file.name}" is ${byteCount}; expected at most ${MAX_JSON_BYTE_COUNT}`,
      backupStrings.errors.formatOversized(directoryName, MAX_JSON_MEGABYTES),
    );
  }
  return storage.readText(file.uri);
}

/** Reads and validates the documents among `files`. JSON that belongs to others is ignored. */
export async function readDocuments(
  storage: ExternalStorage,
  files: ExternalEntry[],
  directoryName: string,
): Promise<DirectoryDocuments> {
  const documents: BackupDocument[] = [];
  const validTexts: string[] = [];
  const damagedTexts: string[] = [];
  for (const file of files.filter(mayBeDocument)) {
    const text = await readJsonText(storage, file, directoryName);
    if (text === null) continue;
    const document = parseDocument(text, directoryName);
    if (document) {
      documents.push(document);
      validTexts.push(text);
    } else if (isDocumentFileName(file.name) || hasFormatHeader(text)) {
      damagedTexts.push(text);
    }
  }
  // An interrupted write leaves the start of a document that the next backup writes in full.
  const hasDamagedDocument = damagedTexts.some(
    (damagedText) => !validTexts.some((text) => text.startsWith(damagedText)),
  );
  return { documents, hasDamagedDocument };
}
