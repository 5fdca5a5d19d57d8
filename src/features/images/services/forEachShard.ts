import { delay } from 'es-toolkit/promise/delay';
import { range } from 'es-toolkit/math/range';

// The names are computed, because listing 256 directories blocks a phone's JavaScript thread.
const SHARD_NAMES = range(256).map((index) => index.toString(16).padStart(2, '0'));
const MAX_BLOCKING_MS = 8;

/** Visits every name that `getShardName` can return, whether or not its directories exist. */
export async function forEachShard(
  visitShard: (shardName: string) => Promise<void>,
  signal?: AbortSignal,
): Promise<void> {
  let resumedAt = Date.now();
  for (const shardName of SHARD_NAMES) {
    await visitShard(shardName);
    if (Date.now() - resumedAt < MAX_BLOCKING_MS) continue;
    // File calls are synchronous on a phone, so this yields to the event loop between shards.
    await delay(0, { signal });
    resumedAt = Date.now();
  }
}
