import type { TraceRecord } from '../src/domain/trace/traceRecord';
import { openRepository } from '../src/storage/openRepository';
import { buildTestTrace, type TestTraceOptions } from './traceBuilders';

type TestTrace = ReturnType<typeof buildTestTrace>;

/**
 * Stores a trace with its file and channels on a test device, without a log entry. `source` is the
 * options of `buildTestTrace`, or its result. Mounted screens are not refreshed, so insert first.
 */
export async function insertTestTrace(
  device,
  source: TestTraceOptions | TestTrace,
): Promise<TraceRecord> {
  const { trace, channels, bytes } = 'trace' in source ? source : buildTestTrace(source);
  await device.services.files.writeBytes({ area: 'data', path: trace.sourceFile }, bytes);
  const repository = await openRepository(device.driver);
  await repository.write(async stores => {
    await stores.traces.insert(trace);
    await stores.channels.insert(trace.id, channels);
  });
  return trace;
}
