import { openTrace } from '../src/actions/trace/openTrace';
import { buildTraceRead } from '../src/domain/trace/traceRead';
import { insertTestTrace } from './insertTestTrace';
import { startTestApp } from './testDevice';

/** Returns the position that users see as `baseNumber`, or as `baseNumber`+`insertionOffset`. */
export function createPosition(baseNumber: number, insertionOffset = 0) {
  return { baseIndex: baseNumber - 1, insertionOffset };
}

/** Starts the app without its UI, with one stored trace that is open. */
export async function startWithTrace(source: Parameters<typeof insertTestTrace>[1]) {
  const app = await startTestApp();
  const trace = await insertTestTrace(app.device, source);
  await app.dispatch(openTrace(trace.id));

  const readStoredTrace = () => app.readStores(stores => stores.traces.get(trace.id));
  async function readKeptRead() {
    const storedTrace = await readStoredTrace();
    return buildTraceRead(storedTrace, storedTrace.keptRange);
  }
  return { ...app, trace, traceId: trace.id, readStoredTrace, readKeptRead };
}
