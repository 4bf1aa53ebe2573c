import { formatFasta } from '../../exports/formatFasta';
import { formatCount } from '../../text/formatNumbers';
import type { JudgedCheck } from '../judgedCheck';

export function formatAssemblyFasta({ record, reference }: JudgedCheck): string {
  const readCount = record.body.reads.filter(read => read.alignment).length;
  const description = `assembled from ${formatCount(readCount, 'read')} on ${reference.name}, N where no read covers`;
  return formatFasta([{ name: record.name, description, bases: record.body.assembledSequence }]);
}
