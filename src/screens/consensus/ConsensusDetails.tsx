import { memo } from 'react';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Section } from '../../components/Section';
import type { ConsensusDraft } from '../../domain/results/consensusRecord';
import { formatDateTime } from '../../domain/text/formatDates';
import { formatRange } from '../../domain/text/formatNumbers';

export const ConsensusDetails = memo(function ConsensusDetails({
  draft,
}: {
  draft: ConsensusDraft;
}) {
  const { overlapRange, settings } = draft.body;
  return (
    <Section title="Details">
      <Card>
        <DetailRow label="Merged" value={formatDateTime(draft.createdAt)} />
        <DetailRow label="Both strands cover" value={formatRange(overlapRange)} />
        <DetailRow label="Quality gap" value={String(settings.qualityGap)} />
        <DetailRow label="Mixed-peak share" value={String(settings.mixedPeakShare)} />
      </Card>
    </Section>
  );
});
