import { range } from 'es-toolkit';

import { getMemoryIdRange, getShard } from './cloudLayout';
import { readSnapshots } from './readSnapshots';
import { parseSnapshot, serializeSnapshot } from './snapshotFormat';

const ID = '00000000-0000-4000-8000-000000000000';
const TOMBSTONE = { kind: 'memory', id: ID, deletedAt: 1 } as const;

it('reads what it writes', () => {
  expect(parseSnapshot(serializeSnapshot([TOMBSTONE]), '00')).toEqual({
    records: [TOMBSTONE],
    isCorrupt: false,
  });
});

it.each(['', 'null', '[]', '<html>', '{"formatVersion":1}', '{"formatVersion":0,"records":[]}'])(
  'reports the text %j as corrupt',
  (text) => expect(parseSnapshot(text, '00')).toEqual({ records: [], isCorrupt: true }),
);

it.each([
  ['an id that is a path', { ...TOMBSTONE, id: '../../secret' }],
  ['too many nested values', { ...TOMBSTONE, tagIds: range(50_000) }],
  ['an unknown kind', { ...TOMBSTONE, kind: 'album' }],
  ['an id of another shard', { ...TOMBSTONE, id: ID.replace('00', 'ff') }],
])('keeps the valid records beside one with %s', (_description, record) => {
  const text = JSON.stringify({ formatVersion: 1, records: [record, TOMBSTONE] });

  expect(parseSnapshot(text, '00')).toEqual({ records: [TOMBSTONE], isCorrupt: true });
});

it('does not write an invalid record', () => {
  expect(() => serializeSnapshot([{ ...TOMBSTONE, deletedAt: -1 }])).toThrow('deletedAt');
});

it('refuses a snapshot above 64 MB without reading it', async () => {
  const drive = { readFile: jest.fn() };
  const file = { name: `00.${ID}.json`, byteCount: 64 * 1024 * 1024 + 1 };

  const [snapshot] = await readSnapshots(drive, '00', [file]);

  expect(snapshot.error).toMatchObject({ reason: 'corruptSnapshot' });
  expect(drive.readFile).not.toHaveBeenCalled();
});

it('gives each of 64 shards an id range that holds exactly its memories', () => {
  const ids = range(256).map((byte) => byte.toString(16).padStart(2, '0') + 'f'.repeat(34));
  const getIdShard = (id) => getShard({ kind: 'memory', id });
  const shards = new Set(ids.map(getIdShard));

  expect(shards.size).toBe(64);
  for (const shard of shards) {
    const [lowerBound, upperBound] = getMemoryIdRange(shard);
    expect(ids.filter((id) => id >= lowerBound && id <= upperBound)).toEqual(
      ids.filter((id) => getIdShard(id) === shard),
    );
  }
});
