import { Pressable, View } from 'react-native';
import { Badge, type BadgeProps } from '../../components/Badge';
import { BaseText } from '../../components/BaseText';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../components/theme/theme';
import { MINIMUM_TOUCH_SIZE, SPACING } from '../../components/theme/tokens';
import type { Annotation } from '../../domain/annotation/annotateVariants';
import { describeAnnotation } from '../../domain/annotation/describeAnnotation';
import type { AlignmentBody, PeakLocation } from '../../domain/results/alignmentRecord';
import { formatCount, formatInteger } from '../../domain/text/formatNumbers';
import { FindingPeaks } from './FindingPeaks';
import { TableCells } from './TableCells';

/** A longer change shows its length in the cell, and its bases on a line below. */
const MAXIMUM_CELL_BASE_COUNT = 3;
const MAXIMUM_LISTED_BASE_COUNT = 60;

export interface FindingRowControls {
  body: AlignmentBody;
  isExpanded: boolean;
  onToggle: () => void;
  onOpenTrace: (location: PeakLocation) => void;
}

interface FindingRowProps extends FindingRowControls {
  refPos: number;
  label: string;
  badge?: BadgeProps;
  referenceBases: string;
  readBases: string;
  quality: number | null;
  annotation: Annotation;
  locations: readonly PeakLocation[];
}

/** A difference or a mixed site, which opens onto its peaks. */
export function FindingRow(props: FindingRowProps) {
  const { refPos, label, badge, referenceBases, readBases, quality, isExpanded } = props;
  const styles = useStyles();
  const meaning = describeAnnotation(props.annotation);
  const baseCount = Math.max(referenceBases.length, readBases.length);
  const fitsCell = baseCount <= MAXIMUM_CELL_BASE_COUNT;
  const lengthText = formatCount(baseCount, 'base');
  const change = baseCount <= MAXIMUM_LISTED_BASE_COUNT && (
    <Text>
      <BaseText bases={referenceBases} /> → <BaseText bases={readBases} />
    </Text>
  );
  // The visible text in its order, so that voice control finds the row by what it shows.
  const accessibleName = [
    formatInteger(refPos),
    label,
    !fitsCell && lengthText,
    fitsCell && `${referenceBases} → ${readBases}`,
    quality?.toString(),
    !fitsCell && change && `${referenceBases} → ${readBases}`,
    badge?.label,
    meaning,
  ];

  return (
    <>
      <Pressable
        role="button"
        aria-label={accessibleName.filter(Boolean).join(', ')}
        aria-expanded={isExpanded}
        onPress={props.onToggle}
        style={({ pressed }) => [styles.row, (pressed || isExpanded) && styles.highlighted]}
      >
        <TableCells>
          <Text variant="mono">{formatInteger(refPos)}</Text>
          <Text>{label}</Text>
          {fitsCell ? change : <Text>{lengthText}</Text>}
          <Text variant="mono">{quality}</Text>
        </TableCells>
        {!fitsCell && change}
        {badge && (
          <View style={styles.badge}>
            <Badge {...badge} />
          </View>
        )}
        {meaning !== '' && (
          <Text variant="caption" color="muted">
            {meaning}
          </Text>
        )}
      </Pressable>
      {isExpanded && (
        <FindingPeaks
          body={props.body}
          locations={props.locations}
          onOpenTrace={props.onOpenTrace}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: MINIMUM_TOUCH_SIZE,
    gap: 2,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  badge: { alignItems: 'flex-start', paddingVertical: 2 },
  highlighted: { backgroundColor: colors.background },
}));
