import { formatFastq } from '../../src/domain/exports/formatFastq';
import { buildTraceExport } from '../../src/domain/exports/traceExport';
import { renderTraceReport } from '../../src/domain/reports/renderTraceReport';
import { DEFAULT_SETTINGS } from '../../src/domain/settings/settings';
import { runTaskSync } from '../../src/domain/tasks/task';
import { readCorpusJson } from '../../test/corpus';
import { listReadableCorpusPaths, loadCorpusTrace } from '../../test/corpusTraces';

const corpusReads = listReadableCorpusPaths().map(path => ({ path, ...loadCorpusTrace(path) }));
const usableReads = corpusReads.filter(({ trace }) => trace.keptRange.end > 0);

test('most corpus reads have usable sequence', () => {
  expect(usableReads.length).toBeGreaterThan(60);
});

test.each(usableReads)(
  'the FASTQ of $path has the expected calls and qualities',
  ({ path, trace }) => {
    const { calls, quals } = readCorpusJson(`${path.replace(/^traces/, 'expected')}.json`);
    // A file with no quality above 1 has no quality values.
    const storedQuals = quals?.some(quality => quality > 1) ? quals : Array(calls.length).fill(0);
    const [header, bases, , qualityLine] = formatFastq([buildTraceExport(trace, 'fwd')]).split(
      '\n',
    );
    const [first, last] = /bases (\d+)-(\d+)/.exec(header).slice(1).map(Number);

    expect(bases).toBe(
      calls
        .slice(first - 1, last)
        .toUpperCase()
        .replaceAll('-', 'N'),
    );
    expect([...Buffer.from(qualityLine)].map(charCode => charCode - 33)).toEqual(
      storedQuals.slice(first - 1, last).map(quality => Math.min(quality, 93)),
    );
  },
);

test.each(corpusReads)(
  'the PDF of $path has one row for each 80 kept bases',
  ({ trace, channels }) => {
    const content = { trace, channels, settings: DEFAULT_SETTINGS, orientation: 'rev' };
    const html = runTaskSync(
      renderTraceReport({ ...content, alignmentSection: null, exportedAt: 0 }),
    );
    const { start, end } = trace.keptRange;
    expect(html.split('<svg').length - 1).toBe(Math.ceil((end - start) / 80));
    expect(html.match(/NaN|Infinity|undefined|Invalid Date/)).toBeNull();
  },
);
