import type { IndexRange } from '../sequence/indexRange';
import { formatList } from '../text/formatList';
import { formatCount, formatRange } from '../text/formatNumbers';
import type { Feature, Reference, ReferenceSummary } from './reference';
import { mergeRanges } from './referenceRanges';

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

/** Returns text such as "1–120, 480–512 and 3 more". */
export function formatRanges(ranges: readonly IndexRange[], maximumCount = Infinity): string {
  return formatList(ranges.map(formatRange), maximumCount);
}

/** Returns text such as "CDS · 7–885 · reverse". */
export function describeFeature({ type, parts }: Feature): string {
  const facts = [type.replace(/_/g, ' '), formatRanges(mergeRanges(parts), 2)];
  if (parts[0].strand === -1) facts.push('reverse');
  return facts.join(' · ');
}
