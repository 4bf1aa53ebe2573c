import { memo } from 'react';
import { View } from 'react-native';
import { BaseText } from '../../../components/BaseText';
import { PressableRow } from '../../../components/PressableRow';
import { Text } from '../../../components/Text';
import { createThemedStyles } from '../../../components/theme/theme';
import { MINIMUM_TOUCH_SIZE, SPACING } from '../../../components/theme/tokens';
import { READ_ROLES, type Conflict, type Consensus } from '../../../domain/consensus/consensus';
import {
  describeConflict,
  formatConflictPosition,
  getConflictCall,
} from '../../../domain/consensus/describeConflict';

const COLUMN_TITLES = ['Position', 'Forward', 'Reverse', 'Result'];

export function ConflictTableHeader() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.cells}>
      {COLUMN_TITLES.map(title => (
        <Text
          key={title}
          variant="small"
          color="muted"
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </Text>
      ))}
    </View>
  );
}

interface ConflictRowProps {
  consensus: Consensus;
  conflict: Conflict;
  isSelected: boolean;
  onPress: (conflict: Conflict) => void;
}

export const ConflictRow = memo(function ConflictRow({
  consensus,
  conflict,
  isSelected,
  onPress,
}: ConflictRowProps) {
  const styles = useStyles();
  const calls = READ_ROLES.map(role => ({ role, ...getConflictCall(consensus, conflict, role) }));
  // Contains the visible text in its order, so that voice control can find the row.
  const accessibleName = [
    `Position ${formatConflictPosition(conflict)}`,
    ...calls.map(call => `${call.code} ${call.qualityText ?? ''}`.trim()),
    conflict.result,
    describeConflict(conflict),
  ].join(', ');
  return (
    <PressableRow
      aria-label={accessibleName}
      onPress={() => onPress(conflict)}
      style={[styles.cells, styles.row, isSelected && styles.selected]}
    >
      <View style={styles.cell}>
        <Text variant={isSelected ? 'monoStrong' : 'mono'}>{formatConflictPosition(conflict)}</Text>
      </View>
      {calls.map(({ role, code, qualityText }) => (
        <View key={role} style={styles.cell}>
          <BaseText bases={code} />
          <Text variant="caption" color="muted">
            {qualityText}
          </Text>
        </View>
      ))}
      <View style={styles.cell}>
        <BaseText bases={conflict.result} />
      </View>
    </PressableRow>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  cells: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.lg },
  row: { minHeight: MINIMUM_TOUCH_SIZE, paddingVertical: SPACING.sm },
  title: { flex: 1 },
  cell: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  selected: { backgroundColor: colors.background },
}));
