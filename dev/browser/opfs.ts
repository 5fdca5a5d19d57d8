// Path-based access to the browser's origin private file system.
import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';

const directoriesByPath = new Map<string, FileSystemDirectoryHandle>();

async function openDirectory(names: string[], create: boolean): Promise<FileSystemDirectoryHandle> {
  if (names.length === 0) return navigator.storage.getDirectory();
  const cachedDirectory = directoriesByPath.get(names.join('/'));
  if (cachedDirectory) return cachedDirectory;

  const parent = await openDirectory(names.slice(0, -1), create);
  const directory = await parent.getDirectoryHandle(names[names.length - 1], { create });
  directoriesByPath.set(names.join('/'), directory);
  return directory;
}

async function openParent(
  path: string,
  create = false,
): Promise<[FileSystemDirectoryHandle, string]> {
  const names = path.split('/');
  return [await openDirectory(names.slice(0, -1), create), names[names.length - 1]];
}

export async function defaultIfMissing<Result>(
  operation: Promise<Result>,
  defaultResult: Result,
): Promise<Result> {
  try {
    return await operation;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotFoundError') return defaultResult;
    throw error;
  }
}

export async function readBlob(path: string): Promise<Blob> {
  const [parent, name] = await openParent(path);
  return (await parent.getFileHandle(name)).getFile();
}

export async function writeBlob(path: string, blob: Blob): Promise<void> {
  const [parent, name] = await openParent(path, true);
  const stream = await (await parent.getFileHandle(name, { create: true })).createWritable();
  await stream.write(blob);
  await stream.close();
}

interface MovableFileHandle extends FileSystemFileHandle {
  move(parent: FileSystemDirectoryHandle, name: string): Promise<void>;
}

export async function moveEntry(source: string, destination: string): Promise<void> {
  const [parent, name] = await openParent(source);
  const handle = (await parent.getFileHandle(name)) as MovableFileHandle;
  await handle.move(...(await openParent(destination, true)));
}

export async function removeEntry(path: string): Promise<void> {
  const [parent, name] = await openParent(path);
  await parent.removeEntry(name);
}

export async function listEntries(path: string): Promise<FileSystemHandle[]> {
  const directory = await openDirectory(path.split('/'), false);
  const entries: FileSystemHandle[] = [];
  for await (const entry of directory.values()) entries.push(entry);
  return entries;
}

export async function computeMd5(blob: Blob): Promise<string> {
  return bytesToHex(md5(new Uint8Array(await blob.arrayBuffer())));
}
