import fc from 'fast-check';
import { decodeBase64, encodeBase64 } from '../../../src/device/native/base64';
import { getRunCount } from '../../../test/propertyRuns';

const OPTIONS = { seed: 1, numRuns: getRunCount(200, 2000) };
const byteArrays = fc.uint8Array({ maxLength: 300, size: 'max' });

test('encoding agrees with Node', () => {
  fc.assert(
    fc.property(byteArrays, bytes => {
      expect(encodeBase64(bytes)).toBe(Buffer.from(bytes).toString('base64'));
    }),
    OPTIONS,
  );
});

test('decoding agrees with Node', () => {
  fc.assert(
    fc.property(byteArrays, bytes => {
      expect(decodeBase64(Buffer.from(bytes).toString('base64'))).toEqual(bytes);
    }),
    OPTIONS,
  );
});

test('encodes only the bytes of a view', () => {
  expect(encodeBase64(Uint8Array.of(1, 2, 3, 4, 5).subarray(1, 4))).toBe('AgME');
});

test('encodes more bytes than one call can take as arguments', () => {
  const bytes = new Uint8Array(2_000_000).fill(0xff);
  expect(Buffer.from(encodeBase64(bytes), 'base64').equals(bytes)).toBe(true);
});
