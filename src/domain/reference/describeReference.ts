import { formatCount } from '../text/formatNumbers';
import type { Reference, ReferenceSummary } from './reference';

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
