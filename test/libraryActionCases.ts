import { deleteAlignment } from '../src/actions/alignment/deleteAlignment';
import { exportAlleles } from '../src/actions/alignment/exportAlleles';
import { rerunAlignment } from '../src/actions/alignment/rerunAlignment';
import { runAlignment } from '../src/actions/alignment/runAlignment';
import { backUpLibrary } from '../src/actions/backup/backUpLibrary';
import { restoreLibrary } from '../src/actions/backup/restoreLibrary';
import { correctPair } from '../src/actions/batches/correctPair';
import { exportOutcomeCsv, exportOutcomeFasta } from '../src/actions/batches/exportOutcomes';
import { forceMergePair } from '../src/actions/batches/forceMergePair';
import { mergeAllPairs } from '../src/actions/batches/mergeAllPairs';
import { renameBatch } from '../src/actions/batches/renameBatch';
import { chooseCheckFeature } from '../src/actions/cloneCheck/chooseCheckFeature';
import { deleteCloneCheck } from '../src/actions/cloneCheck/deleteCloneCheck';
import { exportCloneCheck } from '../src/actions/cloneCheck/exportCloneCheck';
import { renameCloneCheck } from '../src/actions/cloneCheck/renameCloneCheck';
import { rerunCloneCheck } from '../src/actions/cloneCheck/rerunCloneCheck';
import { runCloneCheck } from '../src/actions/cloneCheck/runCloneCheck';
import { deleteConsensus } from '../src/actions/consensus/deleteConsensus';
import { refreshConsensus } from '../src/actions/consensus/refreshConsensus';
import { renameConsensus } from '../src/actions/consensus/renameConsensus';
import { runConsensus } from '../src/actions/consensus/runConsensus';
import { saveConsensus } from '../src/actions/consensus/saveConsensus';
import { settleConflict, undoSettlement } from '../src/actions/consensus/settleConflict';
import { exportRead } from '../src/actions/exports/exportRead';
import { shareOriginalFile } from '../src/actions/exports/shareOriginalFile';
import { shareTraceFigure } from '../src/actions/exports/shareTraceFigure';
import { importFiles } from '../src/actions/import/importFiles';
import { deleteTraces } from '../src/actions/library/deleteTraces';
import { exportTraces } from '../src/actions/library/exportTraces';
import { generateSampleData } from '../src/actions/library/generateSampleData';
import { renameTrace } from '../src/actions/library/renameTrace';
import { exportLog } from '../src/actions/log/exportLog';
import { deleteReference } from '../src/actions/references/deleteReference';
import { pickReferenceFile } from '../src/actions/references/pickReferenceFile';
import { renameReference } from '../src/actions/references/renameReference';
import { saveReference } from '../src/actions/references/saveReference';
import { updateSettings } from '../src/actions/settings/updateSettings';
import { applyTrim, applyTrimToTraces } from '../src/actions/trace/applyTrim';
import {
  deleteBase,
  editBase,
  insertBase,
  revertAllBases,
  revertBase,
} from '../src/actions/trace/editBases';
import { openTrace } from '../src/actions/trace/openTrace';
import { redoChange, undoChange } from '../src/actions/trace/undoRedo';
import { listOutcomes } from '../src/domain/batches/importReport';
import { createSampleData } from '../src/domain/sample/createSampleData';
import { readsPicked, selectLastConsensusRun } from '../src/state/consensusSlice';
import { buildBaseInput, buildPairZip, SAMPLE } from './populatedLibrary';

const OTHER_SAMPLE = createSampleData(2);
const OTHER_REFERENCE = { ...OTHER_SAMPLE.reference, name: 'Other' };
const REFERENCE_FILE = { name: 'two.fa', bytes: Buffer.from('>a\nACGT\n>b\nGGCC') };
const WINDOW_TRIM = { method: 'window', windowSize: 20, minimumMeanQ: 35 };
const FORWARD_FASTA = { format: 'fasta', orientation: 'fwd' };
const FORWARD_PDF = { format: 'pdf', orientation: 'fwd' };

/** `importFiles` reports a failure instead of rejecting. */
function importOrReject({ device }, file) {
  return async dispatch => {
    const report = await dispatch(importFiles([device.createExternalFile(file)]));
    const [failure] = listOutcomes(report, 'failed');
    if (failure) throw new Error(failure.error.message);
  };
}

