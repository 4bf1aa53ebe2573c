import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../components/theme/theme';
import { SPACING } from '../../components/theme/tokens';
import { getRangeLength } from '../../domain/sequence/indexRange';
import type { TraceRecord } from '../../domain/trace/traceRecord';

function listWarnings({ keptRange, hasQualities, trim, verdict }: TraceRecord): string[] {
  const isUsable = getRangeLength(keptRange) > 0;
  const warnings = [];
  if (!isUsable) warnings.push('No usable sequence. Use Trim to keep bases anyway.');
  if (isUsable && verdict.kind === 'noSignal')
    warnings.push(`${verdict.reason} Do not rely on these calls.`);
  if (!hasQualities) warnings.push('This file has no quality values.');
  if (!hasQualities && isUsable && trim.method !== 'manual')
    warnings.push('The trim is estimated from its peaks.');
  return warnings;
}

/** A strip instead of a Notice, because it stays on the screen and the peaks need the height. */
export function ReadWarning({ trace }: { trace: TraceRecord }) {
  const styles = useStyles();
  const warnings = listWarnings(trace);
  if (warnings.length === 0) return null;
  return (
    <View accessible style={styles.strip}>
      <Icon icon={TriangleAlert} color="warning" size={16} />
      <Text variant="small" color="warning" maxFontSizeMultiplier={1.4} style={styles.text}>
        {warnings.join(' ')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    backgroundColor: colors.warningSoft,
  },
  text: { flex: 1 },
}));
