import { containsIndex } from '../sequence/indexRange';
import { formatReadPosition } from '../trace/readPosition';
import type { TraceRecord } from '../trace/traceRecord';
import type { Letter } from './chromatogramLayout';
import type { FlagCodes } from './layers/drawFlags';

/** Returns in words everything that the chromatogram shows for one base, for a screen reader. */
export function describeLetter(letter: Letter, trace: TraceRecord, flagCodes: FlagCodes): string {
  const flagCode = letter.insertionOffset === 0 && flagCodes.get(letter.baseIndex);
  return [
    `Base ${formatReadPosition(letter)}`,
    letter.code,
    trace.hasQualities && `quality ${letter.quality}`,
    letter.edit,
    flagCode && `mixed peak, suggested ${flagCode}`,
    trace.mixedStretch &&
      containsIndex(trace.mixedStretch, letter.baseIndex) &&
      'in the mixed stretch',
    !containsIndex(trace.keptRange, letter.baseIndex) && 'trimmed',
  ]
    .filter(Boolean)
    .join(', ');
}
