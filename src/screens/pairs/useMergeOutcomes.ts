import { useMemo, useState } from 'react';
import { getPairingFingerprint, type Pairing } from '../../domain/pairing/buildPairing';
import type { SampleOutcome } from '../../domain/pairing/sampleOutcome';

interface MergeRun {
  fingerprint: string | undefined;
  outcomes: readonly SampleOutcome[];
}

/** Holds the outcomes of a merge for as long as its pairs and reads stay unchanged. */
export function useMergeOutcomes(pairing: Pairing | undefined) {
  const fingerprint = useMemo(() => pairing && getPairingFingerprint(pairing), [pairing]);
  const [lastRun, setLastRun] = useState<MergeRun | null>(null);
  const isOutOfDate = lastRun !== null && lastRun.fingerprint !== fingerprint;
  return {
    outcomes: isOutOfDate ? undefined : lastRun?.outcomes,
    isOutOfDate,
    setOutcomes: (outcomes: readonly SampleOutcome[]) => setLastRun({ fingerprint, outcomes }),
    clearOutcomes: () => setLastRun(null),
  };
}
