import Papa from 'papaparse';
import { chooseCheckFeature } from '../../src/actions/cloneCheck/chooseCheckFeature';
import { deleteCloneCheck } from '../../src/actions/cloneCheck/deleteCloneCheck';
import { exportCloneCheck } from '../../src/actions/cloneCheck/exportCloneCheck';
import { loadJudgedCheck } from '../../src/actions/cloneCheck/loadJudgedCheck';
import { renameCloneCheck } from '../../src/actions/cloneCheck/renameCloneCheck';
import { rerunCloneCheck } from '../../src/actions/cloneCheck/rerunCloneCheck';
import { runCloneCheck } from '../../src/actions/cloneCheck/runCloneCheck';
import { deleteTraces } from '../../src/actions/library/deleteTraces';
import { deleteReference } from '../../src/actions/references/deleteReference';
import { applyTrim } from '../../src/actions/trace/applyTrim';
import { TaskCancelledError } from '../../src/domain/tasks/task';
import { ALL_ROWS } from '../../src/storage/sql';
import { CLONE_REFERENCE, CLONE_SEQUENCE, MUTANT_SEQUENCE } from '../../test/cloneChecks';
import { insertTestTrace } from '../../test/insertTestTrace';
import { startTestApp } from '../../test/testDevice';

const UNSAFE_NAME = '=1+1 <img src=x>/"🧬"';

async function startWithRead(traceOptions = {}, choiceFields = {}) {
  const app = await startTestApp();
  const trace = await insertTestTrace(app.device, {
    calls: MUTANT_SEQUENCE,
    name: 'clone1_F',
    ...traceOptions,
  });
  const request = {
    traceIds: [trace.id],
    choice: { reference: CLONE_REFERENCE, shouldSave: false, ...choiceFields },
  };
  const listChecks = () => app.readStores(stores => stores.cloneChecks.list({}, ALL_ROWS));
  return { ...app, trace, request, listChecks };
}

async function startWithCheck(traceOptions = {}, choiceFields = {}) {
  const app = await startWithRead(traceOptions, choiceFields);
  const checkId = await app.dispatch(runCloneCheck(app.request));
  return {
    ...app,
    checkId,
    loadCheck: () => app.readStores(stores => loadJudgedCheck(stores, checkId)),
    trimRead: () =>
      app.dispatch(applyTrim(app.trace.id, { method: 'manual', range: { start: 0, end: 100 } })),
    async exportText(format) {
      await app.dispatch(exportCloneCheck(checkId, format));
      return app.device.sharedFiles.at(-1).text;
    },
  };
}

const parseCsv = text => Papa.parse(text, { header: true, skipEmptyLines: true }).data;

describe('running a check', () => {
  test('logs its verdict', async () => {
    const { listLogEntries, checkId } = await startWithCheck();
    expect(await listLogEntries()).toMatchObject([
      { action: 'check', targetId: checkId, detail: 'clone1_F: 1 read against pTest. Differs' },
    ]);
  });

  test('twice at once saves one check', async () => {
    const { dispatch, request, listChecks } = await startWithRead();
    await Promise.all([dispatch(runCloneCheck(request)), dispatch(runCloneCheck(request))]);
    expect(await listChecks()).toHaveLength(1);
  });

  test('saves nothing when cancelled', async () => {
    const { dispatch, request, listChecks } = await startWithRead();
    await expect(dispatch(runCloneCheck(request, { signal: { aborted: true } }))).rejects.toThrow(
      TaskCancelledError,
    );
    expect(await listChecks()).toEqual([]);
  });

  test('saves nothing when a trace is deleted meanwhile', async () => {
    const { dispatch, request, listChecks } = await startWithRead();
    await Promise.allSettled([
      dispatch(runCloneCheck(request)),
      dispatch(deleteTraces(request.traceIds)),
    ]);
    expect(await listChecks()).toEqual([]);
  });
});

