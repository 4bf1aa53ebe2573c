import { mergeRanges } from '../sequence/indexRange';
import { formatRanges } from '../text/formatList';
import { formatCount } from '../text/formatNumbers';
import type { Feature, Reference, ReferenceSummary } from './reference';

/** Returns text such as "4,655 bases · circular · 12 features". */
export function describeReference(reference: Reference | ReferenceSummary): string {
  const { baseCount, featureCount } =
    'sequence' in reference
      ? { baseCount: reference.sequence.length, featureCount: reference.features.length }
      : reference;
  const facts = [formatCount(baseCount, 'base'), reference.circular ? 'circular' : 'linear'];
  if (featureCount > 0) facts.push(formatCount(featureCount, 'feature'));
  return facts.join(' · ');
}

/** Returns text such as "CDS · 7–885 · reverse". */
export function describeFeature({ type, parts }: Feature): string {
  const facts = [type.replace(/_/g, ' '), formatRanges(mergeRanges(parts), 2)];
  if (parts[0].strand === -1) facts.push('reverse');
  return facts.join(' · ');
}
