import { insertTestTrace } from './insertTestTrace';
import { openTrace } from './libraryActions';
import { renderApp } from './renderApp';
import { createTestDevice } from './testDevice';
import { layOutChromatogram } from './traceActions';
import type { TestTraceOptions } from './traceBuilders';

/** Mounts the App with one stored trace, opens that trace and returns the test device. */
export async function renderTraceScreen(options: TestTraceOptions) {
  const device = await createTestDevice();
  const trace = await insertTestTrace(device, options);
  await renderApp(device);
  await openTrace(trace.name);
  await layOutChromatogram();
  return device;
}