describe('a saved check', () => {
  test('retains its name and feature when run again on the changed read', async () => {
    const { dispatch, checkId, trimRead, listChecks } = await startWithCheck();
    await dispatch(renameCloneCheck(checkId, 'Colony 4'));
    await dispatch(chooseCheckFeature(checkId, 1));
    await trimRead();
    await dispatch(rerunCloneCheck(checkId));
    expect(await listChecks()).toMatchObject([
      {
        id: checkId,
        name: 'Colony 4',
        summary: { verdict: 'notCovered', scopeName: 'gene in pTest' },
        sources: [{ status: 'current' }],
      },
    ]);
  });

  test('opens after its reference is deleted', async () => {
    const { dispatch, loadCheck } = await startWithCheck({}, { shouldSave: true });
    await dispatch(deleteReference((await loadCheck()).reference.id));
    expect(await loadCheck()).toMatchObject({
      reference: { isSaved: false },
      judgement: { verdict: 'differs' },
    });
  });

  test('is deleted together with its unsaved reference', async () => {
    const { dispatch, checkId, loadCheck, readStores } = await startWithCheck();
    const { reference } = await loadCheck();
    await dispatch(deleteCloneCheck(checkId));
    expect(await readStores(stores => stores.references.get(reference.id))).toBeNull();
  });
});

describe('exports', () => {
  test('the CSV lists a difference with its meaning', async () => {
    const { exportText } = await startWithCheck();
    expect(parseCsv(await exportText('csv'))).toEqual([
      {
        start: '151',
        end: '151',
        type: 'substitution',
        reference: 'T',
        read: 'A',
        status: 'Differs',
        supporting_reads: 'clone1_F (Q40)',
        contradicting_reads: '',
        features: 'gene',
        effects: 'missense',
        codon_changes: 'TCT→ACT',
        amino_acid_changes: 'S2T',
      },
    ]);
  });

  test('the CSV lists a mixed site whose call matches the reference', async () => {
    const { exportText } = await startWithCheck({
      calls: CLONE_SEQUENCE,
      mixedPeaks: [{ position: 150, secondary: 'A' }],
    });
    expect(parseCsv(await exportText('csv'))).toMatchObject([
      { start: '151', type: 'mixed', read: 'W', amino_acid_changes: 'S2T' },
    ]);
  });

  test('the CSV omits an estimated quality', async () => {
    const { exportText } = await startWithCheck({ quals: 0 });
    expect(parseCsv(await exportText('csv'))).toMatchObject([
      { status: 'Differs', supporting_reads: 'clone1_F' },
    ]);
  });

  test('the FASTA holds the assembled sequence', async () => {
    const { exportText } = await startWithCheck({ calls: MUTANT_SEQUENCE.slice(0, 200) });
    expect((await exportText('fasta')).split('\n').slice(1).join('')).toBe(
      MUTANT_SEQUENCE.slice(0, 200) + 'N'.repeat(100),
    );
  });

  test('the PDF names a read that does not align', async () => {
    const { exportText } = await startWithCheck({ calls: 'ACGT'.repeat(50) });
    expect(await exportText('pdf')).toContain('clone1_F: Does not align.');
  });

  test('the PDF escapes every name', async () => {
    const reference = {
      ...CLONE_REFERENCE,
      name: UNSAFE_NAME,
      features: [{ ...CLONE_REFERENCE.features[1], name: UNSAFE_NAME }],
    };
    const html = await (
      await startWithCheck({ name: UNSAFE_NAME }, { reference })
    ).exportText('pdf');
    expect(html).toContain('&lt;img src=x&gt;');
    expect(html).not.toContain('<img');
  });

  test('the CSV neutralises a formula in a name', async () => {
    const { exportText } = await startWithCheck({ name: UNSAFE_NAME });
    expect(parseCsv(await exportText('csv'))).toMatchObject([
      { supporting_reads: `'${UNSAFE_NAME} (Q40)` },
    ]);
  });

  test('the FASTA has one header line whatever the names', async () => {
    const reference = { ...CLONE_REFERENCE, name: `${UNSAFE_NAME}\n>second` };
    const { exportText } = await startWithCheck({ name: UNSAFE_NAME }, { reference });
    expect((await exportText('fasta')).split('\n').slice(1).join('')).toBe(MUTANT_SEQUENCE);
  });

  test('an out-of-date check is refused', async () => {
    const { trimRead, exportText } = await startWithCheck();
    await trimRead();
    await expect(exportText('pdf')).rejects.toThrow('This check is out of date');
  });
});
