import { FactCard } from '../../../components/FactCard';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/sheets/Sheet';
import type { SheetControl } from '../../../components/sheets/useSheet';
import { StatRow } from '../../../components/StatRow';
import {
  listFileFacts,
  listQualityStats,
  listReadFacts,
  listRunFacts,
  NO_QUALITY_WARNING,
} from '../../../domain/reports/traceFacts';
import { getKeptRead } from '../../../domain/trace/getKeptRead';
import type { TraceRecord } from '../../../domain/trace/traceRecord';
import { VERDICT_LABELS } from '../../../domain/verdicts/readVerdict';
import { useAppSelector } from '../../../state/hooks';
import { selectSettings } from '../../../state/settingsSlice';
import { VERDICT_TONES } from '../../shared/verdictBadge';

interface DetailsSheetProps {
  control: SheetControl;
  trace: TraceRecord;
}

export function DetailsSheet({ control, trace }: DetailsSheetProps) {
  return (
    <Sheet control={control} title="Details">
      <TraceDetails trace={trace} />
    </Sheet>
  );
}

function TraceDetails({ trace }: { trace: TraceRecord }) {
  const { mixedPeakShare } = useAppSelector(selectSettings);
  const keptRead = getKeptRead(trace, mixedPeakShare);
  const runFacts = listRunFacts(trace.run);
  const { kind, reason } = trace.verdict;
  return (
    <>
      <Notice tone={VERDICT_TONES[kind]} title={VERDICT_LABELS[kind]} detail={reason} />
      {!trace.hasQualities && <Notice tone="warning" {...NO_QUALITY_WARNING} />}
      <Section
        title="Run"
        footnote={runFacts.length === 0 ? 'This file has no run details.' : undefined}
      >
        {runFacts.length > 0 && <FactCard facts={runFacts} />}
      </Section>
      <Section title="Kept read">
        <StatRow stats={listQualityStats(keptRead, 'Bases kept')} />
        <FactCard facts={listReadFacts(trace, keptRead, mixedPeakShare)} />
      </Section>
      <Section title="Whole read">
        <StatRow stats={listQualityStats(trace, 'Bases called')} />
      </Section>
      <Section title="File">
        <FactCard facts={listFileFacts(trace)} />
      </Section>
    </>
  );
}
