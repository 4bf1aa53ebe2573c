import { Pressable, View } from 'react-native';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../components/theme/theme';
import { MINIMUM_TOUCH_SIZE, RADII, SPACING } from '../../components/theme/tokens';
import { formatInteger } from '../../domain/text/formatNumbers';
import type { TraceSummary } from '../../domain/trace/traceRecord';
import { VERDICT_KINDS, VERDICT_LABELS, type VerdictKind } from '../../domain/verdicts/readVerdict';
import { VerdictSymbol } from './VerdictWells';

interface VerdictCountsProps {
  traces: readonly TraceSummary[];
  selectedVerdict: VerdictKind | undefined;
  onSelect: (verdict: VerdictKind | undefined) => void;
}

/** The count for each verdict. It is also the plate map's key and the list's filter. */
export function VerdictCounts({ traces, selectedVerdict, onSelect }: VerdictCountsProps) {
  const styles = useStyles();
  return (
    <View role="group" aria-label="Filter by verdict" style={styles.row}>
      {VERDICT_KINDS.map(verdict => {
        const count = traces.filter(trace => trace.verdict.kind === verdict).length;
        const isSelected = verdict === selectedVerdict;
        return (
          <Pressable
            key={verdict}
            role="checkbox"
            aria-label={`${VERDICT_LABELS[verdict]}: ${count}`}
            aria-checked={isSelected}
            onPress={() => onSelect(isSelected ? undefined : verdict)}
            style={({ pressed }) => [
              styles.tile,
              isSelected && styles.selected,
              pressed && styles.pressed,
            ]}
          >
            <VerdictSymbol verdict={verdict} />
            <Text variant="figure" color={count === 0 ? 'muted' : 'text'}>
              {formatInteger(count)}
            </Text>
            <Text variant="small" color={isSelected ? 'accent' : 'muted'}>
              {VERDICT_LABELS[verdict]}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.xs },
  tile: {
    flexGrow: 1,
    minWidth: MINIMUM_TOUCH_SIZE,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.card,
    borderRadius: RADII.control,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  pressed: { backgroundColor: colors.pressed },
}));
