import { formatFasta } from '../exports/formatFasta';
import type { AlignmentRecord } from '../results/alignmentRecord';
import { reverseComplement } from '../sequence/iupac';
import { formatPercent } from '../text/formatNumbers';
import { listAlignmentViews } from './alignmentViews';

/** Returns the alleles of each split read, on the reference's strand. */
export function formatAlleleFasta({ body, sources }: AlignmentRecord): string {
  const records = listAlignmentViews(body).flatMap(({ title, description, allele }) => {
    if (!allele) return [];
    const isReversed = allele.alignment.orientation === 'rev';
    const notes = [
      description,
      `reference ${body.referenceName}`,
      `${formatPercent(allele.share)} of the signal`,
      'other variants unphased',
      ...(isReversed ? ['reverse complement'] : []),
    ];
    return {
      name: `${sources[0].name} ${title}`,
      description: notes.join('; '),
      bases: isReversed ? reverseComplement(allele.sequence) : allele.sequence,
    };
  });
  return formatFasta(records);
}
