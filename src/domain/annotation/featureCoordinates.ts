import type { Feature, FeaturePart } from '../reference/reference';
import { splitAtOrigin, wrapIndex } from '../sequence/circularRanges';
import {
  containsIndex,
  getRangeLength,
  intersectRanges,
  type IndexRange,
} from '../sequence/indexRange';

/** A variant in a feature's own coordinates: its joined parts, read 5' to 3'. */
export interface FeatureLocation {
  /** The first replaced base, or the base that follows an insertion. */
  offset: number;
  replacedCount: number;
  strand: FeaturePart['strand'];
}

/** Returns null when `variant` leaves `feature` intact, as an insertion beside it does. */
export function locateVariant(
  feature: Feature,
  variant: IndexRange,
  baseCount: number,
): FeatureLocation | null {
  if (variant.start === variant.end) return locateInsertion(feature, variant.start, baseCount);
  const changedRanges = splitAtOrigin(variant, baseCount);
  let location: FeatureLocation | null = null;
  let partOffset = 0;
  for (const part of feature.parts) {
    for (const overlap of intersectRanges([part], changedRanges)) {
      const offset =
        partOffset + (part.strand === 1 ? overlap.start - part.start : part.end - overlap.end);
      location ??= { offset, replacedCount: 0, strand: part.strand };
      location.offset = Math.min(location.offset, offset);
      location.replacedCount += getRangeLength(overlap);
    }
    partOffset += getRangeLength(part);
  }
  return location;
}

function locateInsertion(feature: Feature, nextIndex: number, baseCount: number) {
  const before = locateBase(feature, wrapIndex(nextIndex - 1, baseCount));
  const after = locateBase(feature, wrapIndex(nextIndex, baseCount));
  if (!before || !after) return null;
  return { offset: Math.max(before.offset, after.offset), replacedCount: 0, strand: after.strand };
}

function locateBase(feature: Feature, referenceIndex: number) {
  let partOffset = 0;
  for (const part of feature.parts) {
    if (containsIndex(part, referenceIndex)) {
      const distance =
        part.strand === 1 ? referenceIndex - part.start : part.end - 1 - referenceIndex;
      return { offset: partOffset + distance, strand: part.strand };
    }
    partOffset += getRangeLength(part);
  }
  return null;
}

/** Returns the reference base at `offset` in `feature`, or null outside the feature. */
export function findReferenceBase(feature: Feature, offset: number) {
  if (offset < 0) return null;
  let remaining = offset;
  for (const { start, end, strand } of feature.parts) {
    if (remaining < end - start) {
      return { referenceIndex: strand === 1 ? start + remaining : end - 1 - remaining, strand };
    }
    remaining -= end - start;
  }
  return null;
}
