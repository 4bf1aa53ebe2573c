import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { createThemedStyles } from '../../../components/theme/theme';
import { SPACING } from '../../../components/theme/tokens';
import { ORIENTATION_BY_ROLE, type ReadRole } from '../../../domain/consensus/consensus';
import {
  sliceColumnWindow,
  type ReadPositions,
} from '../../../domain/consensus/consensusPositions';
import type { ResolvedSource } from '../../../domain/results/savedResult';
import { getRangeLength, type IndexRange } from '../../../domain/sequence/indexRange';
import { formatReadPosition } from '../../../domain/trace/readPosition';
import { useAppNavigation } from '../../routes';
import { TraceExcerpt } from '../../shared/TraceExcerpt';

const COLUMN_RADIUS = 8;
const EXCERPT_HEIGHT = 112;
const READ_CAPTIONS = { forward: 'Forward', reverse: 'Reverse, complemented' };

interface ReadPeaksProps {
  readRole: ReadRole;
  traceId: string;
  status: ResolvedSource['status'];
  columnPositions: ReadPositions;
  columnRange: IndexRange;
  qualityText: string | null;
}

/**
 * One read's peaks around `columnRange`. A tap opens its trace at that base. The button overlays
 * the excerpt instead of wrapping it, because a failed excerpt renders a button of its own.
 */
export const ReadPeaks = memo(function ReadPeaks(props: ReadPeaksProps) {
  const { readRole, traceId, status, columnPositions, columnRange, qualityText } = props;
  const styles = useStyles();
  const navigation = useAppNavigation();
  if (status !== 'current') {
    const cause = status === 'deleted' ? 'was deleted' : 'has changed since';
    return (
      <Text variant="caption" color="muted" style={styles.placeholder}>
        {`The ${readRole} read ${cause}, so its peaks are not shown.`}
      </Text>
    );
  }

  const orientation = ORIENTATION_BY_ROLE[readRole];
  const columns = sliceColumnWindow(columnPositions, columnRange.start, COLUMN_RADIUS)[readRole];
  const highlightedCount = getRangeLength(columnRange);
  const position = highlightedCount > 0 ? columns[COLUMN_RADIUS] : null;
  const focus = columnPositions[readRole].slice(columnRange.start).find(other => other !== null);
  const caption = [
    READ_CAPTIONS[readRole],
    position ? `base ${formatReadPosition(position)}` : 'no base',
    qualityText,
  ].filter(Boolean);

  return (
    <View style={styles.peaks}>
      <View style={styles.captionRow}>
        <Text variant="caption" color="muted">
          {caption.join(' · ')}
        </Text>
        <Text variant="captionStrong" color="accent">
          Open
        </Text>
      </View>
      <TraceExcerpt
        traceId={traceId}
        orientation={orientation}
        columns={columns}
        highlightedColumns={{ start: COLUMN_RADIUS, end: COLUMN_RADIUS + highlightedCount }}
        heightPx={EXCERPT_HEIGHT}
      />
      <Pressable
        role="button"
        aria-label={`Open in trace: ${caption.join(', ')}`}
        onPress={() => navigation.push('Trace', { traceId, focus, orientation })}
        style={({ pressed }) => [StyleSheet.absoluteFill, pressed && styles.pressed]}
      />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  peaks: { paddingVertical: SPACING.xs },
  captionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  placeholder: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  pressed: { backgroundColor: colors.trimShade },
}));
