import { sumRangeLengths } from '../sequence/indexRange';
import type { Feature } from './reference';

/** Maps often hold dozens of primer sites, which say little about a clone. */
export function isPrimerSite(feature: Feature): boolean {
  return feature.type === 'primer_bind' || feature.type === 'primer';
}

/** Orders coding features first and primer sites last, each group by descending length. */
export function compareFeatures(first: Feature, second: Feature): number {
  return (
    getTypeRank(first) - getTypeRank(second) ||
    sumRangeLengths(second.parts) - sumRangeLengths(first.parts)
  );
}

export function rankFeatures(features: readonly Feature[]): Feature[] {
  return [...features].sort(compareFeatures);
}

function getTypeRank(feature: Feature): number {
  if (feature.type === 'CDS') return 0;
  return isPrimerSite(feature) ? 2 : 1;
}
