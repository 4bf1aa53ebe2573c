import { zipSync } from 'fflate';
import { runAlignment } from '../src/actions/alignment/runAlignment';
import { correctPair } from '../src/actions/batches/correctPair';
import { mergeAllPairs } from '../src/actions/batches/mergeAllPairs';
import { runCloneCheck } from '../src/actions/cloneCheck/runCloneCheck';
import { importFiles } from '../src/actions/import/importFiles';
import { saveReference } from '../src/actions/references/saveReference';
import { updateSettings } from '../src/actions/settings/updateSettings';
import { applyTrim } from '../src/actions/trace/applyTrim';
import { deleteBase, editBase, insertBase } from '../src/actions/trace/editBases';
import { createSampleData } from '../src/domain/sample/createSampleData';
import { ALL_ROWS } from '../src/storage/sql';
import { startTestApp } from './testDevice';

export const SAMPLE = createSampleData(1);

/** The modification time is fixed, so that the same reads give the same batch id. */
export function buildPairZip(name: string, { forward, reverse }) {
  return {
    name,
    bytes: zipSync(
      { [forward.name]: forward.bytes, [reverse.name]: reverse.bytes },
      { level: 0, mtime: '2026-01-01' },
    ),
  };
}

export function buildBaseInput(baseIndex: number, base: string) {
  return { position: { baseIndex, insertionOffset: 0 }, base, orientation: 'fwd' } as const;
}

/** Starts an app whose library holds every kind of record, each made by its own action. */
export async function createPopulatedLibrary() {
  const app = await startTestApp();
  const { dispatch, readStores } = app;
  await dispatch(updateSettings({ qualityGap: 12 }));
  await dispatch(importFiles([app.device.createExternalFile(buildPairZip('plate.zip', SAMPLE))]));
  const [forward, reverse] = await readStores(({ traceSummaries }) =>
    traceSummaries.list({}, 'name', ALL_ROWS),
  );
  const pair = { sample: 'Sample', forward, reverse };

  await dispatch(editBase(forward.id, buildBaseInput(99, 'N')));
  await dispatch(insertBase(forward.id, buildBaseInput(120, 'G')));
  await dispatch(deleteBase(forward.id, { baseIndex: 140, insertionOffset: 0 }));
  await dispatch(applyTrim(reverse.id, { method: 'manual', range: { start: 40, end: 400 } }));
  await dispatch(correctPair({ kind: 'join', pair }, forward.batchId));
  await dispatch(mergeAllPairs({ pairs: [pair], singles: [] }, 'plate'));
  const [consensus] = await readStores(({ consensuses }) => consensuses.list({}, ALL_ROWS));

  const choice = { reference: SAMPLE.reference, shouldSave: true };
  const unsavedChoice = { reference: { ...SAMPLE.reference, name: 'Unsaved' }, shouldSave: false };
  const ids = {
    forward: forward.id,
    reverse: reverse.id,
    batch: forward.batchId,
    consensus: consensus.id,
    reference: await dispatch(saveReference(SAMPLE.reference)),
    alignment: await dispatch(runAlignment({ kind: 'trace', id: forward.id }, unsavedChoice)),
    check: await dispatch(runCloneCheck({ traceIds: [forward.id, reverse.id], choice })),
  };
  await dispatch(runAlignment({ kind: 'consensus', id: consensus.id }, choice));
  return { ...app, ids, pair, choice };
}
