import { PLATFORMS, setUpPhone } from '../../../test/native/setUpPhone';
import { nativeFileSystem } from '../../../src/device/native/nativeFileSystem';
import { nativeShareService } from '../../../src/device/native/nativeShareService';
import { phone } from '../../../test/native/phone';

const LOCATION = { area: 'cache', path: 'temporary/1/β-gal #2 [F].fasta' };

describe.each(PLATFORMS)('on %s', platform => {
  setUpPhone(platform);
  beforeEach(() => nativeFileSystem.writeText(LOCATION, '>read'));

  test('gives the recipient the name, type and content', async () => {
    expect(await nativeShareService.shareFile(LOCATION, 'text/plain')).toBe('shared');
    expect(phone.sharedFiles).toEqual([
      { name: 'β-gal #2 [F].fasta', type: 'text/plain', text: '>read' },
    ]);
  });

  test('reports a cancelled share without rejecting', async () => {
    phone.isShareCancelled = true;
    expect(await nativeShareService.shareFile(LOCATION, 'text/plain')).toBe('cancelled');
  });
});
