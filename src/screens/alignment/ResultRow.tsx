import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/tokens';
import {
  CHANGE_TYPE_LABELS,
  formatSecondPeak,
  formatSiteBases,
} from '../../domain/alignmentReport/findingTables';
import { OTHER_STRAND_LABELS, type MixedSite } from '../../domain/genotype/mixedSites';
import { AlignmentBlockRow } from './AlignmentBlockRow';
import { FindingRow, type FindingRowControls } from './FindingRow';
import { TableCells } from './TableCells';
import type { ResultItem } from './resultItems';

export function ResultRow({ item, ...controls }: { item: ResultItem } & FindingRowControls) {
  switch (item.kind) {
    case 'columnHeadings':
      return (
        <View accessible style={styles.padded}>
          <TableCells>
            {item.labels.map(label => (
              <Text key={label} variant="caption" color="muted">
                {label}
              </Text>
            ))}
          </TableCells>
        </View>
      );
    case 'noDifferences':
      return (
        <Text color="muted" style={styles.padded}>
          No differences in the aligned span.
        </Text>
      );
    case 'difference': {
      const { refPos, type, ref, read, q, annotation, locations } = item.difference;
      return (
        <FindingRow
          {...controls}
          refPos={refPos}
          label={CHANGE_TYPE_LABELS[type]}
          badge={item.site && buildSiteBadge(item.site, `Mixed ${formatSiteBases(item.site)}`)}
          referenceBases={ref}
          readBases={read}
          quality={item.hasQuality ? q : null}
          annotation={annotation}
          locations={locations}
        />
      );
    }
    case 'mixedSite': {
      const { site } = item;
      return (
        <FindingRow
          {...controls}
          refPos={site.referenceIndex + 1}
          label={formatSecondPeak(site)}
          badge={buildSiteBadge(site, OTHER_STRAND_LABELS[site.otherStrand])}
          referenceBases={site.referenceBase}
          readBases={formatSiteBases(site)}
          quality={null}
          annotation={site.annotation}
          locations={site.observations}
        />
      );
    }
    case 'block':
      return <AlignmentBlockRow block={item.block} />;
  }
}

function buildSiteBadge({ otherStrand }: MixedSite, label: string) {
  return { label, tone: otherStrand === 'mixed' ? 'accent' : 'neutral' } as const;
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
