import {
  buildAbifTags,
  encodeAbif,
  encodeCharTag,
  encodeShortTag,
} from '../../../src/domain/formats/abif/encodeAbif';
import { decodeTrace } from '../../../src/domain/formats/decodeTrace';
import { MAXIMUM_BASE_COUNT, MAXIMUM_SAMPLE_COUNT } from '../../../src/domain/formats/traceLimits';
import { buildAbifBytes, buildTestSignal } from '../../../test/traceBuilders';

const SIGNAL = buildTestSignal({ calls: 'ACGTA', quals: [10, 20, 30, 40, 50] });

const encodeText = text => encodeCharTag(Buffer.from(text, 'latin1'));

/** Decodes SIGNAL's file with some tags replaced. A null value removes its tag. */
function decodeWithTags(replacements) {
  const entries = Object.entries({ ...buildAbifTags(SIGNAL), ...replacements });
  return decodeTrace(encodeAbif(Object.fromEntries(entries.filter(([, tag]) => tag !== null))));
}

test('decodes calls, qualities, peaks and channels', () => {
  expect(decodeWithTags({})).toEqual({ ...SIGNAL, format: 'abif', hasAlternateCalls: false });
});

test('names the channels by the dye order', () => {
  const { A, C, G, T } = SIGNAL.channels;
  // The file's data is in G, A, T, C order.
  expect(decodeWithTags({ FWO_1: encodeText('CAGT') }).channels).toEqual({ C: G, A, G: T, T: C });
});

test('reads samples as signed big-endian values', () => {
  const tag = { ...encodeShortTag([]), data: Uint8Array.of(0x01, 0x02, 0xff, 0xfe, 0x00, 0x07) };
  const { channels } = decodeWithTags({ DATA9: tag, DATA10: tag, DATA11: tag, DATA12: tag });
  expect([...channels.A]).toEqual([258, -2, 7]);
});

test('reads peak positions as unsigned', () => {
  const trace = decodeTrace(buildAbifBytes({ calls: 'ACGT'.repeat(1000) }));
  expect(trace.peaks.at(-1)).toBe(48_000);
});

test('keeps peaks that repeat or step back', () => {
  const peaks = [12, 12, 36, 24, 60];
  expect(decodeWithTags({ PLOC2: encodeShortTag(peaks) }).peaks).toEqual(peaks);
});

test('limits a peak past the signal to the last sample', () => {
  const { peaks } = decodeWithTags({ PLOC2: encodeShortTag([12, 24, 36, 48, 9000]) });
  expect(peaks[4]).toBe(SIGNAL.channels.A.length - 1);
});

test('upper-cases calls and turns other characters into N in place', () => {
  expect(decodeWithTags({ PBAS2: encodeText('ar-ß\0') }).calls).toBe('ARNNN');
});

describe('call sets', () => {
  const SET_1 = {
    PBAS1: encodeText('TTTTT'),
    PLOC1: encodeShortTag([1, 2, 3, 4, 5]),
    PCON1: encodeCharTag(Uint8Array.of(9, 8, 7, 6, 5)),
  };

  test('prefers set 2 and reports that set 1 differs', () => {
    expect(decodeWithTags(SET_1)).toMatchObject({ ...SIGNAL, hasAlternateCalls: true });
  });

  test('takes peaks and qualities from set 1 when the calls come from it', () => {
    expect(decodeWithTags({ ...SET_1, PBAS2: null })).toMatchObject({
      calls: 'TTTTT',
      peaks: [1, 2, 3, 4, 5],
      quals: [9, 8, 7, 6, 5],
    });
  });

  test('falls back to the peaks of the other set when their count agrees', () => {
    expect(decodeWithTags({ ...SET_1, PLOC2: null }).peaks).toEqual([1, 2, 3, 4, 5]);
  });

  test('stores zeros when no set has one quality per call', () => {
    const { quals } = decodeWithTags({ PCON2: null, PCON1: encodeCharTag(Uint8Array.of(40, 40)) });
    expect(quals).toEqual([0, 0, 0, 0, 0]);
  });
});

describe('run details', () => {
  test('reads inline and external values', () => {
    const run = {
      sampleName: 'Größe 1',
      instrument: '3730xl',
      dyeSet: 'E',
      runDate: '2026-02-28',
      lane: 77,
      well: 'B9',
    };
    expect(decodeTrace(buildAbifBytes({ calls: 'ACGT', run })).run).toEqual(run);
  });

  test('replaces a byte that is not valid UTF-8', () => {
    expect(decodeWithTags({ SMPL1: encodeText('Müller') }).run.sampleName).toBe('M\ufffdller');
  });

  test('prefers HCFG 3 to MODL 1', () => {
    const { run } = decodeWithTags({ HCFG3: encodeText('3130xl'), MODL1: encodeText('3100') });
    expect(run.instrument).toBe('3130xl');
  });

  test('omits malformed values', () => {
    const februaryThirtieth = encodeCharTag(Uint8Array.of(0x07, 0xea, 2, 30));
    const { run } = decodeWithTags({ RUND1: februaryThirtieth, LANE1: encodeText('seven') });
    expect(run).toEqual({});
  });
});

const WITHOUT_CALLS = { PBAS1: null, PBAS2: null };

test.each([
  ['notBaseCalled', WITHOUT_CALLS],
  ['fragmentAnalysis', { ...WITHOUT_CALLS, StdF1: encodeText('GS500') }],
  ['fragmentAnalysis', { ...WITHOUT_CALLS, MODF1: encodeText('FragmentAnalysis50_POP7') }],
  ['peakCountMismatch', { PBAS2: encodeText('ACGTAC') }],
  ['invalidDyeOrder', { FWO_1: encodeText('GATT') }],
  ['invalidSignal', { DATA11: null }],
  ['invalidSignal', { DATA11: encodeShortTag([1, 2, 3]) }],
  ['tooManyBases', { PBAS2: encodeText('A'.repeat(MAXIMUM_BASE_COUNT + 1)) }],
  ['tooManySamples', { DATA9: encodeShortTag(new Int16Array(MAXIMUM_SAMPLE_COUNT + 1)) }],
])('refuses a file as %s (case %#)', (reason, replacements) => {
  expect(() => decodeWithTags(replacements)).toThrow(expect.objectContaining({ reason }));
});
