import { countEquivalentShifts, getVariantType, type Variant } from '../annotation/variant';
import { getRangeLength } from '../sequence/indexRange';
import { areCodesCompatible, GAP, isBase } from '../sequence/iupac';
import { CHANCE_MATCH_LENGTH } from './alignedSpan';
import type { ReadCall } from './cloneCheck';
import { getObservation, type Observation, type ReadEvidence } from './readEvidence';

/** Lower than any quality. */
const NO_EVIDENCE = -1;
/** A gap of k bases is aligned, not clipped, when k plus this many matches follow it. */
const GAP_OPENING_MATCH_COUNT = 3;

/** Returns a call for each of `otherReads` that shows something else where `variant` lies. */
export function findContradictions(
  variant: Variant,
  otherReads: readonly ReadEvidence[],
  sequence: string,
): ReadCall[] {
  const isSubstitution = getVariantType(variant) === 'sub';
  const windowLength = countEquivalentShifts(variant, sequence) + 2;
  return otherReads
    .map(evidence => ({
      traceId: evidence.trace.id,
      quality: isSubstitution
        ? measureAgainstSubstitution(variant, evidence)
        : measureAgainstIndel(variant, evidence, windowLength),
    }))
    .filter(call => call.quality !== NO_EVIDENCE);
}

function measureAgainstSubstitution(variant: Variant, evidence: ReadEvidence): number {
  const observation = getObservation(evidence, variant.start);
  if (observation && areCodesCompatible(observation.code, variant.bases)) return NO_EVIDENCE;
  return getDefiniteQuality(observation);
}

/**
 * A read that ends inside a repeat fits it with or without the indel. To contradict the indel it
 * must show `windowLength` consecutive bases there, and their lowest quality is its weight.
 */
function measureAgainstIndel(
  variant: Variant,
  evidence: ReadEvidence,
  windowLength: number,
): number {
  const indelLength = getRangeLength(variant) + variant.bases.length;
  // Nearer to an unaligned end, a read that has the indel could match by chance instead.
  const minimumEndDistance = Math.min(CHANCE_MATCH_LENGTH, indelLength + GAP_OPENING_MATCH_COUNT);
  let bestQuality = NO_EVIDENCE;
  for (let windowStart = variant.start - 1; windowStart < variant.end; windowStart++) {
    let quality = Infinity;
    for (let offset = 0; offset < windowLength && quality > bestQuality; offset++) {
      const observation = getObservation(evidence, windowStart + offset);
      quality =
        observation && observation.unalignedEndDistance < minimumEndDistance
          ? NO_EVIDENCE
          : Math.min(quality, getDefiniteQuality(observation));
    }
    bestQuality = Math.max(bestQuality, quality);
  }
  return bestQuality;
}

function getDefiniteQuality(observation: Observation | undefined): number {
  if (!observation) return NO_EVIDENCE;
  return observation.code === GAP || isBase(observation.code) ? observation.quality : NO_EVIDENCE;
}
