import { isPrimerSite } from '../reference/rankFeatures';
import type { Feature, Reference } from '../reference/reference';
import { isKnownGeneticCode } from '../sequence/geneticCodes';
import {
  getRangeLength,
  hasOverlap,
  intersectRanges,
  sumRangeLengths,
} from '../sequence/indexRange';
import { locateVariant } from './featureCoordinates';
import { findIndelEffect, findSubstitutionEffect, type CodingEffect } from './findCodingEffect';
import { countEquivalentShifts, getVariantType, listAffectedRanges, type Variant } from './variant';

export interface FeatureEffect {
  featureName: string;
  /**
   * 'edge': an indel with an equivalent position directly beside the feature, outside its bases.
   * 'whole': every base of the feature is deleted or replaced.
   */
  extent: 'inside' | 'edge' | 'whole';
  /** Null unless the variant is inside a CDS. */
  coding: CodingEffect | null;
}

/** The features that one variant lies in, coding ones first and primer sites last. */
export type Annotation = readonly FeatureEffect[];

export type AnnotatedSequence = Pick<Reference, 'sequence' | 'features'>;

/** Annotates the variants of one molecule, so that substitutions in one codon are read together. */
export function annotateVariants(
  reference: AnnotatedSequence,
  variants: readonly Variant[],
): Annotation[] {
  const substitutions = new Map(
    variants
      .filter(variant => getVariantType(variant) === 'sub')
      .map(({ start, bases }) => [start, bases]),
  );
  return variants.map(variant => {
    const affectedRanges = listAffectedRanges(variant, reference.sequence);
    const effects = reference.features
      .filter(feature => hasOverlap(feature.parts, affectedRanges))
      .sort((first, second) => Number(isPrimerSite(first)) - Number(isPrimerSite(second)))
      .map(feature => findFeatureEffect(reference.sequence, feature, variant, substitutions));
    return [
      ...effects.filter(effect => effect.coding),
      ...effects.filter(effect => !effect.coding),
    ];
  });
}

function findFeatureEffect(
  sequence: string,
  feature: Feature,
  variant: Variant,
  substitutions: ReadonlyMap<number, string>,
): FeatureEffect {
  const effect: FeatureEffect = { featureName: feature.name, extent: 'inside', coding: null };
  const shift = countEquivalentShifts(variant, sequence);
  const rightmostRange = { start: variant.start + shift, end: variant.end + shift };
  const location = locateVariant(feature, variant, sequence.length);
  if (!location || !locateVariant(feature, rightmostRange, sequence.length)) {
    return { ...effect, extent: 'edge' };
  }

  const isSubstitution = getVariantType(variant) === 'sub';
  if (!isSubstitution && canRemoveFeature(feature, variant, sequence)) {
    return { ...effect, extent: 'whole' };
  }
  if (feature.type !== 'CDS' || !isKnownGeneticCode(feature.geneticCodeId)) return effect;

  const getObservedBase = (index: number) => substitutions.get(index) ?? sequence[index];
  const coding = isSubstitution
    ? findSubstitutionEffect(sequence, feature, location.offset, getObservedBase)
    : findIndelEffect(sequence, feature, location, variant);
  return { ...effect, coding };
}

/** True when `variant` covers all of `feature` in one of its equivalent positions. */
function canRemoveFeature({ parts }: Feature, variant: Variant, sequence: string): boolean {
  const featureLength = sumRangeLengths(parts);
  const affectedParts = intersectRanges(parts, listAffectedRanges(variant, sequence));
  return (
    getRangeLength(variant) >= featureLength && sumRangeLengths(affectedParts) >= featureLength
  );
}
