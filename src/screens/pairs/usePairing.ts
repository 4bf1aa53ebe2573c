import { useMemo, useState } from 'react';
import { correctPair } from '../../actions/batches/correctPair';
import { buildPairing } from '../../domain/pairing/buildPairing';
import {
  applyPairChange,
  NO_CORRECTIONS,
  type PairChange,
} from '../../domain/pairing/pairCorrections';
import { useAppDispatch } from '../../state/hooks';
import { ALL_ROWS } from '../../storage/sql';
import type { TraceFilter } from '../../storage/stores/traceSummaryStore';
import type { StackParams } from '../routes';
import { useQuery } from '../shared/useQuery';

/** Pairs a batch, whose corrections are saved, or a selection, whose corrections last while it is open. */
export function usePairing(scope: StackParams['Pairs']) {
  const dispatch = useAppDispatch();
  const [selectionCorrections, setSelectionCorrections] = useState(NO_CORRECTIONS);
  const filter = useMemo<TraceFilter>(
    () => ('batchId' in scope ? scope : { ids: scope.traceIds }),
    [scope],
  );
  const batchId = filter.batchId ?? null;
  const query = useQuery(
    async ({ batches, traceSummaries }) => ({
      batch: batchId === null ? null : await batches.get(batchId),
      traces: await traceSummaries.list(filter, 'name', ALL_ROWS),
    }),
    [batchId, filter],
  );

  const { batch, traces } = query.data ?? {};
  const corrections = batch?.pairCorrections ?? selectionCorrections;
  const pairing = useMemo(() => traces && buildPairing(traces, corrections), [traces, corrections]);

  async function applyChange(change: PairChange) {
    await dispatch(correctPair(change, batchId));
    if (batchId === null) setSelectionCorrections(current => applyPairChange(current, change));
  }

  return { query, filter, pairing, scopeName: batch?.name ?? 'Selection', applyChange };
}
