import type { MixedSite } from '../genotype/mixedSites';
import { isBase } from '../sequence/iupac';
import { RELIABLE_QUALITY } from '../sequence/read';
import { getObservation, type Observation, type ReadEvidence } from './readEvidence';

/** Returns the reference indexes, in order, of the flags that no other read shows clean. */
export function findStandingFlags(
  reads: readonly ReadEvidence[],
  mixedSites: readonly MixedSite[],
): number[] {
  const flaggedIndexes = new Set<number>();
  for (const { start, observations, alignment } of reads) {
    observations.forEach(({ isFlagged }, offset) => {
      if (isFlagged) flaggedIndexes.add((start + offset) % alignment.referenceLength);
    });
  }

  const siteByIndex = new Map(mixedSites.map(site => [site.referenceIndex, site]));
  const isCleared = (index: number) => {
    const site = siteByIndex.get(index);
    // A flag that suggests one other base, and not a pair, is no mixed site.
    if (!site) return reads.some(evidence => isClean(getObservation(evidence, index)));
    return site.otherStrand !== 'mixed' && site.observations.some(({ state }) => state === 'clean');
  };
  return [...flaggedIndexes]
    .filter(index => !isCleared(index))
    .sort((first, second) => first - second);
}

function isClean(observation: Observation | undefined): boolean {
  if (!observation) return false;
  return (
    isBase(observation.code) && !observation.isFlagged && observation.quality >= RELIABLE_QUALITY
  );
}
