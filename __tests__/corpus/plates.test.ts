import { mergeAllPairs } from '../../src/actions/batches/mergeAllPairs';
import { buildPairing } from '../../src/domain/pairing/buildPairing';
import { pairByName } from '../../src/domain/pairing/pairByName';
import { NO_CORRECTIONS } from '../../src/domain/pairing/pairCorrections';
import { readCorpusBytes, readCorpusJson } from '../../test/corpus';
import { listTraces, runZipImport } from '../../test/importActions';
import { startTestApp } from '../../test/testDevice';

const manifest = readCorpusJson('manifest.json');
const publishedPairs = readCorpusJson('workflows.json').filter(({ kind }) => kind === 'pair');

test('finds the 14 published pairs among all names, and no other', () => {
  const actualPairs = pairByName(manifest.map(({ file }) => file))
    .filter(({ forward, reverse }) => forward.length > 0 && reverse.length > 0)
    .map(({ forward, reverse }) => [...forward, ...reverse]);
  expect(actualPairs).toHaveLength(14);
  expect(actualPairs.sort()).toEqual(
    publishedPairs.map(({ forward, reverse }) => [forward, reverse]).sort(),
  );
});

describe('the whole corpus as one zip', () => {
  let app;
  let report;
  beforeAll(async () => {
    app = await startTestApp();
    report = await runZipImport(
      app,
      manifest.map(({ file }) => ({ name: file, bytes: readCorpusBytes(file) })),
    );
  });

  function listFileNames(status) {
    return report.outcomes
      .filter(outcome => outcome.status === status)
      .map(({ fileName }) => fileName)
      .sort();
  }

  test('fails exactly the files that must be refused', () => {
    const refusedFiles = manifest.filter(({ outcome }) => outcome === 'refuse');
    expect(listFileNames('failed')).toEqual(refusedFiles.map(({ file }) => file).sort());
  });

  test('skips only the SCF copies of ABIF files', () => {
    expect(listFileNames('skipped')).toEqual([
      'traces/sangerseqR/heterozygous.scf',
      'traces/tg-oss/example1.scf',
    ]);
  });

  test('merges every pair but the one without an overlap', async () => {
    const pairing = buildPairing(await listTraces(app), NO_CORRECTIONS);
    const outcomes = await app.dispatch(mergeAllPairs({ ...pairing, singles: [] }, 'corpus'));
    expect(outcomes).toHaveLength(14);
    expect(outcomes.filter(({ status }) => status !== 'merged')).toMatchObject([
      { sample: 'Dunedin' },
    ]);
  });
});
