import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/Notice';
import { useTheme } from '../../components/theme/theme';
import { SPACING } from '../../components/theme/tokens';
import type { QueryResult } from './useQuery';

/** Shown instead of a query's data while it has none: a spinner, or the error with a retry. */
export function QueryStatus({ query }: { query: Omit<QueryResult<unknown>, 'data'> }) {
  const { colors } = useTheme();
  if (!query.error) {
    return (
      <ActivityIndicator
        accessibilityLabel="Loading"
        color={colors.accent}
        style={styles.spinner}
      />
    );
  }
  return (
    <ErrorNotice error={query.error}>
      <Button label="Try again" variant="secondary" onPress={query.retry} />
    </ErrorNotice>
  );
}

const styles = StyleSheet.create({ spinner: { padding: SPACING.xxl } });
