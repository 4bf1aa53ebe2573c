import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { NameText } from '../../../components/NameText';
import { PressableRow } from '../../../components/PressableRow';
import { Text } from '../../../components/Text';
import { createThemedStyles } from '../../../components/theme/theme';
import { MINIMUM_TOUCH_SIZE, SPACING } from '../../../components/theme/tokens';
import { COLUMN_WIDTH_PX } from '../../../domain/cloneCheck/drawStackReference';
import {
  findNearestPosition,
  listRowPositions,
  type StackRow,
} from '../../../domain/cloneCheck/readStack';
import type { ResolvedSource } from '../../../domain/results/savedResult';
import { ORIENTATION_LABELS } from '../../../domain/sequence/read';
import { formatReadPosition, type ReadPosition } from '../../../domain/trace/readPosition';
import { getReadFingerprint } from '../../../domain/trace/traceRead';
import type { TraceRecord } from '../../../domain/trace/traceRecord';
import { useAppNavigation } from '../../routes';
import { QueryStatus } from '../../shared/QueryStatus';
import { useQuery } from '../../shared/useQuery';
import { useTraceChannels } from '../../shared/useTraceChannels';
import { READ_HEIGHT_PX, ReadTile } from './ReadTile';
import { TileStrip } from './TileStrip';
import type { StackViewport } from './useStackScroll';

const UNAVAILABLE_TEXTS = {
  changed: 'This read has changed. Run the check again to line up its peaks.',
  deleted: 'This trace was deleted, so its peaks cannot be shown.',
};

interface StackedReadProps {
  row: StackRow;
  source: ResolvedSource;
  viewport: StackViewport;
}

export function StackedRead({ row, source, viewport }: StackedReadProps) {
  const { traceId, orientation } = row;
  const styles = useStyles();
  const navigation = useAppNavigation();
  const traceQuery = useQuery(({ traces }) => traces.get(traceId), [traceId]);
  const channelQuery = useTraceChannels(traceId);
  const failedQuery = [traceQuery, channelQuery].find(query => query.error);
  const { data: trace } = traceQuery;
  const { data: channels } = channelQuery;
  const positions = useMemo(
    () =>
      trace && getReadFingerprint(trace) === source.fingerprint ? listRowPositions(row, trace) : [],
    [row, source.fingerprint, trace],
  );

  function openTrace() {
    const middleColumn =
      viewport.focusColumn + Math.round(viewport.offsetPx.get() / COLUMN_WIDTH_PX);
    navigation.navigate('Trace', {
      traceId,
      orientation,
      focus: findNearestPosition(positions, middleColumn),
    });
  }

  const focusPosition = positions[viewport.focusColumn];
  const facts = [
    ORIENTATION_LABELS[orientation],
    ...(trace && focusPosition ? describeBase(trace, focusPosition) : []),
  ];
  return (
    <View style={styles.read}>
      <PressableRow
        aria-label={[source.name, ...facts, 'open in trace'].join(', ')}
        disabled={source.status === 'deleted'}
        onPress={openTrace}
        style={styles.header}
      >
        <View style={styles.labels}>
          <NameText name={source.name} variant="captionStrong" />
          <Text variant="caption" color="muted">
            {facts.join(' · ')}
          </Text>
        </View>
        {source.status !== 'deleted' && <Icon icon={ChevronRight} size={18} />}
      </PressableRow>
      {failedQuery && <QueryStatus query={failedQuery} />}
      {source.status === 'current' ? (
        <TileStrip
          label={`Peaks of ${source.name}`}
          viewport={viewport}
          heightPx={READ_HEIGHT_PX}
          renderTile={firstColumn =>
            trace &&
            channels && (
              <ReadTile
                trace={trace}
                channels={channels}
                row={row}
                positions={positions}
                firstColumn={firstColumn}
                focusColumn={viewport.focusColumn}
              />
            )
          }
        />
      ) : (
        <Text variant="caption" color="muted" style={styles.unavailable}>
          {UNAVAILABLE_TEXTS[source.status]}
        </Text>
      )}
    </View>
  );
}

function describeBase(trace: TraceRecord, position: ReadPosition): string[] {
  const hasQuality = trace.hasQualities && position.insertionOffset === 0;
  return [
    `base ${formatReadPosition(position)}`,
    ...(hasQuality ? [`Q${trace.quals[position.baseIndex]}`] : []),
  ];
}

const useStyles = createThemedStyles(({ colors }) => ({
  read: { backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.line },
  header: {
    minHeight: MINIMUM_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
  },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  unavailable: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
}));
