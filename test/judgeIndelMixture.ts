import { splitAlleles } from '../src/domain/genotype/splitAlleles';
import type { drawIndelMixture } from './drawIndelMixture';

/**
 * Splits a mixture from its signal alone, and compares the stated indel with the injected one.
 * 'likeliestInRange' and 'elsewhereInRange' both mean a stated range that holds the true position.
 */
export async function judgeIndelMixture({
  signal,
  reference,
  expected,
}: ReturnType<typeof drawIndelMixture>) {
  const split = await splitAlleles(signal, reference);
  if (!split) return 'unresolved';
  const [referenceAllele, { shift, indels, refPosBounds }] = split.alleles;
  if (referenceAllele.shift !== 0 || shift !== expected.shift) return 'wrongSize';
  const isLikeliest = indels[0].refPos === expected.refPos;
  if (!refPosBounds) return isLikeliest ? 'exact' : 'wrongPosition';
  if (expected.refPos < refPosBounds[0] || expected.refPos > refPosBounds[1])
    return 'wrongPosition';
  return isLikeliest ? 'likeliestInRange' : 'elsewhereInRange';
}
