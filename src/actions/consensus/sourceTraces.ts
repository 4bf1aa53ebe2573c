import { mapRoles, READ_ROLES, type ByRole } from '../../domain/consensus/consensus';
import { getSourcesByRole, type ConsensusDraft } from '../../domain/results/consensusRecord';
import { getReadFingerprint } from '../../domain/trace/traceRead';
import type { TraceRecord } from '../../domain/trace/traceRecord';
import { UserError } from '../../domain/userError';
import type { Stores } from '../../storage/repository';
import { requireTrace } from '../storage/requireTrace';

export async function requireTracePair(
  stores: Stores,
  traceIds: ByRole<string>,
): Promise<ByRole<TraceRecord>> {
  return {
    forward: await requireTrace(stores, traceIds.forward),
    reverse: await requireTrace(stores, traceIds.reverse),
  };
}

export function requireSourceTraces(
  stores: Stores,
  draft: ConsensusDraft,
): Promise<ByRole<TraceRecord>> {
  const sources = getSourcesByRole(draft);
  return requireTracePair(
    stores,
    mapRoles(role => sources[role].id),
  );
}

/** Throws unless both traces still have the trims and edits that `draft` was merged from. */
export async function requireUnchangedSourceTraces(
  stores: Stores,
  draft: ConsensusDraft,
): Promise<ByRole<TraceRecord>> {
  const sources = getSourcesByRole(draft);
  const traces = await requireSourceTraces(stores, draft);
  if (READ_ROLES.some(role => getReadFingerprint(traces[role]) !== sources[role].fingerprint)) {
    throw new UserError('A read has just changed', 'Check the new result, then try again.');
  }
  return traces;
}
