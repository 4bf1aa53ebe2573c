import Copy from 'lucide-react-native/icons/copy';
import { Pressable, View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../components/theme/theme';
import { FONTS, MINIMUM_TOUCH_SIZE, SPACING } from '../../components/theme/tokens';
import type { Conflict, Consensus } from '../../domain/consensus/consensus';
import { formatConflictPosition } from '../../domain/consensus/describeConflict';
import {
  listConflictsInRange,
  listSequenceSegments,
  type SegmentKind,
} from '../../domain/consensus/sequenceSegments';
import { formatInteger } from '../../domain/text/formatNumbers';
import { useCopyText } from '../shared/useCopyText';

const GROUP_LENGTH = 10;

/** Twelve groups fill whole lines whether 1, 2, 3, 4 or 6 of them fit the width. */
const BLOCK_LENGTH = 12 * GROUP_LENGTH;

const LEGEND: readonly { kind: SegmentKind; example: string; label: string }[] = [
  { kind: 'resolved', example: 'A', label: 'Resolved' },
  { kind: 'ambiguous', example: 'Y', label: 'IUPAC code' },
  { kind: 'singleRead', example: 'ACG', label: 'One read only' },
];

function listStarts(start: number, end: number, step: number): number[] {
  return Array.from(
    { length: Math.ceil((end - start) / step) },
    (_, index) => start + index * step,
  );
}

export function listBlockStarts(sequence: string): number[] {
  return listStarts(0, sequence.length, BLOCK_LENGTH);
}

export function SequenceLegend({ sequence }: { sequence: string }) {
  const styles = useStyles();
  const copyText = useCopyText();
  return (
    <View style={styles.legendRow}>
      <View style={styles.legend}>
        {LEGEND.map(({ kind, example, label }) => (
          <Text key={kind} variant="caption" color="muted">
            <Text variant="mono" style={styles[kind]}>
              {example}
            </Text>
            {` ${label}`}
          </Text>
        ))}
      </View>
      <Button
        label="Copy"
        accessibleName="Copy consensus"
        icon={Copy}
        variant="secondary"
        onPress={() => copyText(sequence, 'the consensus')}
      />
    </View>
  );
}

interface SequencePartProps {
  consensus: Consensus;
  /** Index of the first base. */
  start: number;
  onShowConflict: (conflict: Conflict) => void;
}

export function SequenceBlock(props: SequencePartProps) {
  const styles = useStyles();
  const end = Math.min(props.start + BLOCK_LENGTH, props.consensus.sequence.length);
  return (
    <View style={styles.block}>
      {listStarts(props.start, end, GROUP_LENGTH).map(groupStart => (
        <SequenceGroup key={groupStart - props.start} {...props} start={groupStart} />
      ))}
    </View>
  );
}

/** Ten bases under the first one's position. A group with a conflict is a button that shows it. */
function SequenceGroup({ consensus, start, onShowConflict }: SequencePartProps) {
  const styles = useStyles();
  const range = { start, end: start + GROUP_LENGTH };
  const conflict = listConflictsInRange(consensus, range).at(0);
  const content = (
    <>
      <Text variant="small" color="muted">
        {formatInteger(start + 1)}
      </Text>
      <Text variant="mono">
        {listSequenceSegments(consensus, range).map(({ kind, bases }, index) => (
          <Text key={index} variant="mono" style={styles[kind]}>
            {bases}
          </Text>
        ))}
      </Text>
    </>
  );
  if (!conflict) return <View style={styles.group}>{content}</View>;
  const bases = consensus.sequence.slice(range.start, range.end);
  return (
    <Pressable
      role="button"
      aria-label={`${formatInteger(start + 1)}, ${bases}, show the conflict at ${formatConflictPosition(conflict)}`}
      onPress={() => onShowConflict(conflict)}
      style={({ pressed }) => [styles.group, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  legend: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  block: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  group: { minHeight: MINIMUM_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { backgroundColor: colors.pressed },
  agreed: { color: colors.text },
  singleRead: { color: colors.muted },
  resolved: {
    color: colors.accent,
    backgroundColor: colors.accentSoft,
    fontFamily: FONTS.monoBold,
    textDecorationLine: 'underline',
  },
  ambiguous: {
    color: colors.onMixedPeak,
    backgroundColor: colors.mixedPeak,
    fontFamily: FONTS.monoBold,
  },
}));
