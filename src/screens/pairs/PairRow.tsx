import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { NameText } from '../../components/NameText';
import { PressableRow } from '../../components/PressableRow';
import { SPACING } from '../../components/theme/tokens';
import { READ_ROLES } from '../../domain/consensus/consensus';
import type { ReadPair } from '../../domain/pairing/pairCorrections';
import { VERDICT_LABELS } from '../../domain/verdicts/readVerdict';
import { getVerdictBadge } from '../shared/verdictBadge';

const ICON_BY_ROLE = { forward: ArrowRight, reverse: ArrowLeft };

export function PairRow({ pair, onPress }: { pair: ReadPair; onPress: () => void }) {
  // The name starts with the visible text in its order, so that voice control can find the row.
  const readTexts = [pair.forward, pair.reverse].flatMap(({ name, verdict }) =>
    verdict.kind === 'good' ? [name] : [name, VERDICT_LABELS[verdict.kind]],
  );
  return (
    <PressableRow
      aria-label={[pair.sample, ...readTexts, 'forward then reverse'].join(', ')}
      onPress={onPress}
      style={styles.row}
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
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  labels: { flex: 1, gap: 2 },
  read: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
