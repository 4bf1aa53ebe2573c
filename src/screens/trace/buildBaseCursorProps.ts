import { buildAdjustableProps } from '../../components/chromatogram/buildAdjustableProps';
import { describeLetter } from '../../domain/chromatogram/describeLetter';
import { findLetterIndex, findLettersOfCalls } from '../../domain/chromatogram/layoutQueries';
import { getRangeLength } from '../../domain/sequence/indexRange';
import { pickReadPosition } from '../../domain/trace/readPosition';
import type { BaseSelection } from './useBaseSelection';
import type { TraceView } from './useTraceView';

/**
 * Makes the chromatogram one control for a screen reader. Swiping steps through the bases from the
 * selected or first kept one, and a double tap does what a tap on that base does.
 */
export function buildBaseCursorProps(
  { trace, layout, flagCodes }: TraceView,
  selection: BaseSelection,
) {
  const keptLetters = findLettersOfCalls(layout, trace.keptRange);
  const firstKeptIndex = getRangeLength(keptLetters) > 0 ? keptLetters.start : 0;
  const index = selection.range ? findLetterIndex(layout, selection.range.head) : firstKeptIndex;
  const letter = layout.letters[index];
  return buildAdjustableProps({
    label: 'Chromatogram',
    value: {
      minimum: 1,
      maximum: layout.letters.length,
      current: index + 1,
      text: describeLetter(letter, trace, flagCodes),
    },
    onStep: step => selection.showBase(pickReadPosition(layout.letters[index + step] ?? letter)),
    onActivate: () => selection.activateBase(pickReadPosition(letter)),
  });
}
