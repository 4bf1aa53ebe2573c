import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { NameText } from '../../components/NameText';
import { PressableRow } from '../../components/PressableRow';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/tokens';
import { ROLE_LABELS, type ReadRole } from '../../domain/consensus/consensus';
import type { ResolvedSource } from '../../domain/results/savedResult';

const PLACEHOLDER = 'Choose a trace';

interface ReadRowProps {
  readRole: ReadRole;
  name: string | undefined;
  status?: ResolvedSource['status'];
  onPress: () => void;
}

export function ReadRow({ readRole, name, status = 'current', onPress }: ReadRowProps) {
  const roleLabel = `${ROLE_LABELS[readRole]} read`;
  const statusSuffix = status === 'current' ? '' : `, ${status}`;
  return (
    <PressableRow
      aria-label={`${roleLabel}: ${name ?? PLACEHOLDER}${statusSuffix}`}
      disabled={status === 'deleted'}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.labels}>
        <Text variant="caption" color="muted" style={styles.role}>
          {roleLabel}
        </Text>
        <View style={styles.name}>
          {name === undefined ? (
            <Text variant="label" color="accent">
              {PLACEHOLDER}
            </Text>
          ) : (
            <NameText name={name} color={status === 'deleted' ? 'muted' : 'text'} />
          )}
        </View>
        {status !== 'current' && (
          <Badge label={status} tone={status === 'changed' ? 'warning' : 'neutral'} />
        )}
      </View>
      {status !== 'deleted' && <Icon icon={ChevronRight} size={18} />}
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  role: { minWidth: 84 },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 130, minWidth: 0 },
});
