import { PLATFORMS, setUpPhone } from '../../../test/native/setUpPhone';
import { nativeFileSystem } from '../../../src/device/native/nativeFileSystem';
import { nativePdfPrinter } from '../../../src/device/native/nativePdfPrinter';
import { StorageFullError } from '../../../src/domain/userError';
import { fileSystemDouble } from '../../../test/native/fileSystemDouble';
import { printDouble } from '../../../test/native/libraryDoubles';
import { fillDisk, phone } from '../../../test/native/phone';

const DESTINATION = { area: 'cache', path: 'report.pdf' };
const printReport = () => nativePdfPrinter.printToFile('<p>Report</p>', DESTINATION);

describe.each(PLATFORMS)('on %s', platform => {
  setUpPhone(platform);

  test('leaves the document only at the destination', async () => {
    await printReport();
    const bytes = await nativeFileSystem.readBytes(DESTINATION);
    expect(Buffer.from(bytes).toString()).toBe('<p>Report</p>');
    expect(phone.bytesByPath.size).toBe(1);
  });

  test('requests A4 instead of the default US Letter', async () => {
    await printReport();
    expect(printDouble.printToFileAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ width: 595, height: 842 }),
    );
  });

  test('rejects when nothing is rendered', async () => {
    phone.isPdfRenderingBroken = true;
    await expect(printReport()).rejects.toThrow(/without a uri|could not be written/);
  });

  test('rejects with StorageFullError on a full disk', async () => {
    fillDisk();
    await expect(printReport()).rejects.toBeInstanceOf(StorageFullError);
  });

  test('deletes a document that cannot be moved', async () => {
    jest.spyOn(fileSystemDouble, 'moveFile').mockRejectedValueOnce(new Error('EIO'));
    await expect(printReport()).rejects.toThrow('EIO');
    expect(phone.bytesByPath.size).toBe(0);
  });
});
