import { wrapIndex } from '../sequence/circularRanges';
import { CODON_LENGTH, STANDARD_GENETIC_CODE_ID } from '../sequence/geneticCodes';
import { cleanName } from './cleanName';
import { MAXIMUM_FEATURE_PART_COUNT, type Feature, type FeaturePart } from './reference';
import { ReferenceFormatError } from './referenceErrors';

/** A feature as a file states it. */
export interface RawFeature {
  name: string;
  type: string;
  /** In 5' to 3' order. A part with `end <= start` runs across the origin. */
  parts: readonly FeaturePart[];
  qualifiers: ReadonlyMap<string, string>;
}

/** Returns features whose parts are non-empty and lie inside a sequence of `baseCount` bases. */
export function buildFeatures(rawFeatures: readonly RawFeature[], baseCount: number): Feature[] {
  checkPartCount(rawFeatures.reduce((count, feature) => count + feature.parts.length, 0));
  return (
    rawFeatures
      // The source feature describes the whole record, not a region of it.
      .filter(feature => feature.type !== 'source')
      .map(feature => buildFeature(feature, baseCount))
      .filter(feature => feature.parts.length > 0)
  );
}

export function checkPartCount(partCount: number): void {
  if (partCount > MAXIMUM_FEATURE_PART_COUNT) {
    throw new ReferenceFormatError('tooManyFeatures', 'Save it with fewer features, or as FASTA.');
  }
}

function buildFeature(feature: RawFeature, baseCount: number): Feature {
  const type = /^cds$/i.test(feature.type) ? 'CDS' : cleanName(feature.type, 'misc_feature');
  const geneticCodeId = Number(feature.qualifiers.get('transl_table'));
  return {
    name: cleanName(feature.name, type),
    type,
    parts: feature.parts.flatMap(part => fitPart(part, baseCount)),
    codonStart: getCodonStart(feature, baseCount),
    geneticCodeId: Number.isInteger(geneticCodeId) ? geneticCodeId : STANDARD_GENETIC_CODE_ID,
  };
}

/** Splits `part` at the origin, or clips it at the end of the sequence. */
function fitPart({ start, end, strand }: FeaturePart, baseCount: number): FeaturePart[] {
  if (start >= baseCount) return [];
  if (start < end) return [{ start, end: Math.min(end, baseCount), strand }];
  const parts = [
    { start, end: baseCount, strand },
    { start: 0, end, strand },
  ];
  return strand === 1 ? parts : parts.reverse();
}

/** Clipping a reverse-strand feature removes its 5' bases, so its frame offset moves with them. */
function getCodonStart({ parts, qualifiers }: RawFeature, baseCount: number): number {
  const statedOffset = Math.max(0, ['1', '2', '3'].indexOf(qualifiers.get('codon_start') ?? '1'));
  const clippedCount = parts
    .filter(part => part.strand === -1)
    .reduce((count, part) => count + Math.max(0, part.end - Math.max(part.start, baseCount)), 0);
  return wrapIndex(statedOffset - clippedCount, CODON_LENGTH) + 1;
}

/** Returns the parts of the opposite strand, in its own 5' to 3' order. */
export function complementParts(parts: readonly FeaturePart[]): FeaturePart[] {
  return parts
    .map((part): FeaturePart => ({ ...part, strand: part.strand === 1 ? -1 : 1 }))
    .reverse();
}

/** Converts 1-based, inclusive positions. Some editors write position 0 for the first base. */
export function createPart(firstPosition: number, lastPosition: number): FeaturePart {
  return { start: Math.max(firstPosition, 1) - 1, end: Math.max(lastPosition, 1), strand: 1 };
}
