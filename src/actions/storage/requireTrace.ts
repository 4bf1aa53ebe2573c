import type { TraceRecord } from '../../domain/trace/traceRecord';
import { UserError } from '../../domain/userError';
import type { Stores } from '../../storage/repository';

export async function requireTrace(stores: Stores, traceId: string): Promise<TraceRecord> {
  const trace = await stores.traces.get(traceId);
  if (!trace) throw new UserError('This trace has been deleted');
  return trace;
}
