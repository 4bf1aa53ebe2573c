import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Pencil from 'lucide-react-native/icons/pencil';
import { Pressable, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { NameText } from '../../components/NameText';
import { createThemedStyles } from '../../components/theme/theme';
import { SPACING } from '../../components/theme/tokens';
import { READ_ROLES } from '../../domain/consensus/consensus';
import type { ReadPair } from '../../domain/pairing/pairCorrections';
import { VERDICT_LABELS } from '../../domain/verdicts/readVerdict';
import { getVerdictBadge } from '../library/traceList/getVerdictBadge';

const ICON_BY_ROLE = { forward: ArrowRight, reverse: ArrowLeft };

export function PairRow({ pair, onPress }: { pair: ReadPair; onPress: () => void }) {
  const styles = useStyles();
  // The name starts with the visible text in its order, so that voice control can find the row.
  const readTexts = [pair.forward, pair.reverse].flatMap(({ name, verdict }) =>
    verdict.kind === 'good' ? [name] : [name, VERDICT_LABELS[verdict.kind]],
  );
  return (
    <Pressable
      role="button"
      aria-label={[pair.sample, ...readTexts, 'forward then reverse'].join(', ')}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={styles.labels}>
        <NameText name={pair.sample} />
        {READ_ROLES.map(role => (
          <View key={role} style={styles.read}>
            <Icon icon={ICON_BY_ROLE[role]} size={14} />
            <NameText name={pair[role].name} variant="caption" color="muted" />
            {pair[role].verdict.kind !== 'good' && (
              <Badge {...getVerdictBadge(pair[role].verdict.kind)} />
            )}
          </View>
        ))}
      </View>
      <Icon icon={Pencil} size={18} />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  pressed: { backgroundColor: colors.pressed },
  labels: { flex: 1, gap: 2 },
  read: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
}));
