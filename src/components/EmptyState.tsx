import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { createThemedStyles } from './theme/theme';
import { RADII, SPACING } from './theme/tokens';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** Says what to do next. */
  hint: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconTile}>
        <Icon icon={icon} color="accent" size={28} />
      </View>
      <Text role="heading" variant="heading" style={styles.text}>
        {title}
      </Text>
      <Text color="muted" style={styles.text}>
        {hint}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    width: '100%',
    maxWidth: 360,
    alignSelf: 'center',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  iconTile: {
    padding: SPACING.lg,
    marginBottom: SPACING.sm,
    borderRadius: RADII.sheet,
    backgroundColor: colors.accentSoft,
  },
  text: { textAlign: 'center', maxWidth: '100%' },
  actions: { alignSelf: 'stretch', gap: SPACING.sm, paddingTop: SPACING.md },
}));
