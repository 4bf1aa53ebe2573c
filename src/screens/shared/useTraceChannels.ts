import type { Channels } from '../../domain/trace/decodedTrace';
import { useQuery, type QueryResult } from './useQuery';

/** Loads a trace's signal once. `data` is null when the trace does not exist. */
export function useTraceChannels(traceId: string): QueryResult<Channels | null> {
  return useQuery(({ channels }) => channels.get(traceId), [traceId], { isImmutable: true });
}