function pickAndSaveReference({ device }) {
  device.filesToPick.push(REFERENCE_FILE);
  return async dispatch => {
    const [reference] = await dispatch(pickReferenceFile());
    await dispatch(saveReference(reference));
  };
}

function mergePlate({ dispatch, pair }) {
  return dispatch(mergeAllPairs({ pairs: [pair], singles: [] }, 'plate'));
}

function loadFigureContent({ readStores, ids }) {
  return readStores(async ({ traces, channels }) => ({
    trace: await traces.get(ids.forward),
    channels: await channels.get(ids.forward),
    range: { start: 100, end: 120 },
  }));
}

async function editForwardRead({ dispatch, ids }) {
  await dispatch(openTrace(ids.forward));
  await dispatch(editBase(ids.forward, buildBaseInput(200, 'N')));
}

async function buildConsensusDraft({ dispatch, store, ids }) {
  dispatch(readsPicked({ forward: ids.reverse, reverse: ids.forward }));
  await dispatch(runConsensus());
  return selectLastConsensusRun(store.getState()).outcome.draft;
}

async function backUpAndDeleteTrace({ dispatch, device, ids }) {
  await dispatch(backUpLibrary());
  await dispatch(deleteTraces([ids.forward]));
  return device.createExternalFile(device.sharedFiles[0]);
}

async function backUpAndReimportTrace(context) {
  const backupFile = await backUpAndDeleteTrace(context);
  await context.dispatch(importOrReject(context, SAMPLE.forward));
  return backupFile;
}

