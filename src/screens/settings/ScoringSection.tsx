import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Section } from '../../components/Section';
import {
  AMBIGUOUS_SCORE,
  GAP_EXTEND_SCORE,
  GAP_OPEN_SCORE,
  MATCH_SCORE,
  MISMATCH_SCORE,
} from '../../domain/alignment/scoring';

function formatScore(score: number): string {
  return score > 0 ? `+${score}` : String(score).replace('-', '−');
}

export function ScoringSection() {
  return (
    <Section
      title="Alignment scoring"
      footnote={`These scores are fixed. A gap of k bases costs ${-GAP_OPEN_SCORE} + ${-GAP_EXTEND_SCORE}k.`}
    >
      <Card>
        <DetailRow label="Match" value={formatScore(MATCH_SCORE)} />
        <DetailRow label="Mismatch" value={formatScore(MISMATCH_SCORE)} />
        <DetailRow label="Compatible ambiguity code" value={formatScore(AMBIGUOUS_SCORE)} />
        <DetailRow label="Gap open" value={formatScore(GAP_OPEN_SCORE)} />
        <DetailRow label="Gap extend" value={formatScore(GAP_EXTEND_SCORE)} />
      </Card>
    </Section>
  );
}
