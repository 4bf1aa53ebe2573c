import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { SPACING } from './theme/tokens';

interface SectionProps {
  title: string;
  /** A note below the content. */
  footnote?: string;
  children: ReactNode;
}

export function Section({ title, footnote, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="captionStrong" color="muted" style={styles.text}>
        {title}
      </Text>
      {children}
      {footnote !== undefined && (
        <Text variant="caption" color="muted" style={styles.text}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, paddingTop: SPACING.sm },
  text: { paddingHorizontal: SPACING.xs },
});
