import type { TraceSummary } from '../trace/traceRecord';
import { groupTracesBySample, type SampleGroup } from './pairByName';
import type { PairCorrections, ReadPair } from './pairCorrections';

/** More reads than this in both directions suggest one name for many samples, not repeats. */
const MAXIMUM_REPEAT_COUNT = 2;

/** Every trace is in exactly one pair, or among the singles. */
export interface Pairing {
  pairs: ReadPair[];
  singles: TraceSummary[];
}

/** Pairs `traces` by name, then applies `corrections`. Both lists follow the order of `traces`. */
export function buildPairing(
  traces: readonly TraceSummary[],
  corrections: PairCorrections,
): Pairing {
  const indexById = new Map(traces.map((trace, index) => [trace.id, index]));
  const getIndex = (id: string) => indexById.get(id) ?? -1;
  const manualPairs = corrections.pairs
    .filter(({ forwardId, reverseId }) => indexById.has(forwardId) && indexById.has(reverseId))
    .map(({ sample, forwardId, reverseId }) => ({
      sample,
      forward: traces[getIndex(forwardId)],
      reverse: traces[getIndex(reverseId)],
    }));

  const correctedIds = new Set([...manualPairs.flatMap(listTraceIds), ...corrections.singleIds]);
  const namedPairs = findNamedPairs(traces).filter(
    pair => !listTraceIds(pair).some(id => correctedIds.has(id)),
  );

  const getFirstIndex = (pair: ReadPair) => Math.min(...listTraceIds(pair).map(getIndex));
  const pairs = [...namedPairs, ...manualPairs].sort(
    (first, second) => getFirstIndex(first) - getFirstIndex(second),
  );
  const pairedIds = new Set(pairs.flatMap(listTraceIds));
  return { pairs, singles: traces.filter(trace => !pairedIds.has(trace.id)) };
}

export function listTraceIds({ forward, reverse }: ReadPair): string[] {
  return [forward.id, reverse.id];
}

/** Changes whenever merging `pairing` could give a different result under the same settings. */
export function getPairingFingerprint({ pairs, singles }: Pairing): string {
  const traces = [...pairs.flatMap(pair => [pair.forward, pair.reverse]), ...singles];
  return JSON.stringify([
    pairs.map(pair => pair.sample),
    traces.map(trace => [trace.id, trace.name, trace.readFingerprint]),
  ]);
}

/** Of a sample's repeats in one direction, the best is paired and the others stay single. */
function findNamedPairs(traces: readonly TraceSummary[]): ReadPair[] {
  return groupTracesBySample(traces)
    .filter(isOneSample)
    .map(group => {
      const forward = group.forward.reduce(pickBetterRead);
      const reverse = group.reverse.reduce(pickBetterRead);
      return { sample: group.sample || `${forward.name} + ${reverse.name}`, forward, reverse };
    });
}

/** Reads with the very same name may come from different orders that reuse a sample name. */
function isOneSample({ forward, reverse }: SampleGroup<TraceSummary>): boolean {
  const possiblePairCount = Math.min(forward.length, reverse.length);
  const names = [...forward, ...reverse].map(trace => trace.name);
  const areNamesDistinct = new Set(names).size === names.length;
  return areNamesDistinct && possiblePairCount >= 1 && possiblePairCount <= MAXIMUM_REPEAT_COUNT;
}

function pickBetterRead(first: TraceSummary, second: TraceSummary): TraceSummary {
  const isFirstGood = first.verdict.kind === 'good';
  if (isFirstGood !== (second.verdict.kind === 'good')) return isFirstGood ? first : second;
  return second.keptLength > first.keptLength ? second : first;
}
