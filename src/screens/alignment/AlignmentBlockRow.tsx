import { View } from 'react-native';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../components/theme/theme';
import { SPACING, type ColorRole } from '../../components/theme/tokens';
import type { AlignmentBlock, BlockRow } from '../../domain/alignmentReport/alignmentBlocks';

/** Splits a block's marks into runs of matches and runs of differences. */
const MARK_RUN_PATTERN = /(\|+)|[^|]+/g;

/** One line of the reference above one line of the read, with the differences highlighted. */
export function AlignmentBlockRow({ block }: { block: AlignmentBlock }) {
  const styles = useStyles();
  const { reference, read, marks, omissionNote } = block;
  return (
    <View accessible style={styles.block}>
      {omissionNote !== null && (
        <Text variant="captionStrong" color="danger">
          {omissionNote}
        </Text>
      )}
      <RowPositions name="Ref" row={reference} />
      <RowBases bases={reference.bases} marks={marks} color="muted" />
      <RowBases bases={read.bases} marks={marks} color="text" />
      <RowPositions name="Read" row={read} />
    </View>
  );
}

function RowPositions({ name, row }: { name: string; row: BlockRow }) {
  return (
    <Text variant="small" color="muted">
      {row.firstLabel === '' ? name : `${name} ${row.firstLabel}–${row.lastLabel}`}
    </Text>
  );
}

function RowBases({ bases, marks, color }: { bases: string; marks: string; color: ColorRole }) {
  const styles = useStyles();
  return (
    <Text variant="mono" color={color} numberOfLines={1} ellipsizeMode="clip">
      {[...marks.matchAll(MARK_RUN_PATTERN)].map(({ 0: run, 1: matchRun, index }) => {
        const runBases = bases.slice(index, index + run.length);
        if (matchRun) return runBases;
        return (
          <Text key={index} variant="monoStrong" color="danger" style={styles.difference}>
            {runBases}
          </Text>
        );
      })}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  block: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  difference: { backgroundColor: colors.dangerSoft, textDecorationLine: 'underline' },
}));
