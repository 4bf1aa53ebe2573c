import { applyTrim, applyTrimToTraces } from '../../../src/actions/trace/applyTrim';
import { TaskCancelledError } from '../../../src/domain/tasks/task';
import { insertTestTrace } from '../../../test/insertTestTrace';
import { startWithTrace } from '../../../test/startWithTrace';

const SIGNAL = { name: 'read', calls: 'ACGTACGT', quals: [5, 15, 40, 40, 40, 40, 15, 5] };
const STRICT_TRIM = { method: 'mott', limit: 0.01 };

test('a trim stores its settings and its range', async () => {
  const { dispatch, traceId, readStoredTrace } = await startWithTrace(SIGNAL);
  await dispatch(applyTrim(traceId, STRICT_TRIM));
  expect(await readStoredTrace()).toMatchObject({
    trim: STRICT_TRIM,
    keptRange: { start: 2, end: 6 },
  });
});

test.each([
  [STRICT_TRIM, 'read: kept 3–6 (Mott, limit 0.01)'],
  [{ method: 'manual', range: { start: 0, end: 8 } }, 'read: kept 1–8 (Manual range)'],
  [
    { method: 'window', windowSize: 5, minimumMeanQ: 60 },
    'read: no usable sequence (Window of 5, minimum mean Q60)',
  ],
])('the trim %j is logged', async (trim, detail) => {
  const { dispatch, traceId, listLogEntries } = await startWithTrace(SIGNAL);
  await dispatch(applyTrim(traceId, trim));
  expect(await listLogEntries()).toMatchObject([{ action: 'trim', targetId: traceId, detail }]);
});

test('applying the current trim again is logged', async () => {
  const { dispatch, trace, listLogEntries } = await startWithTrace(SIGNAL);
  await dispatch(applyTrim(trace.id, trace.trim));
  expect(await listLogEntries()).toMatchObject([{ detail: 'read: kept 2–7 (Mott, limit 0.05)' }]);
});

test('a bulk trim logs each trace', async () => {
  const { device, dispatch, traceId, listLogEntries } = await startWithTrace(SIGNAL);
  const otherTrace = await insertTestTrace(device, { ...SIGNAL, name: 'other' });
  await dispatch(applyTrimToTraces([traceId, otherTrace.id], STRICT_TRIM));
  expect(await listLogEntries()).toMatchObject([
    { targetId: traceId },
    { targetId: otherTrace.id },
  ]);
});

test('a cancelled bulk trim changes no trace', async () => {
  const { dispatch, trace, readStoredTrace } = await startWithTrace(SIGNAL);
  const action = applyTrimToTraces([trace.id], STRICT_TRIM, { signal: { aborted: true } });
  await expect(dispatch(action)).rejects.toThrow(TaskCancelledError);
  expect((await readStoredTrace()).trim).toEqual(trace.trim);
});
