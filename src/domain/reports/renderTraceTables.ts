import { getEditLabel } from '../edits/describeEdit';
import type { MixedPeak } from '../mixedPeaks/mixedPeak';
import { describeFlag } from '../proofreading/inspectBase';
import { containsIndex } from '../sequence/indexRange';
import { orientCode } from '../sequence/iupac';
import type { Orientation } from '../sequence/read';
import { formatDateTime } from '../text/formatDates';
import { formatCount, formatRange } from '../text/formatNumbers';
import { formatReadPosition } from '../trace/readPosition';
import type { TraceRead } from '../trace/traceRead';
import type { TraceRecord } from '../trace/traceRecord';
import type { Html } from './html';
import { renderCode, renderParagraph, renderSection, renderTable } from './reportBlocks';

/** Lists every edit, those in the trimmed ends too. Returns null when there is none. */
export function renderEditSection(trace: TraceRecord, orientation: Orientation): Html | null {
  if (trace.edits.length === 0) return null;
  const rows = trace.edits.map(edit => [
    formatReadPosition(edit),
    `${getEditLabel(edit)}${containsIndex(trace.keptRange, edit.baseIndex) ? '' : ' (trimmed away)'}`,
    renderCode(orientCode(edit.originalBase, orientation)),
    renderCode(orientCode(edit.newBase, orientation)),
    formatDateTime(edit.editedAt),
  ]);
  if (orientation === 'rev') rows.reverse();
  return renderSection('Edits', renderTable(['Position', 'Edit', 'Called', 'Now', 'When'], rows));
}

/** Lists the flags of `keptRead`, but only counts those of the mixed stretch. */
export function renderFlagSection({ mixedStretch }: TraceRecord, keptRead: TraceRead): Html | null {
  const flaggedBases = keptRead.origins.flatMap(({ flag }, index) =>
    flag ? [{ flag, index }] : [],
  );
  if (flaggedBases.length === 0) return null;

  const rows = flaggedBases
    .filter(({ flag }) => !mixedStretch || !containsIndex(mixedStretch, flag.position))
    .map(({ flag, index }) => buildFlagRow(keptRead, index, flag));
  const unlistedCount = flaggedBases.length - rows.length;
  const blocks: Html[] = [];
  if (rows.length > 0) {
    blocks.push(renderTable(['Position', 'Peaks', 'Suggested', 'Now', 'Q'], rows));
  }
  if (mixedStretch && unlistedCount > 0) {
    const count = formatCount(unlistedCount, 'mixed peak');
    blocks.push(
      renderParagraph(
        `The mixed stretch, ${formatRange(mixedStretch)}, has ${count} in the kept range.`,
      ),
    );
  }
  return renderSection('Mixed peaks', ...blocks);
}

function buildFlagRow(read: TraceRead, index: number, flag: MixedPeak) {
  return [
    formatReadPosition(read.origins[index]),
    describeFlag(flag),
    renderCode(flag.iupac),
    renderCode(read.bases[index]),
    read.hasQualities ? read.quals[index] : 'None',
  ];
}
