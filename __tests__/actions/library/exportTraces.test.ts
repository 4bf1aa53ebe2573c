import Papa from 'papaparse';
import { exportTraces } from '../../../src/actions/library/exportTraces';
import { applyTrim } from '../../../src/actions/trace/applyTrim';
import { buildFailedReadFile, buildReadFile, drawTemplate } from '../../../test/buildPlate';
import { listLogDetails, listTraces, runImport } from '../../../test/importActions';
import { startTestApp } from '../../../test/testDevice';

const FAILED_FILE = buildFailedReadFile('blank', 'H12');

let app;
beforeEach(async () => {
  app = await startTestApp();
});

async function exportAll(format) {
  const traceIds = (await listTraces(app)).map(trace => trace.id).reverse();
  await app.dispatch(exportTraces({ traceIds, format, scopeName: 'plate7' }));
  return app.device.sharedFiles.at(-1).text;
}

test('writes the trimmed reads as one FASTA in name order', async () => {
  await runImport(app, [buildReadFile('c10', 'GGGGCCCC'), buildReadFile('c2', 'ACGTACGT')]);
  const [{ id }] = await listTraces(app);
  await app.dispatch(applyTrim(id, { method: 'manual', range: { start: 1, end: 5 } }));
  expect(await exportAll('fasta')).toBe('>c2 bases 2-5\nCGTA\n>c10 bases 1-8\nGGGGCCCC\n');
});

test('writes FASTQ', async () => {
  await runImport(app, [buildReadFile('c1', 'ACGT')]);
  expect(await exportAll('fastq')).toBe('@c1 bases 1-4\nACGT\n+\nIIII\n');
});

test('gives traces with one name distinct identifiers', async () => {
  await runImport(app, [
    buildReadFile('c', 'ACGT'),
    buildReadFile('c', 'GGCC'),
    buildReadFile('c 2', 'TTAA'),
  ]);
  expect((await exportAll('fasta')).match(/>\S+/g)).toEqual(['>c', '>c_3', '>c_2']);
});

test('logs the traces that it leaves out', async () => {
  await runImport(app, [buildReadFile('c1', 'ACGT'), FAILED_FILE]);
  await exportAll('fasta');
  expect(await listLogDetails(app, 'export')).toEqual([
    'plate7: FASTA of 1 read; no usable sequence in blank',
  ]);
});

test('refuses to write an empty file', async () => {
  await runImport(app, [FAILED_FILE]);
  await expect(exportAll('fasta')).rejects.toThrow('None of these traces has usable sequence');
});

test('says in the summary which wells to repeat', async () => {
  await runImport(app, [buildReadFile('c1', drawTemplate(1), 'B7'), FAILED_FILE]);
  expect(
    Papa.parse(await exportAll('csv'), { header: true, skipEmptyLines: true }).data,
  ).toMatchObject([
    { name: 'blank', well: 'H12', verdict: 'No signal', repeat: 'yes', 'mean Q': '' },
    { name: 'c1', well: 'B07', verdict: 'Good', repeat: 'no', 'mean Q': '40' },
  ]);
});
