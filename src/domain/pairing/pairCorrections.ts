import type { TraceSummary } from '../trace/traceRecord';

export interface ReadPair {
  sample: string;
  forward: TraceSummary;
  reverse: TraceSummary;
}

export function isReadPair(item: ReadPair | TraceSummary): item is ReadPair {
  return 'forward' in item;
}

/** The user's overrides of pairing by name. A trace id occurs at most once. */
export interface PairCorrections {
  pairs: readonly { sample: string; forwardId: string; reverseId: string }[];
  /** Traces that must stay unpaired. */
  singleIds: readonly string[];
}

export const NO_CORRECTIONS: PairCorrections = { pairs: [], singleIds: [] };

export interface PairChange {
  kind: 'join' | 'split';
  pair: ReadPair;
}

/** Also removes every earlier correction that involves either read of `pair`. */
export function applyPairChange(
  corrections: PairCorrections,
  { kind, pair }: PairChange,
): PairCorrections {
  const forwardId = pair.forward.id;
  const reverseId = pair.reverse.id;
  const isUnaffected = (id: string) => id !== forwardId && id !== reverseId;
  const pairs = corrections.pairs.filter(
    other => isUnaffected(other.forwardId) && isUnaffected(other.reverseId),
  );
  const singleIds = corrections.singleIds.filter(isUnaffected);
  return kind === 'join'
    ? { pairs: [...pairs, { sample: pair.sample, forwardId, reverseId }], singleIds }
    : { pairs, singleIds: [...singleIds, forwardId, reverseId] };
}

export function describePairChange({
  kind,
  pair: { sample, forward, reverse },
}: PairChange): string {
  return kind === 'join'
    ? `${sample}: paired ${forward.name} (forward) with ${reverse.name} (reverse)`
    : `${sample}: split the pair of ${forward.name} and ${reverse.name}`;
}
