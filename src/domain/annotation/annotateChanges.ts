import type { Feature, Reference } from '../reference/reference';
import { isKnownGeneticCode } from '../sequence/geneticCodes';
import { locateChange } from './featureCoordinates';
import { findIndelEffect, findSubstitutionEffect, type CodingEffect } from './findCodingEffect';
import { getChangeType, type SequenceChange } from './sequenceChange';

export interface FeatureEffect {
  featureName: string;
  /** Null outside a CDS. */
  coding: CodingEffect | null;
}

/** The features that one change lies in, coding ones first. */
export type Annotation = readonly FeatureEffect[];

type AnnotatedSequence = Pick<Reference, 'sequence' | 'features'>;

/** Annotates the changes of one molecule, so that substitutions in one codon are read together. */
export function annotateChanges(
  reference: AnnotatedSequence,
  changes: readonly SequenceChange[],
): Annotation[] {
  const substitutions = new Map(
    changes
      .filter(change => getChangeType(change) === 'sub')
      .map(({ start, bases }) => [start, bases]),
  );
  return changes.map(change => {
    const effects = reference.features.flatMap(
      feature => findFeatureEffect(reference.sequence, feature, change, substitutions) ?? [],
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
  change: SequenceChange,
  substitutions: ReadonlyMap<number, string>,
): FeatureEffect | null {
  const location = locateChange(feature, change, sequence.length);
  if (!location) return null;
  const featureName = feature.name;
  if (feature.type !== 'CDS' || !isKnownGeneticCode(feature.geneticCodeId)) {
    return { featureName, coding: null };
  }
  if (getChangeType(change) !== 'sub') {
    return { featureName, coding: findIndelEffect(sequence, feature, location, change.bases) };
  }
  const getObservedBase = (index: number) => substitutions.get(index) ?? sequence[index];
  return {
    featureName,
    coding: findSubstitutionEffect(sequence, feature, location.offset, getObservedBase),
  };
}
