import fc from 'fast-check';
import { applyTrim } from '../../../src/actions/trace/applyTrim';
import {
  deleteBase,
  editBase,
  insertBase,
  revertAllBases,
} from '../../../src/actions/trace/editBases';
import { redoChange, undoChange } from '../../../src/actions/trace/undoRedo';
import { selectOpenTrace } from '../../../src/state/openTraceSlice';
import { createStepsArbitrary, getStepRange, signalArbitrary } from '../../../test/editArbitraries';
import { getRunCount } from '../../../test/propertyRuns';
import { startWithTrace } from '../../../test/startWithTrace';

const STEP_KINDS = ['change', 'insert', 'delete', 'revertAll', 'trim', 'undo', 'undo', 'redo'];

function createAction(trace, step) {
  const position = { baseIndex: step.index % trace.calls.length, insertionOffset: 0 };
  const input = { position, base: step.base, orientation: 'fwd' };
  const actionByKind = {
    change: editBase(trace.id, input),
    insert: insertBase(trace.id, input),
    delete: deleteBase(trace.id, position),
    revertAll: revertAllBases(trace.id),
    trim: applyTrim(trace.id, { method: 'manual', range: getStepRange(step, trace.calls.length) }),
    undo: undoChange(trace.id),
    redo: redoChange(trace.id),
  };
  return actionByKind[step.kind];
}

/** The model is a list of snapshots with a cursor. Returns its state after a step. */
function advanceHistory({ snapshots, cursor }, kind, snapshot) {
  if (kind === 'undo') return { snapshots, cursor: Math.max(0, cursor - 1) };
  if (kind === 'redo') return { snapshots, cursor: Math.min(snapshots.length - 1, cursor + 1) };
  if (snapshot === snapshots[cursor]) return { snapshots, cursor };
  return { snapshots: [...snapshots.slice(0, cursor + 1), snapshot], cursor: cursor + 1 };
}

test('the database, the store and the log follow a list of snapshots', async () => {
  const property = fc.asyncProperty(
    signalArbitrary,
    createStepsArbitrary(STEP_KINDS),
    async (signal, steps) => {
      const { trace, store, dispatch, readStoredTrace, listLogEntries } =
        await startWithTrace(signal);
      let history = { snapshots: [JSON.stringify(await readStoredTrace())], cursor: 0 };
      let changeCount = 0;
      for (const step of steps) {
        await dispatch(createAction(trace, step));
        const storedTrace = await readStoredTrace();
        const previousCursor = history.cursor;
        history = advanceHistory(history, step.kind, JSON.stringify(storedTrace));
        if (history.cursor !== previousCursor || step.kind === 'trim') changeCount++;

        expect(storedTrace).toEqual(JSON.parse(history.snapshots[history.cursor]));
        expect(selectOpenTrace(store.getState(), trace.id)).toEqual(storedTrace);
        expect(await listLogEntries()).toHaveLength(changeCount);
      }
    },
  );
  await fc.assert(property, { seed: 4, numRuns: getRunCount(25, 500) });
});
