import { deleteTraces } from '../../../src/actions/library/deleteTraces';
import { deleteBase } from '../../../src/actions/trace/editBases';
import { complementCode, reverseComplement } from '../../../src/domain/sequence/iupac';
import {
  alignToTemplate,
  exportFile,
  saveTestConsensus,
  TEMPLATE,
} from '../../../test/exportFixtures';
import { createPosition } from '../../../test/startWithTrace';
import { startTestApp } from '../../../test/testDevice';

const FORWARD = { name: 'gene_F', calls: TEMPLATE.slice(0, 100), quals: 40 };
const REVERSE = { name: 'gene_R', calls: reverseComplement(TEMPLATE.slice(20)), quals: 25 };

async function startWithConsensus(forward = FORWARD, reverse = REVERSE) {
  const app = await startTestApp();
  const draft = await saveTestConsensus(app, forward, reverse);
  return { app, source: { kind: 'consensus', id: draft.id }, forwardId: draft.sources[0].id };
}

test('FASTA names both reads and holds the merged sequence', async () => {
  const { app, source } = await startWithConsensus();
  expect(await exportFile(app, source, 'fasta')).toMatchObject({
    name: 'gene.fasta',
    text: `>gene consensus of gene_F and gene_R\n${TEMPLATE.slice(0, 60)}\n${TEMPLATE.slice(60)}\n`,
  });
});

test('a reversed FASTQ reverses the qualities too', async () => {
  const { app, source } = await startWithConsensus();
  const { text } = await exportFile(app, source, 'fastq', { orientation: 'rev' });
  expect(text.trimEnd().split('\n')).toEqual([
    '@gene consensus of gene_F and gene_R, reverse complement',
    reverseComplement(TEMPLATE),
    '+',
    ':'.repeat(20) + 'I'.repeat(100),
  ]);
});

test('the quality CSV marks an edit and its conflict after a dropped base', async () => {
  // The reverse read has an extra base after 40, which the consensus drops, and N at base 80.
  const calls = reverseComplement(`${TEMPLATE.slice(20, 40)}A${TEMPLATE.slice(40)}`);
  const edits = [{ ...createPosition(41), originalBase: calls[40], newBase: 'N', editedAt: 0 }];
  const { app, source } = await startWithConsensus(FORWARD, { ...REVERSE, calls, edits });
  const { text } = await exportFile(app, source, 'qualityCsv');
  expect(text.match(/^.*true.*$/gm)).toEqual([`80,${TEMPLATE[79]},40,false,true,true`]);
});

test('the header says when a read has changed since the merge', async () => {
  const { app, source, forwardId } = await startWithConsensus();
  await app.dispatch(deleteBase(forwardId, createPosition(5)));
  expect((await exportFile(app, source, 'fasta')).text).toMatch(/^>gene .*, out of date\n/);
});

test('the header warns of a merge that was forced', async () => {
  const calls = Array.from(FORWARD.calls, (base, index) =>
    index % 8 === 0 ? complementCode(base) : base,
  ).join('');
  const { app, source } = await startWithConsensus({ ...FORWARD, calls });
  expect((await exportFile(app, source, 'fasta')).text).toMatch(
    /^>gene .*, possibly different samples\n/,
  );
});

test('the PDF is still made after a read is deleted', async () => {
  const { app, source, forwardId } = await startWithConsensus();
  await app.dispatch(deleteTraces([forwardId]));
  expect((await exportFile(app, source, 'pdf')).text).toContain(TEMPLATE.slice(0, 10));
});

test.each(['alignmentReport', 'pdf'])('the %s has the alignment of the consensus', async format => {
  const { app, source } = await startWithConsensus();
  await alignToTemplate(app, source, 'pFirst');
  expect((await exportFile(app, source, format)).text).toContain('pFirst');
});
