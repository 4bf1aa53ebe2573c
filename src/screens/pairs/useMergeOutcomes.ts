import { useCallback, useEffect, useMemo, useState } from 'react';
import { mergeAllPairs } from '../../actions/batches/mergeAllPairs';
import { useOperation } from '../../components/useOperation';
import { getPairingFingerprint, type Pairing } from '../../domain/pairing/buildPairing';
import type { SampleOutcome } from '../../domain/pairing/sampleOutcome';
import { useAppDispatch } from '../../state/hooks';

interface MergeRun {
  fingerprint: string | undefined;
  outcomes: readonly SampleOutcome[];
}

/** Holds the outcomes of a merge, and merges again when one of its reads has changed. */
export function useMergeOutcomes(pairing: Pairing | undefined, scopeName: string) {
  const dispatch = useAppDispatch();
  const operation = useOperation();
  const fingerprint = useMemo(() => pairing && getPairingFingerprint(pairing), [pairing]);
  const [lastRun, setLastRun] = useState<MergeRun | null>(null);
  const isOutOfDate = lastRun !== null && lastRun.fingerprint !== fingerprint;

  const { run } = operation;
  const startMerge = useCallback(() => {
    if (!pairing) return;
    run(async options => {
      try {
        const outcomes = await dispatch(mergeAllPairs(pairing, scopeName, options));
        setLastRun({ fingerprint, outcomes });
      } catch (error) {
        // Out-of-date outcomes would restart a failed or cancelled merge.
        setLastRun(null);
        throw error;
      }
    });
  }, [dispatch, fingerprint, pairing, run, scopeName]);

  useEffect(() => {
    if (isOutOfDate && !operation.isRunning) startMerge();
  }, [isOutOfDate, operation.isRunning, startMerge]);

  return {
    outcomes: lastRun?.outcomes,
    isOutOfDate,
    operation,
    startMerge,
    setOutcomes: (outcomes: readonly SampleOutcome[]) =>
      setLastRun(current => current && { ...current, outcomes }),
    clearOutcomes() {
      operation.cancel();
      setLastRun(null);
    },
  };
}
