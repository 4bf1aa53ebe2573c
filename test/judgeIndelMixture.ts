import { splitAlleles } from '../src/domain/genotype/splitAlleles';
import type { drawIndelMixture } from './drawIndelMixture';

/** How far from the truth a position that is reported as "near" may lie. */
const APPROXIMATE_POSITION_TOLERANCE = 10;

/** Splits a mixture from its signal alone, and compares the indel with the planted one. */
export async function judgeIndelMixture(mixture: ReturnType<typeof drawIndelMixture>) {
  const split = await splitAlleles(mixture.signal, mixture.reference);
  if (!split) return 'unresolved';
  const [referenceAllele, { shift, indels, isPositionCertain }] = split.alleles;
  if (referenceAllele.shift !== 0 || shift !== mixture.expected.shift) return 'wrong';
  const distance = Math.abs(indels[0].refPos - mixture.expected.refPos);
  if (distance === 0) return 'exact';
  return !isPositionCertain && distance <= APPROXIMATE_POSITION_TOLERANCE ? 'approximate' : 'wrong';
}
