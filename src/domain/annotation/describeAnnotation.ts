import type { Annotation, FeatureEffect } from './annotateVariants';
import type { CodingEffect } from './findCodingEffect';

export const CODING_EFFECT_LABELS: Record<CodingEffect['kind'], string> = {
  silent: 'silent',
  missense: 'missense',
  stop: 'stop',
  stopLost: 'stop lost',
  startChanged: 'start codon changed',
  frameshift: 'frameshift',
  inFrame: 'in frame',
  uncertain: 'uncertain',
};

const EXTENT_PREFIXES = { inside: '', edge: 'edge of ', whole: 'all of ' };

/** Returns text such as "GFP: missense S65T (TCT→ACT); insert", or '' outside every feature. */
export function describeAnnotation(annotation: Annotation): string {
  // A gene and its CDS usually have the same name.
  const codingNames = annotation.filter(effect => effect.coding).map(effect => effect.featureName);
  const descriptions = annotation
    .filter(effect => effect.coding || !codingNames.includes(effect.featureName))
    .map(describeFeatureEffect);
  return [...new Set(descriptions)].join('; ');
}

/** Returns "GFP", "edge of GFP" or "all of GFP". */
export function formatFeatureExtent({ featureName, extent }: FeatureEffect): string {
  return EXTENT_PREFIXES[extent] + featureName;
}

function describeFeatureEffect(effect: FeatureEffect): string {
  const { featureName, coding } = effect;
  if (!coding) return formatFeatureExtent(effect);
  const label = `${featureName}: ${CODING_EFFECT_LABELS[coding.kind]}`;
  if (!coding.observedCodon) return `${label} at ${formatAminoAcidChange(coding)}`;
  return `${label} ${formatAminoAcidChange(coding)} (${formatCodonChange(coding)})`;
}

/** Returns "S65T", "S65" for an indel, or HGVS's "M1?" for a substitution in the start codon. */
export function formatAminoAcidChange({
  kind,
  codonIndex,
  referenceCodon,
  observedCodon,
}: CodingEffect): string {
  const residue = `${referenceCodon.aminoAcid}${codonIndex + 1}`;
  if (!observedCodon) return residue;
  return residue + (kind === 'startChanged' ? '?' : observedCodon.aminoAcid);
}

/** Returns "TCT→ACT", or "TCT" for an insertion or a deletion. */
export function formatCodonChange({ referenceCodon, observedCodon }: CodingEffect): string {
  return observedCodon ? `${referenceCodon.bases}→${observedCodon.bases}` : referenceCodon.bases;
}
