import { findMixedPeaks } from '../mixedPeaks/findMixedPeaks';
import { hasUsableSequence, type Orientation } from '../sequence/read';
import type { Settings } from '../settings/settings';
import type { Task } from '../tasks/task';
import { formatInteger } from '../text/formatNumbers';
import type { Channels } from '../trace/decodedTrace';
import { formatReadPosition } from '../trace/readPosition';
import { buildTraceRead, orientTraceRead, type TraceRead } from '../trace/traceRead';
import type { TraceRecord } from '../trace/traceRecord';
import { VERDICT_LABELS } from '../verdicts/readVerdict';
import type { Html } from './html';
import { renderChromatogramSection } from './renderChromatogramSection';
import { renderReport } from './renderReport';
import { renderEditSection, renderFlagSection } from './renderTraceTables';
import {
  renderCallout,
  renderColumns,
  renderFacts,
  renderSection,
  renderSequenceBlock,
  renderStats,
} from './reportBlocks';
import {
  listFileFacts,
  listQualityStats,
  listRunFacts,
  listReadFacts,
  NO_QUALITY_WARNING,
} from './traceFacts';

interface TraceReportContent {
  trace: TraceRecord;
  channels: Channels;
  settings: Pick<Settings, 'mixedPeakShare' | 'channelPalette'>;
  orientation: Orientation;
  /** Must describe the trace's current read. */
  alignmentSection: Html | null;
  /** Unix time in milliseconds. */
  exportedAt: number;
}

/** Returns the HTML of a trace's PDF. */
export function* renderTraceReport(content: TraceReportContent): Task<string> {
  const { trace, channels, orientation, alignmentSection, exportedAt } = content;
  const { mixedPeakShare, channelPalette } = content.settings;
  const flags = findMixedPeaks(trace, mixedPeakShare);
  const read = orientTraceRead(buildTraceRead(trace, trace.keptRange, flags), orientation);
  const isUsable = hasUsableSequence(read.bases);
  const chromatogramSection =
    isUsable &&
    (yield* renderChromatogramSection({ trace, channels, flags, orientation, channelPalette }));

  return renderReport({
    kind: 'Trace report',
    title: trace.name,
    subtitle:
      orientation === 'rev'
        ? 'Reverse complement. Bases keep their numbers in the file.'
        : undefined,
    exportedAt,
    blocks: [
      renderStats([
        { label: 'Bases called', value: formatInteger(trace.calls.length) },
        ...listQualityStats(read, 'Bases kept'),
      ]),
      !isUsable && renderCallout('No usable sequence', 'The current trim keeps no readable base.'),
      !trace.hasQualities && renderCallout(NO_QUALITY_WARNING.title, NO_QUALITY_WARNING.detail),
      ...renderFactSections(trace, read, mixedPeakShare),
      renderEditSection(trace, orientation),
      renderFlagSection(trace, read),
      chromatogramSection,
      isUsable && renderSequenceSection(read),
      alignmentSection,
    ],
  });
}

function renderFactSections(trace: TraceRecord, read: TraceRead, mixedPeakShare: number): Html[] {
  const verdict = `${VERDICT_LABELS[trace.verdict.kind]}. ${trace.verdict.reason}`;
  const readFacts = [
    { label: 'Verdict', value: verdict },
    ...listReadFacts(trace, read, mixedPeakShare),
  ];
  const runFacts = listRunFacts(trace.run);
  return [
    renderColumns(
      renderSection('Read', renderFacts(readFacts)),
      runFacts.length > 0 && renderSection('Run', renderFacts(runFacts)),
    ),
    renderSection('File', renderFacts(listFileFacts(trace))),
  ];
}

function renderSequenceSection({ bases, origins }: TraceRead): Html {
  return renderSection(
    'Sequence',
    renderSequenceBlock(bases, index => formatReadPosition(origins[index])),
  );
}
