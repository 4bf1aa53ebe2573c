import { memo } from 'react';
import { FactCard } from '../../components/FactCard';
import { Section } from '../../components/Section';
import { listConsensusFacts } from '../../domain/consensus/describeConsensus';
import type { ConsensusDraft } from '../../domain/results/consensusRecord';
import { formatDateTime } from '../../domain/text/formatDates';

export const ConsensusDetails = memo(function ConsensusDetails({
  draft,
}: {
  draft: ConsensusDraft;
}) {
  const mergeDate = { label: 'Merged', value: formatDateTime(draft.createdAt) };
  return (
    <Section title="Details">
      <FactCard facts={[mergeDate, ...listConsensusFacts(draft.body)]} />
    </Section>
  );
});
