import type { FakeCloud } from '@dev/fakeSyncStore';

export function listCloudPaths(cloud: FakeCloud, directory: 'records' | 'images'): string[] {
  return [...cloud.filesByPath.keys()].filter((path) => path.startsWith(directory)).sort();
}

/** Returns the text of every snapshot. */
export function readSnapshotTexts(cloud: FakeCloud): string[] {
  return listCloudPaths(cloud, 'records').map((path) =>
    Buffer.from(cloud.filesByPath.get(path)).toString(),
  );
}
