import { getRangeBetween, type IndexRange } from '../sequence/indexRange';
import type { ReadPosition } from '../trace/readPosition';
import type { ChromatogramLayout, Letter, Span } from './chromatogramLayout';
import { findLetterIndex, getSpanOfLetters } from './layoutQueries';

/** The bases between two positions, both included, in either order. */
export interface Selection {
  anchor: ReadPosition;
  head: ReadPosition;
}

function findSelectedRange(layout: ChromatogramLayout, { anchor, head }: Selection): IndexRange {
  return getRangeBetween(findLetterIndex(layout, anchor), findLetterIndex(layout, head));
}

/** Returns at least one letter, left to right. */
export function listSelectedLetters(layout: ChromatogramLayout, selection: Selection): Letter[] {
  const { start, end } = findSelectedRange(layout, selection);
  return layout.letters.slice(start, end);
}

export function getSelectionSpan(layout: ChromatogramLayout, selection: Selection): Span {
  return getSpanOfLetters(layout, findSelectedRange(layout, selection));
}

/** Returns the edited sequence of `letters`, which omits deleted bases. */
export function joinLetters(letters: readonly Letter[]): string {
  return letters.map(letter => (letter.edit === 'deleted' ? '' : letter.code)).join('');
}
