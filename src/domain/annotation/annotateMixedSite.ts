import type { MixedSite } from '../genotype/mixedSites';
import type { Reference } from '../reference/reference';
import { annotateVariants, type Annotation } from './annotateVariants';

export interface AnnotatedMixedSite extends MixedSite {
  /** Of each of the two bases that is not the reference's. */
  annotation: Annotation;
}

/** Annotates each base alone, since the phase between sites is unknown. */
export function annotateMixedSite(site: MixedSite, reference: Reference): AnnotatedMixedSite {
  const range = { start: site.referenceIndex, end: site.referenceIndex + 1 };
  const annotation = site.bases
    .filter(base => base !== site.referenceBase)
    .flatMap(base => annotateVariants(reference, [{ ...range, bases: base }]).flat());
  return { ...site, annotation };
}
