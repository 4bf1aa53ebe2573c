import {
  applyPairChange,
  describePairChange,
  NO_CORRECTIONS,
  type PairChange,
} from '../../domain/pairing/pairCorrections';
import type { AppThunk } from '../../state/store';
import { commitChange } from '../storage/commitChange';

/** Logs a correction, and saves it with the batch. `batchId` is null for a selection of traces. */
export function correctPair(change: PairChange, batchId: string | null): AppThunk {
  return commitChange(async ({ batches, log }) => {
    const batch = batchId === null ? null : await batches.get(batchId);
    if (batch) {
      const pairCorrections = applyPairChange(batch.pairCorrections ?? NO_CORRECTIONS, change);
      await batches.put({ ...batch, pairCorrections });
    }
    await log.append({ action: 'consensus', targetId: null, detail: describePairChange(change) });
  });
}
