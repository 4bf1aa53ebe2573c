import {
  deleteBase,
  editBase,
  insertBase,
  revertAllBases,
  revertBase,
} from '../../../src/actions/trace/editBases';
import { openTrace } from '../../../src/actions/trace/openTrace';
import { redoChange, undoChange } from '../../../src/actions/trace/undoRedo';
import { selectCanUndo, selectFlags } from '../../../src/state/openTraceSelectors';
import { selectOpenTrace, traceClosed } from '../../../src/state/openTraceSlice';
import { createPosition, startWithTrace } from '../../../test/startWithTrace';

const SIGNAL = { name: 'read', calls: 'ACGTAC', quals: [30, 40, 50, 25, 45, 35] };

function createInput(baseNumber, base, orientation = 'fwd') {
  return { position: createPosition(baseNumber), base, orientation };
}

test('an edited base keeps its quality', async () => {
  const { dispatch, traceId, readKeptRead } = await startWithTrace(SIGNAL);
  await dispatch(editBase(traceId, createInput(3, 'R')));
  expect(await readKeptRead()).toMatchObject({ bases: 'ACRTAC', quals: SIGNAL.quals });
});

test('a base edited to N gets Q0', async () => {
  const { dispatch, traceId, readKeptRead } = await startWithTrace(SIGNAL);
  await dispatch(editBase(traceId, createInput(3, 'N')));
  expect((await readKeptRead()).quals).toEqual([30, 40, 0, 25, 45, 35]);
});

test('an edit in the reversed view is stored complemented', async () => {
  const { dispatch, traceId, readStoredTrace } = await startWithTrace(SIGNAL);
  await dispatch(editBase(traceId, createInput(3, 'Y', 'rev')));
  expect((await readStoredTrace()).edits).toMatchObject([
    { baseIndex: 2, originalBase: 'G', newBase: 'R' },
  ]);
});

test('an inserted base takes the lower quality of its neighbours', async () => {
  const { dispatch, traceId, readKeptRead } = await startWithTrace(SIGNAL);
  await dispatch(insertBase(traceId, createInput(3, 'A')));
  expect(await readKeptRead()).toMatchObject({
    bases: 'ACGATAC',
    quals: [30, 40, 50, 25, 25, 45, 35],
  });
});

test('an insertion before the first call is refused', async () => {
  const { dispatch, traceId } = await startWithTrace(SIGNAL);
  await expect(dispatch(insertBase(traceId, createInput(1, 'A', 'rev')))).rejects.toThrow(
    'A base cannot be inserted before base 1',
  );
});

test('an edit past the last call is refused', async () => {
  const { dispatch, traceId } = await startWithTrace(SIGNAL);
  await expect(dispatch(editBase(traceId, createInput(7, 'A')))).rejects.toThrow(
    'This read has no base 7',
  );
});

test('each kind of change is logged', async () => {
  const { dispatch, traceId, listLogEntries } = await startWithTrace(SIGNAL);
  await dispatch(editBase(traceId, createInput(2, 'N')));
  await dispatch(insertBase(traceId, createInput(3, 'A')));
  await dispatch(deleteBase(traceId, createPosition(5)));
  await dispatch(revertBase(traceId, createPosition(2)));
  await dispatch(revertAllBases(traceId));
  await dispatch(undoChange(traceId));
  await dispatch(redoChange(traceId));
  expect((await listLogEntries()).map(({ action, detail }) => [action, detail])).toEqual([
    ['edit', 'read: base 2 changed from C to N'],
    ['edit', 'read: base 3+1 (A) inserted'],
    ['edit', 'read: base 5 (A) deleted'],
    ['revert', 'read: base 2 reverted to C'],
    ['revert', 'read: all bases reverted (2 edits)'],
    ['edit', 'read: undo of “all bases reverted (2 edits)”'],
    ['revert', 'read: redo of “all bases reverted (2 edits)”'],
  ]);
});

test('the same edit dispatched twice at once is logged once', async () => {
  const { dispatch, traceId, listLogEntries } = await startWithTrace(SIGNAL);
  const action = editBase(traceId, createInput(2, 'N'));
  await Promise.all([dispatch(action), dispatch(action)]);
  expect(await listLogEntries()).toHaveLength(1);
});

test('two undos dispatched at once undo two different edits', async () => {
  const { dispatch, traceId, readKeptRead } = await startWithTrace(SIGNAL);
  for (const baseNumber of [1, 2, 3])
    await dispatch(editBase(traceId, createInput(baseNumber, 'N')));
  await Promise.all([dispatch(undoChange(traceId)), dispatch(undoChange(traceId))]);
  expect((await readKeptRead()).bases).toBe('NCGTAC');
});

test('an edit whose log entry fails is neither stored nor shown', async () => {
  const { device, store, dispatch, traceId, readStoredTrace } = await startWithTrace(SIGNAL);
  await device.driver.execute(
    "CREATE TRIGGER fail_log BEFORE INSERT ON log_entries BEGIN SELECT RAISE(FAIL, 'I/O'); END",
  );
  await expect(dispatch(editBase(traceId, createInput(2, 'N')))).rejects.toThrow('I/O');
  expect((await readStoredTrace()).edits).toEqual([]);
  expect(selectOpenTrace(store.getState(), traceId).edits).toEqual([]);
});

test('an edit does not compute the flags again', async () => {
  const { store, dispatch, traceId } = await startWithTrace(SIGNAL);
  const flags = selectFlags(store.getState(), traceId);
  await dispatch(editBase(traceId, createInput(2, 'N')));
  expect(selectFlags(store.getState(), traceId)).toBe(flags);
});

test('the history lasts until the last screen of the trace closes', async () => {
  const { store, dispatch, traceId } = await startWithTrace(SIGNAL);
  await dispatch(editBase(traceId, createInput(2, 'N')));
  await dispatch(openTrace(traceId));
  dispatch(traceClosed(traceId));
  expect(selectCanUndo(store.getState(), traceId)).toBe(true);
  dispatch(traceClosed(traceId));
  expect(selectCanUndo(store.getState(), traceId)).toBe(false);
});
