import { wrapIndex } from '../sequence/circularRanges';
import { CODON_LENGTH } from '../sequence/geneticCodes';
import { formatInteger } from '../text/formatNumbers';
import { formatReadPosition } from '../trace/readPosition';
import type { Allele, AlleleSplit, Genotype } from './genotype';

export interface GenotypeHeadline {
  title: string;
  detail: string;
}

export const PHASE_NOTE =
  'Heterozygous sites away from the indel are not assigned to an allele: both carry their IUPAC code.';

export function describeGenotype({ mixedStart, split, slippage }: Genotype): GenotypeHeadline {
  const baseNumber = formatInteger(mixedStart + 1);
  if (slippage) {
    const alternative = split
      ? `A real ${listIndels(split).join(' and a ')} would look the same.`
      : 'It could not be resolved.';
    return {
      title: `Slippage is likely after a run of ${slippage.length} ${slippage.base}`,
      detail: `The read is mixed from base ${baseNumber} on. ${alternative} Sequence the other strand to read past the run.`,
    };
  }
  if (!split) {
    return {
      title: `Mixed from base ${baseNumber} on, and could not be resolved`,
      detail:
        'No two alleles of this reference explain the peaks. The sample may hold more than one template, or a call near that base may be missed or doubled. Do not rely on the calls after that base.',
    };
  }
  return describeSplit(split);
}

function describeSplit(split: AlleleSplit): GenotypeHeadline {
  const indels = listIndels(split);
  const frameEffects = split.alleles.filter(hasIndel).map(describeFrameEffect);
  const positionNote = split.alleles.some(allele => allele.refPosBounds)
    ? ' The peaks leave the exact position open. The table shows the likeliest.'
    : '';
  return {
    title:
      indels.length === 1
        ? `Heterozygous ${indels[0]}`
        : `An indel in each allele: ${indels.join(' and ')}`,
    detail: `If in a coding sequence: ${frameEffects.join(' and ')}.${positionNote}`,
  };
}

/** Without this, a sample with two distant indels would seem to have an intact allele. */
export function describeFurtherIndel({ positions }: AlleleSplit): GenotypeHeadline {
  return {
    title: `Possible further indel near read base ${formatReadPosition(positions[positions.length - 1])}`,
    detail:
      'One allele seems to shift again there, so there may be no intact allele. The alleles are shown only up to that base.',
  };
}

function hasIndel(allele: Allele): boolean {
  return allele.shift !== 0;
}

function listIndels(split: AlleleSplit): string[] {
  return split.alleles.filter(hasIndel).map(describeAlleleIndel);
}

/** Returns text such as "7-base deletion at 1,234". `allele.shift` must not be 0. */
export function describeAlleleIndel(allele: Allele): string {
  const { shift, indels } = allele;
  const isComplex = indels.length > 1 || indels[0].type === 'replacement';
  const size = `${isComplex ? 'net ' : ''}${formatInteger(Math.abs(shift))}-base`;
  return `${size} ${shift < 0 ? 'deletion' : 'insertion'} ${describePosition(allele)}`;
}

function describePosition({ indels, refPosBounds, alignment }: Allele): string {
  if (!refPosBounds) return `at ${formatInteger(indels[0].refPos)}`;
  const [lowest, highest] = refPosBounds.map(refPos =>
    formatInteger(wrapIndex(refPos - 1, alignment.referenceLength) + 1),
  );
  return refPosBounds[1] === refPosBounds[0] + 1
    ? `at ${lowest} or ${highest}`
    : `starting between ${lowest} and ${highest}`;
}

export function describeFrameEffect({ shift }: Allele): string {
  return shift % CODON_LENGTH === 0 ? 'in frame' : 'frameshift';
}
