import { exportAlleles } from '../src/actions/alignment/exportAlleles';
import { runAlignment } from '../src/actions/alignment/runAlignment';
import { backUpLibrary } from '../src/actions/backup/backUpLibrary';
import { exportOutcomeCsv, exportOutcomeFasta } from '../src/actions/batches/exportOutcomes';
import { mergeAllPairs } from '../src/actions/batches/mergeAllPairs';
import { exportCloneCheck } from '../src/actions/cloneCheck/exportCloneCheck';
import { renameCloneCheck } from '../src/actions/cloneCheck/renameCloneCheck';
import { runCloneCheck } from '../src/actions/cloneCheck/runCloneCheck';
import { shareOriginalFile } from '../src/actions/exports/shareOriginalFile';
import { shareTraceFigure } from '../src/actions/exports/shareTraceFigure';
import { exportTraces } from '../src/actions/library/exportTraces';
import { exportLog } from '../src/actions/log/exportLog';
import { reverseComplement } from '../src/domain/sequence/iupac';
import { summarizeTrace } from '../src/domain/trace/summarizeTrace';
import {
  buildDeletionTrace,
  buildSubstitutionTrace,
  GENE_REFERENCE,
  GENE_SEQUENCE,
} from './alignmentFixtures';
import { exportFile, saveTestConsensus } from './exportFixtures';
import { insertTestTrace } from './insertTestTrace';
import { startTestApp } from './testDevice';

const READ_FORMATS = ['fasta', 'fastq', 'qualityCsv', 'alignmentReport', 'pdf'];

/** Gives `name` to every kind of record, runs every export of the app, and returns the device. */
export async function exportEveryFile(name: string) {
  const app = await startTestApp();
  const fields = { name, run: { sampleName: name } };
  const consensus = await saveTestConsensus(
    app,
    buildSubstitutionTrace(fields),
    { ...fields, calls: reverseComplement(GENE_SEQUENCE) },
    name,
  );
  const traceIds = consensus.sources.map(({ id }) => id);
  const features = GENE_REFERENCE.features.map(feature => ({ ...feature, name }));
  const choice = { reference: { ...GENE_REFERENCE, name, features }, shouldSave: true };

  for (const source of [
    { kind: 'trace', id: traceIds[0] },
    { kind: 'consensus', id: consensus.id },
  ] as const) {
    await app.dispatch(runAlignment(source, choice));
    for (const format of READ_FORMATS) await exportFile(app, source, format);
  }
  await exportMixedTraceFiles(app, fields, choice);
  await exportCheckFiles(app, name, { traceIds, choice });
  await exportBatchFiles(app, name, traceIds);
  await app.dispatch(exportLog());
  await app.dispatch(backUpLibrary());
  return app.device;
}

async function exportMixedTraceFiles({ device, dispatch, readStores }, fields, choice) {
  const mixedTrace = buildDeletionTrace(fields);
  const { id } = await insertTestTrace(device, mixedTrace);
  const alignmentId = await dispatch(runAlignment({ kind: 'trace', id }, choice));
  await dispatch(exportAlleles(await readStores(({ alignments }) => alignments.get(alignmentId))));
  await dispatch(shareTraceFigure({ ...mixedTrace, range: { start: 0, end: 20 } }));
  await dispatch(shareOriginalFile(id));
}

async function exportCheckFiles({ dispatch }, name, request) {
  const checkId = await dispatch(runCloneCheck(request));
  await dispatch(renameCloneCheck(checkId, name));
  for (const format of ['pdf', 'csv', 'fasta'] as const)
    await dispatch(exportCloneCheck(checkId, format));
}

async function exportBatchFiles({ dispatch, readStores }, name, traceIds) {
  for (const format of ['fasta', 'fastq', 'csv'] as const) {
    await dispatch(exportTraces({ traceIds, format, scopeName: name }));
  }
  const [forward, reverse] = await Promise.all(
    traceIds.map(id => readStores(({ traces }) => traces.get(id)).then(summarizeTrace)),
  );
  const pairing = { pairs: [{ sample: name, forward, reverse }], singles: [forward] };
  const outcomes = await dispatch(mergeAllPairs(pairing, name));
  await dispatch(exportOutcomeFasta(outcomes, name));
  await dispatch(exportOutcomeCsv(outcomes, name));
}
