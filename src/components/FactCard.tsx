import type { Fact } from '../domain/reports/reportBlocks';
import { Card } from './Card';
import { DetailRow } from './DetailRow';

export function FactCard({ facts }: { facts: readonly Fact[] }) {
  return (
    <Card>
      {facts.map(fact => (
        <DetailRow key={fact.label} {...fact} />
      ))}
    </Card>
  );
}