/** Actions that commit once. `run` returns the thunk, and receives the result of `prepare`. */
export const ATOMIC_ACTIONS = {
  importTrace: { run: context => importOrReject(context, OTHER_SAMPLE.forward) },
  importReference: { run: context => importOrReject(context, REFERENCE_FILE) },
  pickAndSaveReference: { run: pickAndSaveReference },
  renameTrace: { run: ({ ids }) => renameTrace(ids.forward, 'Renamed') },
  deleteTraces: { run: ({ ids }) => deleteTraces([ids.forward, ids.reverse]) },
  applyTrim: { run: ({ ids }) => applyTrim(ids.forward, WINDOW_TRIM) },
  applyTrimToTraces: {
    run: ({ ids }) => applyTrimToTraces([ids.forward, ids.reverse], WINDOW_TRIM),
  },
  editBase: { run: ({ ids }) => editBase(ids.forward, buildBaseInput(200, 'N')) },
  insertBase: { run: ({ ids }) => insertBase(ids.forward, buildBaseInput(200, 'A')) },
  deleteBase: { run: ({ ids }) => deleteBase(ids.forward, { baseIndex: 200, insertionOffset: 0 }) },
  revertBase: { run: ({ ids }) => revertBase(ids.forward, { baseIndex: 99, insertionOffset: 0 }) },
  revertAllBases: { run: ({ ids }) => revertAllBases(ids.forward) },
  undo: { prepare: editForwardRead, run: ({ ids }) => undoChange(ids.forward) },
  redo: {
    prepare: context =>
      editForwardRead(context).then(() => context.dispatch(undoChange(context.ids.forward))),
    run: ({ ids }) => redoChange(ids.forward),
  },
  saveReference: { run: () => saveReference(OTHER_REFERENCE) },
  renameReference: { run: ({ ids }) => renameReference(ids.reference, 'Renamed') },
  deleteReference: { run: ({ ids }) => deleteReference(ids.reference) },
  runAlignment: {
    run: ({ ids, choice }) => runAlignment({ kind: 'trace', id: ids.reverse }, choice),
  },
  rerunAlignment: { prepare: editForwardRead, run: ({ ids }) => rerunAlignment(ids.alignment) },
  deleteAlignment: { run: ({ ids }) => deleteAlignment(ids.alignment) },
  runConsensus: { prepare: buildConsensusDraft, run: () => runConsensus() },
  saveConsensus: { prepare: buildConsensusDraft, run: (_context, draft) => saveConsensus(draft) },
  settleConflict: {
    prepare: buildConsensusDraft,
    run: (_context, draft) => settleConflict(draft, draft.body.conflicts[0], 'B'),
  },
  undoSettlement: {
    async prepare(context) {
      const draft = await buildConsensusDraft(context);
      return context.dispatch(settleConflict(draft, draft.body.conflicts[0], 'B'));
    },
    run: (_context, readChanges) => undoSettlement(readChanges),
  },
  refreshConsensus: { prepare: editForwardRead, run: ({ ids }) => refreshConsensus(ids.consensus) },
  renameConsensus: { run: ({ ids }) => renameConsensus(ids.consensus, 'Renamed') },
  deleteConsensus: { run: ({ ids }) => deleteConsensus(ids.consensus) },
  renameBatch: { run: ({ ids }) => renameBatch(ids.batch, 'Renamed') },
  correctPair: { run: ({ ids, pair }) => correctPair({ kind: 'split', pair }, ids.batch) },
  forceMergePair: { prepare: editForwardRead, run: ({ pair }) => forceMergePair(pair) },
  runCloneCheck: { run: ({ ids, choice }) => runCloneCheck({ traceIds: [ids.forward], choice }) },
  rerunCloneCheck: { prepare: editForwardRead, run: ({ ids }) => rerunCloneCheck(ids.check) },
  chooseCheckFeature: { run: ({ ids }) => chooseCheckFeature(ids.check, 0) },
  renameCloneCheck: { run: ({ ids }) => renameCloneCheck(ids.check, 'Renamed') },
  deleteCloneCheck: { run: ({ ids }) => deleteCloneCheck(ids.check) },
  updateSettings: { run: () => updateSettings({ mixedPeakShare: 0.5 }) },
  exportFasta: { run: ({ ids }) => exportRead({ kind: 'trace', id: ids.forward }, FORWARD_FASTA) },
  exportTracePdf: { run: ({ ids }) => exportRead({ kind: 'trace', id: ids.forward }, FORWARD_PDF) },
  exportConsensusPdf: {
    run: ({ ids }) => exportRead({ kind: 'consensus', id: ids.consensus }, FORWARD_PDF),
  },
  exportTraces: {
    run: ({ ids }) =>
      exportTraces({ traceIds: [ids.forward, ids.reverse], format: 'fastq', scopeName: 'plate' }),
  },
  exportSummaryCsv: {
    run: ({ ids }) => exportTraces({ traceIds: [ids.forward], format: 'csv', scopeName: 'plate' }),
  },
  exportOutcomeFasta: {
    prepare: mergePlate,
    run: (_context, outcomes) => exportOutcomeFasta(outcomes, 'plate'),
  },
  exportOutcomeCsv: {
    prepare: mergePlate,
    run: (_context, outcomes) => exportOutcomeCsv(outcomes, 'plate'),
  },
  exportAlleles: {
    prepare: ({ readStores, ids }) => readStores(({ alignments }) => alignments.get(ids.alignment)),
    run: (_context, record) => exportAlleles(record),
  },
  shareTraceFigure: {
    prepare: loadFigureContent,
    run: (_context, content) => shareTraceFigure(content),
  },
  exportCloneCheck: { run: ({ ids }) => exportCloneCheck(ids.check, 'pdf') },
  shareOriginalFile: { run: ({ ids }) => shareOriginalFile(ids.forward) },
  exportLog: { run: () => exportLog() },
  backUpLibrary: { run: () => backUpLibrary() },
  restoreLibrary: { prepare: backUpAndDeleteTrace, run: (_context, file) => restoreLibrary(file) },
  restoreIntoReimportedTrace: {
    prepare: backUpAndReimportTrace,
    run: (_context, file) => restoreLibrary(file),
  },
};

/** Actions that commit each record by itself, so that a failure retains the earlier ones. */
export const INCREMENTAL_ACTIONS = {
  importFiles: {
    run: ({ device }) =>
      importFiles([OTHER_SAMPLE.forward, OTHER_SAMPLE.reverse].map(device.createExternalFile)),
  },
  importZip: {
    run: ({ device }) =>
      importFiles([device.createExternalFile(buildPairZip('other.zip', OTHER_SAMPLE))]),
  },
  generateSampleData: { run: () => generateSampleData(3) },
  mergeAllPairs: {
    prepare: ({ dispatch, ids }) => dispatch(deleteConsensus(ids.consensus)),
    run: ({ pair }) => mergeAllPairs({ pairs: [pair], singles: [] }, 'plate'),
  },
};
