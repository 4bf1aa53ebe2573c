import { Pressable } from 'react-native';
import { BaseText } from '../../components/BaseText';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../components/theme/theme';
import { MINIMUM_TOUCH_SIZE, SPACING } from '../../components/theme/tokens';
import type { Annotation } from '../../domain/annotation/annotateVariants';
import { describeAnnotation } from '../../domain/annotation/describeAnnotation';
import type { AlignmentBody, PeakLocation } from '../../domain/results/alignmentRecord';
import { GAP } from '../../domain/sequence/iupac';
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
  isMuted?: boolean;
  referenceBases: string;
  readBases: string;
  figure: { name: string; value: string } | null;
  annotation: Annotation;
  locations: readonly PeakLocation[];
}

/** A difference or a mixed site, which opens onto its peaks. */
export function FindingRow(props: FindingRowProps) {
  const { refPos, label, isMuted = false, referenceBases, readBases, figure, isExpanded } = props;
  const styles = useStyles();
  const meaning = describeAnnotation(props.annotation);
  const baseCount = Math.max(referenceBases.length, readBases.length);
  const accessibleName = [
    `${label} at ${formatInteger(refPos)}`,
    `${describeBases(referenceBases)} to ${describeBases(readBases)}`,
    figure && `${figure.name} ${figure.value}`,
    meaning,
  ];
  const change = baseCount <= MAXIMUM_LISTED_BASE_COUNT && (
    <Text>
      <BaseText bases={referenceBases} /> → <BaseText bases={readBases} />
    </Text>
  );
  const fitsCell = baseCount <= MAXIMUM_CELL_BASE_COUNT;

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
          <Text color={isMuted ? 'muted' : 'text'}>{label}</Text>
          {fitsCell ? change : <Text>{formatCount(baseCount, 'base')}</Text>}
          <Text variant="mono">{figure?.value}</Text>
        </TableCells>
        {!fitsCell && change}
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

function describeBases(bases: string): string {
  if (bases === GAP) return 'nothing';
  return bases.length > MAXIMUM_CELL_BASE_COUNT ? formatCount(bases.length, 'base') : bases;
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: MINIMUM_TOUCH_SIZE,
    gap: 2,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  highlighted: { backgroundColor: colors.background },
}));
