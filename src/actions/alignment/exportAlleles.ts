import type { ShareOutcome } from '../../device/services';
import { formatAlleleFasta } from '../../domain/alignmentReport/formatAlleleFasta';
import type { AlignmentRecord } from '../../domain/results/alignmentRecord';
import type { AppThunk } from '../../state/store';
import { shareExport } from '../exports/shareExport';

export function exportAlleles(record: AlignmentRecord): AppThunk<ShareOutcome> {
  const [source] = record.sources;
  return shareExport({
    baseName: `${source.name}_alleles`,
    extension: 'fasta',
    content: { kind: 'text', text: formatAlleleFasta(record) },
    logTargetId: source.id,
    logDetail: `${source.name}: alleles on ${record.body.referenceName} as FASTA`,
  });
}
