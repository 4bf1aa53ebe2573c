import { formatInteger } from '../text/formatNumbers';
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
        'No two alleles of this reference explain the peaks. The sample may hold more than one template. Do not rely on the calls after that base.',
    };
  }
  return describeSplit(split);
}

function describeSplit(split: AlleleSplit): GenotypeHeadline {
  const indels = listIndels(split);
  const frameEffects = split.alleles.filter(hasIndel).map(describeFrameEffect);
  const positionNote = split.alleles.every(allele => allele.isPositionCertain)
    ? ''
    : ' The position may be a few bases off.';
  return {
    title:
      indels.length === 1
        ? `Heterozygous ${indels[0]}`
        : `An indel in each allele: ${indels.join(' and ')}`,
    detail: `If in a coding sequence: ${frameEffects.join(' and ')}.${positionNote}`,
  };
}

function hasIndel(allele: Allele): boolean {
  return allele.shift !== 0;
}

function listIndels(split: AlleleSplit): string[] {
  return split.alleles.filter(hasIndel).map(describeAlleleIndel);
}

/** Returns text such as "7-base deletion at 1,234", or "no indel". */
export function describeAlleleIndel({ shift, indels, isPositionCertain }: Allele): string {
  if (shift === 0) return 'no indel';
  const isComplex = indels.length > 1 || indels[0].type === 'replacement';
  const size = `${isComplex ? 'net ' : ''}${formatInteger(Math.abs(shift))}-base`;
  const position = `${isPositionCertain ? 'at' : 'near'} ${formatInteger(indels[0].refPos)}`;
  return `${size} ${shift < 0 ? 'deletion' : 'insertion'} ${position}`;
}

export function describeFrameEffect({ shift }: Allele): string {
  return shift % 3 === 0 ? 'in frame' : 'frameshift';
}
