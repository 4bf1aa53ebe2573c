import { PLATFORMS, setUpPhone } from '../../../test/native/setUpPhone';
import { nativeClipboard } from '../../../src/device/native/nativeClipboard';
import { phone } from '../../../test/native/phone';

describe.each(PLATFORMS)('on %s', platform => {
  setUpPhone(platform);

  test('reads the text that was written', async () => {
    await nativeClipboard.writeText('ACGT');
    expect(await nativeClipboard.readText()).toBe('ACGT');
  });

  test('reads no text when an image was copied', async () => {
    phone.clipboardText = null;
    expect(await nativeClipboard.readText()).toBe('');
  });
});
