import { forEachShard } from '@/features/images/services/forEachShard';
import { RENDERED_DIRECTORY, THUMBNAILS_DIRECTORY } from '@/features/images/utils/imagePaths';
import type { StoredPath } from '@/lib/services/fileStorage';
import type { Services } from '@/lib/services/types';

/** Byte counts. */
export interface StorageUsage {
  originals: number;
  renderedCopies: number;
  thumbnails: number;
  database: number;
  total: number;
  free: number;
}

async function measureShardedDirectory(
  { files }: Services,
  directory: StoredPath,
  signal?: AbortSignal,
): Promise<number> {
  let byteCount = 0;
  await forEachShard(async (shardName) => {
    byteCount += (await files.getDirectoryInfo(`${directory}/${shardName}`)).byteCount;
  }, signal);
  return byteCount;
}

export async function measureStorage(
  services: Services,
  signal?: AbortSignal,
): Promise<StorageUsage> {
  const [{ originals, database }] = await services.database.query<{
    originals: number;
    database: number;
  }>(
    `SELECT
       (SELECT total(original ->> 'byteCount') FROM images WHERE hasOriginal) AS originals,
       (SELECT page_count * page_size FROM pragma_page_count, pragma_page_size) AS "database"`,
  );
  const renderedCopies = await measureShardedDirectory(services, RENDERED_DIRECTORY, signal);
  const thumbnails = await measureShardedDirectory(services, THUMBNAILS_DIRECTORY, signal);
  return {
    originals,
    renderedCopies,
    thumbnails,
    database,
    total: originals + renderedCopies + thumbnails + database,
    free: await services.files.getFreeByteCount(),
  };
}
