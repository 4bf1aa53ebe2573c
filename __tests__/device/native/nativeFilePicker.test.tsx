import { PLATFORMS, setUpPhone } from '../../../test/native/setUpPhone';
import { nativeFilePicker } from '../../../src/device/native/nativeFilePicker';
import { nativeFileSystem } from '../../../src/device/native/nativeFileSystem';
import { StorageFullError } from '../../../src/domain/userError';
import { fileSystemDouble } from '../../../test/native/fileSystemDouble';
import { pickerDouble } from '../../../test/native/libraryDoubles';
import { getIosTemporaryInbox } from '../../../test/native/otherApps';
import { createNativeError, fillDisk, phone } from '../../../test/native/phone';

const FILE = { name: 'clone #3 50% é.ab1', bytes: Uint8Array.of(1, 2, 3) };
const DESTINATION = { area: 'cache', path: 'temporary/1/import' };

function pickFiles(files, allowMultiple = true) {
  phone.filesToPick = [...files];
  return nativeFilePicker.pickFiles({ allowMultiple });
}

describe.each(PLATFORMS)('on %s', platform => {
  setUpPhone(platform);

  test('returns the name and size of each file', async () => {
    expect(await pickFiles([FILE, { name: 'b.scf', bytes: Uint8Array.of(4) }])).toMatchObject([
      { name: FILE.name, byteLength: 3 },
      { name: 'b.scf', byteLength: 1 },
    ]);
  });

  test('limits the selection to one file', async () => {
    expect(await pickFiles([FILE, FILE], false)).toHaveLength(1);
  });

  test('copies a file whose URL is percent-encoded', async () => {
    const [file] = await pickFiles([FILE]);
    await file.copyTo(DESTINATION);
    await file.release();
    expect(await nativeFileSystem.readBytes(DESTINATION)).toEqual(FILE.bytes);
  });

  test('leaves no copy of a file that is released without being imported', async () => {
    const [file] = await pickFiles([FILE]);
    await file.release();
    expect(phone.bytesByPath.size).toBe(0);
  });

  test('rejects a copy on a full disk with StorageFullError', async () => {
    const [file] = await pickFiles([FILE]);
    fillDisk();
    await expect(file.copyTo(DESTINATION)).rejects.toBeInstanceOf(StorageFullError);
  });

  test('returns no file when the user cancels', async () => {
    expect(await pickFiles([])).toEqual([]);
  });

  test('returns the selection once after a double tap', async () => {
    const selections = await Promise.all([pickFiles([FILE]), pickFiles([FILE])]);
    expect(selections.map(files => files.length)).toEqual([1, 0]);
  });

  test('rejects when the picker cannot open', async () => {
    pickerDouble.pick.mockRejectedValueOnce(createNativeError('NULL_PRESENTER', 'No presenter'));
    await expect(pickFiles([FILE])).rejects.toThrow('No presenter');
  });
});

describe('an Android provider', () => {
  setUpPhone('android');

  test('may omit the display name', async () => {
    expect(await pickFiles([{ ...FILE, name: null }])).toMatchObject([{ name: 'Unnamed file' }]);
  });
});

describe("the iOS picker's inbox", () => {
  setUpPhone('ios');

  test('may be emptied before a long import reaches the file', async () => {
    const [file] = await pickFiles([FILE]);
    await fileSystemDouble.unlink(getIosTemporaryInbox());
    await file.copyTo(DESTINATION);
    expect(await nativeFileSystem.readBytes(DESTINATION)).toEqual(FILE.bytes);
  });
});
