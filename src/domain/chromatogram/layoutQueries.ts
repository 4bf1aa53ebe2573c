import { clamp } from '../math/clamp';
import { getRangeBetween, type IndexRange } from '../sequence/indexRange';
import { compareReadPositions, type ReadPosition } from '../trace/readPosition';
import type { ChromatogramLayout, Letter, Span } from './chromatogramLayout';

/** Binary search. `isBefore` must hold for a prefix of the letters, whose length is returned. */
function countLeadingLetters(
  { letters }: ChromatogramLayout,
  isBefore: (letter: Letter) => boolean,
): number {
  let low = 0;
  let high = letters.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (isBefore(letters[middle])) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the indexes of the letters whose centres lie in `span`. */
export function findLettersInSpan(layout: ChromatogramLayout, span: Span): IndexRange {
  return {
    start: countLeadingLetters(layout, letter => letter.x < span.startX),
    end: countLeadingLetters(layout, letter => letter.x < span.endX),
  };
}

export function findNearestLetter(layout: ChromatogramLayout, x: number): Letter {
  const { letters } = layout;
  const nextIndex = countLeadingLetters(layout, letter => letter.x < x);
  const previous = letters[Math.max(nextIndex - 1, 0)];
  const next = letters[Math.min(nextIndex, letters.length - 1)];
  return x - previous.x < next.x - x ? previous : next;
}

/** Returns the index of the letter at `position`, or of a neighbour for a removed insertion. */
export function findLetterIndex(layout: ChromatogramLayout, position: ReadPosition): number {
  const index =
    layout.orientation === 'fwd'
      ? countLeadingLetters(layout, letter => compareReadPositions(letter, position) <= 0) - 1
      : countLeadingLetters(layout, letter => compareReadPositions(letter, position) > 0);
  return clamp(index, 0, layout.letters.length - 1);
}

export function findLetter(layout: ChromatogramLayout, position: ReadPosition): Letter {
  return layout.letters[findLetterIndex(layout, position)];
}

/** Returns the indexes of the letters of `callRange`, with the insertions that follow its calls. */
export function findLettersOfCalls(layout: ChromatogramLayout, callRange: IndexRange): IndexRange {
  const { start, end } = callRange;
  return layout.orientation === 'fwd'
    ? {
        start: countLeadingLetters(layout, letter => letter.baseIndex < start),
        end: countLeadingLetters(layout, letter => letter.baseIndex < end),
      }
    : {
        start: countLeadingLetters(layout, letter => letter.baseIndex >= end),
        end: countLeadingLetters(layout, letter => letter.baseIndex >= start),
      };
}

/** Returns the calls that lie in `span`, wholly or in part. The result is never empty. */
export function findCallsInSpan(layout: ChromatogramLayout, span: Span): IndexRange {
  const leftIndex = findNearestLetter(layout, span.startX).baseIndex;
  const rightIndex = findNearestLetter(layout, span.endX).baseIndex;
  return getRangeBetween(leftIndex, rightIndex);
}

/** Returns the x halfway between the letter at `letterIndex` and the one before it. */
function getBoundaryX({ letters, extent }: ChromatogramLayout, letterIndex: number): number {
  if (letterIndex <= 0) return extent.startX;
  if (letterIndex >= letters.length) return extent.endX;
  return (letters[letterIndex - 1].x + letters[letterIndex].x) / 2;
}

export function getSpanOfLetters(layout: ChromatogramLayout, letterRange: IndexRange): Span {
  return {
    startX: getBoundaryX(layout, letterRange.start),
    endX: getBoundaryX(layout, letterRange.end),
  };
}

export function getSpanOfCalls(layout: ChromatogramLayout, callRange: IndexRange): Span {
  return getSpanOfLetters(layout, findLettersOfCalls(layout, callRange));
}

/** Covers the letters and the whole signal, which in a failed run continues far past the last call. */
export function getScrollableExtent(
  { extent, samplesPerUnit }: ChromatogramLayout,
  sampleCount: number,
): Span {
  const signalEndX = sampleCount / samplesPerUnit;
  return {
    startX: Math.min(extent.startX, 0, signalEndX),
    endX: Math.max(extent.endX, 0, signalEndX),
  };
}
