import { isPrimerSite } from '../../reference/rankFeatures';
import { formatList } from '../../text/formatList';
import { sortFeatureIndexes } from '../findingOrder';
import type { JudgedCheck } from '../judgedCheck';

const MAXIMUM_NAME_COUNT = 4;

/** Returns no sentence for a single difference, whose own description names its features. */
export function describeDifferingFeatures(check: JudgedCheck): string[] {
  const established = check.judgement.differences.filter(({ status }) => status === 'established');
  if (established.length < 2) return [];
  const changedNames = new Set(
    established
      .flatMap(difference => difference.annotation)
      .filter(effect => effect.extent !== 'edge')
      .map(effect => effect.featureName),
  );
  return describeNames(
    'Differs in',
    listFeatureNames(check).filter(name => changedNames.has(name)),
  );
}

/** A name that several features share is listed only when all of them are confirmed. */
export function describeConfirmedFeatures(check: JudgedCheck): string[] {
  const unconfirmedNames = new Set(
    check.reference.features
      .filter((_, index) => check.judgement.featureVerdicts[index] !== 'confirmed')
      .map(feature => feature.name),
  );
  return describeNames(
    'Confirmed in',
    listFeatureNames(check).filter(name => !unconfirmedNames.has(name)),
  );
}

function listFeatureNames(check: JudgedCheck): string[] {
  const features = sortFeatureIndexes(check).map(index => check.reference.features[index]);
  return [...new Set(features.filter(feature => !isPrimerSite(feature)).map(({ name }) => name))];
}

function describeNames(prefix: string, names: readonly string[]): string[] {
  return names.length === 0 ? [] : [`${prefix} ${formatList(names, MAXIMUM_NAME_COUNT)}.`];
}
