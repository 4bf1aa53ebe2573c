import { deflateRawSync } from 'node:zlib';
import { zipSync } from 'fflate';
import { openZipArchive } from '../../../src/domain/archives/openZipArchive';
import { createRandom, drawSequence } from '../../../src/domain/sample/random';
import { TaskCancelledError } from '../../../src/domain/tasks/task';
import { buildZip, createByteSource } from '../../../test/buildZip';

const MEGABYTE = 1024 ** 2;
const LIMITS = {
  maximumEntryCount: 10,
  maximumEntryBytes: MEGABYTE,
  maximumTotalBytes: 3 * MEGABYTE,
};
const TEXT = drawSequence(createRandom(1), 400_000);
const ENTRY = { name: 'plate/read.ab1', bytes: Buffer.from(TEXT) };

function openBytes(zipBytes) {
  return openZipArchive(createByteSource(zipBytes), LIMITS);
}

async function readFirstEntry(zipBytes) {
  const archive = await openBytes(zipBytes);
  return Buffer.from(await archive.readEntry(archive.entries[0])).toString();
}

async function listNames(entries) {
  return (await openBytes(buildZip(entries))).entries.map(entry => entry.name);
}

describe('content', () => {
  test.each([
    ['a deflated entry', () => buildZip([ENTRY])],
    ['a stored entry', () => buildZip([{ ...ENTRY, method: 0 }])],
    ['a data descriptor', () => buildZip([ENTRY], { hasDataDescriptors: true })],
    [
      'a stored entry with a data descriptor',
      () => buildZip([{ ...ENTRY, method: 0 }], { hasDataDescriptors: true }),
    ],
    ['zip64 records', () => buildZip([ENTRY], { isZip64: true })],
    [
      'zip64 records before the longest comment',
      () => buildZip([ENTRY], { isZip64: true, comment: 'x'.repeat(0xffff) }),
    ],
    ['an archive written by fflate', () => zipSync({ [ENTRY.name]: new Uint8Array(ENTRY.bytes) })],
  ])('reads %s', async (_description, build) => {
    expect(await readFirstEntry(build())).toBe(TEXT);
  });

  test.each([0, 8])('reads an empty entry with method %i', async method => {
    expect(await readFirstEntry(buildZip([{ name: 'a', bytes: Buffer.alloc(0), method }]))).toBe(
      '',
    );
  });

  test('never reads more than one entry of the source at a time', async () => {
    const source = createByteSource(buildZip(Array(5).fill({ ...ENTRY, method: 0 })));
    const readBytes = jest.spyOn(source, 'readBytes');
    const archive = await openZipArchive(source, LIMITS);
    for (const entry of archive.entries) await archive.readEntry(entry);
    expect(Math.max(...readBytes.mock.calls.map(([{ start, end }]) => end - start))).toBe(
      TEXT.length,
    );
  });

  test('stops when cancelled', async () => {
    const archive = await openBytes(buildZip([ENTRY]));
    await expect(
      archive.readEntry(archive.entries[0], { signal: { aborted: true } }),
    ).rejects.toThrow(TaskCancelledError);
  });
});

describe('names', () => {
  const bytes = Buffer.from('x');

  test('omits directories', async () => {
    expect(await listNames([{ name: 'plate/', bytes: Buffer.alloc(0) }, ENTRY])).toEqual([
      ENTRY.name,
    ]);
  });

  test('decodes UTF-8 without its flag', async () => {
    expect(await listNames([{ name: 'Müller_样品.ab1', bytes }])).toEqual(['Müller_样品.ab1']);
  });

  test('replaces a byte that is not valid UTF-8', async () => {
    const name = Buffer.from('M\x81ller_F.ab1', 'latin1');
    expect(await listNames([{ name, bytes }])).toEqual(['M\ufffdller_F.ab1']);
  });

  test('converts backslashes', async () => {
    expect(await listNames([{ name: 'plate\\a.ab1', bytes }])).toEqual(['plate/a.ab1']);
  });
});

describe('refusals', () => {
  const deflatedBytes = deflateRawSync(ENTRY.bytes);

  test.each([
    ['a password', { isEncrypted: true }, 'encryptedEntry'],
    ['Deflate64', { method: 9 }, 'unsupportedCompression'],
    ['a wrong checksum', { declaredCrc: 1 }, 'damagedEntry'],
    ['more bytes than declared', { declaredLength: 100 }, 'damagedEntry'],
    ['fewer bytes than declared', { declaredLength: TEXT.length + 1 }, 'damagedEntry'],
    ['a truncated stream', { compressedBytes: deflatedBytes.subarray(0, 999) }, 'damagedEntry'],
    [
      'data after its stream',
      { compressedBytes: Buffer.concat([deflatedBytes, Buffer.alloc(MEGABYTE)]) },
      'damagedEntry',
    ],
    ['a size over the limit', { declaredLength: MEGABYTE + 1 }, 'entryTooLarge'],
  ])('refuses an entry with %s', async (_description, fields, reason) => {
    await expect(readFirstEntry(buildZip([{ ...ENTRY, ...fields }]))).rejects.toMatchObject({
      reason,
    });
  });

  test('says that a truncated archive is cut short', async () => {
    await expect(openBytes(buildZip([ENTRY]).subarray(0, -30))).rejects.toMatchObject({
      detail: expect.stringContaining('cut short'),
    });
  });

  test('refuses a directory that holds more entries than its count', async () => {
    const zipBytes = buildZip([ENTRY, ENTRY]);
    zipBytes[zipBytes.length - 12] = 1;
    await expect(openBytes(zipBytes)).rejects.toMatchObject({ reason: 'damagedArchive' });
  });

  test('refuses too many entries when opening', async () => {
    const entries = Array(11).fill({ name: 'a', bytes: Buffer.alloc(1) });
    await expect(openBytes(buildZip(entries))).rejects.toMatchObject({
      detail: 'It holds more than 10 files.',
    });
  });

  test('refuses declared sizes over the total limit when opening', async () => {
    const entries = Array(4).fill({ name: 'a', bytes: Buffer.alloc(MEGABYTE) });
    await expect(openBytes(buildZip(entries))).rejects.toMatchObject({
      detail: 'It unpacks to more than 3 MB.',
    });
  });

  test('counts the inflated bytes of an entry that understates its size', async () => {
    const entry = { name: 'a', bytes: Buffer.alloc(4 * MEGABYTE), declaredLength: 10 };
    await expect(readFirstEntry(buildZip([entry]))).rejects.toMatchObject({
      reason: 'archiveTooLarge',
    });
  });
});
