import { getChromatogramLayout } from '../../../src/domain/chromatogram/chromatogramLayout';
import { drawColumnExcerpt, drawFocusExcerpt } from '../../../src/domain/chromatogram/drawExcerpts';
import { drawOverview } from '../../../src/domain/chromatogram/drawOverview';
import { indexFlagCodes } from '../../../src/domain/chromatogram/layers/drawFlags';
import { renderChromatogramSvg } from '../../../src/domain/chromatogram/renderChromatogramSvg';
import { formatFasta } from '../../../src/domain/exports/formatFasta';
import { formatFastq } from '../../../src/domain/exports/formatFastq';
import { formatQualityCsv } from '../../../src/domain/exports/formatQualityCsv';
import { buildTraceExport, listTraceQualityRows } from '../../../src/domain/exports/traceExport';
import { TraceFormatError } from '../../../src/domain/formats/traceFormatError';
import { findMixedPeaks } from '../../../src/domain/mixedPeaks/findMixedPeaks';
import { renderTraceReport } from '../../../src/domain/reports/renderTraceReport';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings/settings';
import { runTaskSync } from '../../../src/domain/tasks/task';
import { summarizeTrace } from '../../../src/domain/trace/summarizeTrace';
import { keptRange } from '../../../src/domain/trimming/keptRange';
import { createDamagedFileGenerator } from '../../../test/damagedTraceFiles';
import { getRunCount } from '../../../test/propertyRuns';
import { decodeTestTrace } from '../../../test/traceBuilders';

const SEEDS_PER_TEST = getRunCount(400, 2000);
const FIRST_SEEDS = Array.from(
  { length: getRunCount(400, 100_000) / SEEDS_PER_TEST },
  (_, index) => index * SEEDS_PER_TEST,
);

const damageFile = createDamagedFileGenerator();

/** Returns null for a refusal. Any other exception fails the test. */
function importOrRefuse(bytes) {
  try {
    return decodeTestTrace(bytes);
  } catch (error) {
    if (error instanceof TraceFormatError && error.detail) return null;
    throw error;
  }
}

function expectConsistentTrace({ trace, channels, bytes }) {
  const sampleCount = channels.A.length;
  const perBaseArrays = [
    trace.quals,
    trace.effectiveQuals,
    trace.peaks,
    ...Object.values(trace.peakHeights),
  ];
  expect(trace.calls).toMatch(/^[ACGTRYSWKMBDHVN]+$/);
  expect(perBaseArrays.every(values => values.length === trace.calls.length)).toBe(true);
  expect(perBaseArrays.flat().every(value => Number.isInteger(value) && value >= 0)).toBe(true);
  expect(Object.values(channels).every(samples => samples.length === sampleCount)).toBe(true);
  expect(Math.max(...trace.peaks)).toBeLessThan(sampleCount);
  expect(Math.max(sampleCount, trace.calls.length)).toBeLessThanOrEqual(bytes.length);
}

/** Trims, flags, draws and exports the trace, and returns all the output. */
function runLaterSteps({ trace, channels }, orientation) {
  const settings = DEFAULT_SETTINGS;
  const flags = findMixedPeaks(trace, settings.mixedPeakShare);
  const frame = { trace, channels, orientation, widthPx: 358, heightPx: 124 };
  const layout = getChromatogramLayout(trace, orientation);
  const flagCodes = indexFlagCodes(flags, trace.mixedStretch, orientation);
  const columns = layout.letters.slice(0, 15);
  const sequenceRecord = buildTraceExport(trace, orientation);
  const rowOptions = { orientation, includeTrimmedEnds: true };
  return [
    summarizeTrace(trace),
    keptRange(trace, { method: 'window', windowSize: 10, minimumMeanQ: 20 }),
    flags,
    drawOverview({ trace, layout, flagCodes }, 358, 34),
    drawFocusExcerpt(frame, columns.at(-1)),
    drawColumnExcerpt(frame, { columns }),
    renderChromatogramSvg({ ...frame, flags, range: { start: 0, end: trace.calls.length } }),
    sequenceRecord && [formatFasta([sequenceRecord]), formatFastq([sequenceRecord])],
    formatQualityCsv(listTraceQualityRows(trace, settings.mixedPeakShare, rowOptions) ?? []),
    runTaskSync(renderTraceReport({ ...frame, settings, alignmentSection: null, exportedAt: 0 })),
  ];
}

function findInvalidValue(output) {
  const text = JSON.stringify(output, (_, value) =>
    typeof value === 'number' ? String(value) : value,
  );
  return /NaN|Infinity|undefined|Invalid Date/.exec(text)?.[0];
}

test.each(FIRST_SEEDS)(
  'each damaged file from seed %i on is refused or fully usable',
  firstSeed => {
    let decodedCount = 0;
    for (let seed = firstSeed; seed < firstSeed + SEEDS_PER_TEST; seed++) {
      try {
        const imported = importOrRefuse(damageFile(seed));
        if (!imported) continue;
        decodedCount++;
        expectConsistentTrace(imported);
        expect(findInvalidValue(runLaterSteps(imported, seed % 2 ? 'rev' : 'fwd'))).toBeUndefined();
      } catch (error) {
        throw new Error(`Failed for seed ${seed}`, { cause: error });
      }
    }
    expect(decodedCount / SEEDS_PER_TEST).toBeGreaterThan(0.25);
    expect(decodedCount / SEEDS_PER_TEST).toBeLessThan(0.75);
  },
);
