import { randomUUID } from 'node:crypto';
import { runAlignment } from '../src/actions/alignment/runAlignment';
import { saveConsensus } from '../src/actions/consensus/saveConsensus';
import { exportRead } from '../src/actions/exports/exportRead';
import { mergeTraces } from '../src/domain/consensus/mergeTraces';
import { createRandom, drawSequence } from '../src/domain/sample/random';
import { DEFAULT_SETTINGS } from '../src/domain/settings/settings';
import { runTaskSync } from '../src/domain/tasks/task';
import { insertTestTrace } from './insertTestTrace';

// Each `app` is a result of `startTestApp`, and each `source` is `{ kind, id }`.

export const TEMPLATE = drawSequence(createRandom(1), 120);

/** Returns the shared file. */
export async function exportFile(app, source, format, options = {}) {
  await app.dispatch(exportRead(source, { format, orientation: 'fwd', ...options }));
  return app.device.sharedFiles.at(-1);
}

/** Returns the alignment's id. References with different `tail`s give separate alignments. */
export function alignToTemplate(app, source, referenceName, tail = '') {
  const reference = {
    name: referenceName,
    sequence: TEMPLATE + tail,
    circular: false,
    features: [],
  };
  return app.dispatch(runAlignment(source, { reference, shouldSave: false }));
}

/** Stores two traces and their consensus, and returns the consensus. */
export async function saveTestConsensus(app, forwardOptions, reverseOptions, name?) {
  const traces = {
    forward: await insertTestTrace(app.device, forwardOptions),
    reverse: await insertTestTrace(app.device, reverseOptions),
  };
  const options = { id: randomUUID(), createdAt: Date.now(), name, allowDifferentSamples: true };
  const outcome = runTaskSync(mergeTraces(traces, DEFAULT_SETTINGS, options));
  if (outcome.status !== 'merged') throw new Error(`mergeTraces returned ${outcome.status}`);
  await app.dispatch(saveConsensus(outcome.draft));
  return outcome.draft;
}
