import { decodeTrace } from '../../../src/domain/formats/decodeTrace';
import { MAXIMUM_TRACE_BYTES } from '../../../src/domain/formats/traceLimits';
import { buildAbifBytes, buildScfBytes } from '../../../test/traceBuilders';

test.each([
  ['an empty file', new Uint8Array(0), /empty/],
  ['a PNG image', Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'), /not a sequencing trace/],
  ['a ZTR trace', Buffer.from('\xaeZTR\r\n\x1a\n', 'latin1'), /ZTR/],
  ['a file over the size limit', new Uint8Array(MAXIMUM_TRACE_BYTES + 1), /over 20 MB/],
])('refuses %s with its cause', (_, bytes, detailPattern) => {
  expect(() => decodeTrace(bytes)).toThrow(
    expect.objectContaining({
      message: 'Not a readable ABIF or SCF file',
      detail: expect.stringMatching(detailPattern),
    }),
  );
});

describe.each([
  ['ABIF', buildAbifBytes],
  ['SCF', buildScfBytes],
])('%s', (_, buildBytes) => {
  const bytes = buildBytes({ calls: 'ACGTA' });

  test('refuses every truncation as cut short', () => {
    for (let length = 4; length < bytes.length; length++) {
      expect(() => decodeTrace(bytes.subarray(0, length))).toThrow(
        expect.objectContaining({ reason: 'truncated' }),
      );
    }
  });

  test('decodes a view at an odd offset of a larger buffer', () => {
    const view = Uint8Array.of(0, ...bytes, 0).subarray(1, -1);
    expect(decodeTrace(view)).toEqual(decodeTrace(bytes));
  });

  test('leaves its input unchanged', () => {
    const copy = bytes.slice();
    decodeTrace(copy);
    expect(copy).toEqual(bytes);
  });
});
