import type { Feature } from '../reference/reference';
import {
  CODON_LENGTH,
  isStartCodon,
  STANDARD_GENETIC_CODE_ID,
  STOP,
  translateCodon,
  UNKNOWN_AMINO_ACID,
} from '../sequence/geneticCodes';
import { getRangeLength, sumRangeLengths } from '../sequence/indexRange';
import { complementCode, reverseComplement } from '../sequence/iupac';
import { findReferenceBase, type FeatureLocation } from './featureCoordinates';
import type { Variant } from './variant';

interface Codon {
  bases: string;
  aminoAcid: string;
}

export interface CodingEffect {
  kind:
    | 'silent'
    | 'missense'
    | 'stop'
    | 'stopLost'
    | 'startChanged'
    | 'frameshift'
    | 'inFrame'
    | 'uncertain';
  /** The first affected codon. */
  codonIndex: number;
  referenceCodon: Codon;
  /** Null for an insertion or a deletion. */
  observedCodon: Codon | null;
}

type GetBase = (referenceIndex: number) => string;

/** Returns null for a base before the feature's first complete codon. */
export function findSubstitutionEffect(
  sequence: string,
  feature: Feature,
  offset: number,
  getObservedBase: GetBase,
): CodingEffect | null {
  if (offset < feature.codonStart - 1) return null;
  const { codonIndex, codonOffset, referenceCodon, isStart } = readCodonAt(
    sequence,
    feature,
    offset,
  );
  const bases = readFeatureBases(feature, codonOffset, CODON_LENGTH, getObservedBase);
  const observedCodon = { bases, aminoAcid: translateCodon(bases, feature.geneticCodeId) };
  const kind = classifySubstitution(referenceCodon, observedCodon, isStart);
  return { kind, codonIndex, referenceCodon, observedCodon };
}

function classifySubstitution(
  reference: Codon,
  observed: Codon,
  isStart: boolean,
): CodingEffect['kind'] {
  if ([reference.aminoAcid, observed.aminoAcid].includes(UNKNOWN_AMINO_ACID)) return 'uncertain';
  if (observed.aminoAcid === reference.aminoAcid) return 'silent';
  if (isStart) return 'startChanged';
  if (observed.aminoAcid === STOP) return 'stop';
  return reference.aminoAcid === STOP ? 'stopLost' : 'missense';
}

export function findIndelEffect(
  sequence: string,
  feature: Feature,
  { offset, replacedCount, strand }: FeatureLocation,
  variant: Variant,
): CodingEffect {
  const { codonIndex, codonOffset, referenceCodon, isStart } = readCodonAt(
    sequence,
    feature,
    offset,
  );
  const effect = { codonIndex, referenceCodon, observedCodon: null };
  const readBases = (start: number, count: number) =>
    readFeatureBases(feature, start, count, index => sequence[index]);
  const endOffset = offset + replacedCount;
  const prefix = readBases(codonOffset, offset - codonOffset);
  const referenceBases = prefix + readBases(offset, replacedCount);
  const observedBases = prefix + (strand === 1 ? variant.bases : reverseComplement(variant.bases));
  const nextBases = readBases(endOffset, CODON_LENGTH);
  if (isStart && !(observedBases + nextBases).startsWith(referenceCodon.bases)) {
    return { ...effect, kind: 'startChanged' };
  }

  // Two more bases complete the last affected codon and never form another.
  const suffix = nextBases.slice(0, CODON_LENGTH - 1);
  const hadStop = containsStop(referenceBases + suffix, feature.geneticCodeId);
  const hasStop = containsStop(observedBases + suffix, feature.geneticCodeId);
  const reachesEnd = endOffset === sumRangeLengths(feature.parts);
  if (reachesEnd && hadStop && !hasStop) return { ...effect, kind: 'stopLost' };

  // Beyond either end, the reading frame may continue in a fused CDS.
  const removedCount = offset === 0 || reachesEnd ? getRangeLength(variant) : replacedCount;
  if ((variant.bases.length - removedCount) % CODON_LENGTH !== 0) {
    return { ...effect, kind: 'frameshift' };
  }
  if (hadStop === hasStop) return { ...effect, kind: 'inFrame' };
  return { ...effect, kind: hasStop ? 'stop' : 'stopLost' };
}

function containsStop(bases: string, geneticCodeId: number): boolean {
  const codons: string[] = bases.match(/.../g) ?? [];
  return codons.some(codon => translateCodon(codon, geneticCodeId) === STOP);
}

function readCodonAt(sequence: string, feature: Feature, offset: number) {
  const { codonStart, geneticCodeId } = feature;
  const codonIndex = Math.max(0, Math.floor((offset - (codonStart - 1)) / CODON_LENGTH));
  const codonOffset = codonStart - 1 + codonIndex * CODON_LENGTH;
  const bases = readFeatureBases(feature, codonOffset, CODON_LENGTH, index => sequence[index]);
  // Maps mark tags and domains as CDS under the standard code, where a first CTG or TTG is leucine.
  const canStart =
    geneticCodeId === STANDARD_GENETIC_CODE_ID
      ? bases === 'ATG'
      : isStartCodon(bases, geneticCodeId);
  const isStart = codonOffset === 0 && canStart;
  const aminoAcid = isStart ? 'M' : translateCodon(bases, geneticCodeId);
  return { codonIndex, codonOffset, referenceCodon: { bases, aminoAcid }, isStart };
}

/** Reads along the feature's own strand. A position past its end reads as N. */
function readFeatureBases(
  feature: Feature,
  startOffset: number,
  count: number,
  getBase: GetBase,
): string {
  return Array.from({ length: count }, (_, index) => {
    const location = findReferenceBase(feature, startOffset + index);
    if (!location) return 'N';
    const base = getBase(location.referenceIndex);
    return location.strand === 1 ? base : complementCode(base);
  }).join('');
}
