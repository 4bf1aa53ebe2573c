import { PLATFORMS, setUpPhone } from '../../../test/native/setUpPhone';
import { nativeFileSystem as files } from '../../../src/device/native/nativeFileSystem';
import { StorageFullError } from '../../../src/domain/userError';
import { fillDisk } from '../../../test/native/phone';

const LOCATION = { area: 'data', path: 'traces/first.ab1' };
const SIBLING = { area: 'data', path: 'traces/second.ab1' };
const IN_NEW_DIRECTORY = { area: 'cache', path: 'temporary/1/copy.ab1' };
const BYTES = Uint8Array.of(0, 127, 128, 255, 10);

describe.each(PLATFORMS)('on %s', platform => {
  setUpPhone(platform);
  beforeEach(() => files.writeBytes(LOCATION, BYTES));

  test('reads the bytes that were written', async () => {
    expect(await files.readBytes(LOCATION)).toEqual(BYTES);
  });

  test.each([
    ['inside the file', { start: 1, end: 3 }, [127, 128]],
    ['across the end', { start: 3, end: 100 }, [255, 10]],
    ['past the end', { start: 5, end: 9 }, []],
    ['of length 0', { start: 2, end: 2 }, []],
  ])('reads a range %s', async (_description, byteRange, expectedBytes) => {
    expect([...(await files.readBytes(LOCATION, byteRange))]).toEqual(expectedBytes);
  });

  test('rejects a read of a missing file', async () => {
    await expect(files.readBytes(SIBLING)).rejects.toThrow('ENOENT');
  });

  test('writes text as UTF-8', async () => {
    await files.writeText(SIBLING, 'µ🧬');
    expect(Buffer.from(await files.readBytes(SIBLING)).toString('hex')).toBe('c2b5f09fa7ac');
  });

  test('appends to a file that it first creates', async () => {
    await files.appendBytes(IN_NEW_DIRECTORY, Uint8Array.of(1));
    await files.appendBytes(IN_NEW_DIRECTORY, Uint8Array.of(2, 3));
    expect([...(await files.readBytes(IN_NEW_DIRECTORY))]).toEqual([1, 2, 3]);
  });

  test('copies a file into a new directory of the other area', async () => {
    await files.copyFile(LOCATION, IN_NEW_DIRECTORY);
    expect(await files.readBytes(IN_NEW_DIRECTORY)).toEqual(BYTES);
  });

  test('hashes with SHA-256', async () => {
    await files.writeText(SIBLING, 'abc');
    expect(await files.hashFile(SIBLING)).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });

  test('deletes a directory with its files', async () => {
    await files.deletePath({ area: 'data', path: 'traces' });
    await expect(files.getByteLength(LOCATION)).rejects.toThrow('ENOENT');
  });

  test('accepts the deletion of a missing path', async () => {
    await expect(files.deletePath(SIBLING)).resolves.toBeUndefined();
  });

  test.each([
    ['writeBytes', () => files.writeBytes(SIBLING, BYTES)],
    ['writeText', () => files.writeText(SIBLING, 'ACGT')],
    ['appendBytes', () => files.appendBytes(LOCATION, BYTES)],
    ['copyFile', () => files.copyFile(LOCATION, SIBLING)],
    ['creating a directory', () => files.writeBytes(IN_NEW_DIRECTORY, BYTES)],
  ])('%s on a full disk rejects with StorageFullError', async (_description, write) => {
    fillDisk();
    await expect(write()).rejects.toBeInstanceOf(StorageFullError);
  });

  test('recognises a full disk when a copy is larger than the free space', async () => {
    fillDisk(500e6);
    await expect(files.copyFile(LOCATION, SIBLING)).rejects.toBeInstanceOf(StorageFullError);
  });

  test('does not report another write failure as a full disk', async () => {
    await expect(files.copyFile(SIBLING, IN_NEW_DIRECTORY)).rejects.toThrow('ENOENT');
  });
});
