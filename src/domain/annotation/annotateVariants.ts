import type { Feature, Reference } from '../reference/reference';
import { isKnownGeneticCode } from '../sequence/geneticCodes';
import { locateVariant } from './featureCoordinates';
import { findIndelEffect, findSubstitutionEffect, type CodingEffect } from './findCodingEffect';
import { getVariantType, type Variant } from './variant';

export interface FeatureEffect {
  featureName: string;
  /** Null outside a CDS. */
  coding: CodingEffect | null;
}

/** The features that one variant lies in, coding ones first. */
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
    const effects = reference.features.flatMap(
      feature => findFeatureEffect(reference.sequence, feature, variant, substitutions) ?? [],
    );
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
): FeatureEffect | null {
  const location = locateVariant(feature, variant, sequence.length);
  if (!location) return null;
  const featureName = feature.name;
  if (feature.type !== 'CDS' || !isKnownGeneticCode(feature.geneticCodeId)) {
    return { featureName, coding: null };
  }
  if (getVariantType(variant) !== 'sub') {
    return { featureName, coding: findIndelEffect(sequence, feature, location, variant.bases) };
  }
  const getObservedBase = (index: number) => substitutions.get(index) ?? sequence[index];
  return {
    featureName,
    coding: findSubstitutionEffect(sequence, feature, location.offset, getObservedBase),
  };
}
