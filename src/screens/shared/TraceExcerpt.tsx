import { StyleSheet, View } from 'react-native';
import { ColumnChromatogram } from '../../components/chromatogram/ColumnChromatogram';
import { FocusChromatogram } from '../../components/chromatogram/FocusChromatogram';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/tokens';
import { useMeasuredLength } from '../../components/useMeasuredLength';
import type { ColumnOptions } from '../../domain/chromatogram/drawExcerpts';
import type { Orientation } from '../../domain/sequence/read';
import { formatReadPosition, type ReadPosition } from '../../domain/trace/readPosition';
import type { TraceRecord } from '../../domain/trace/traceRecord';
import { QueryStatus } from './QueryStatus';
import { useQuery } from './useQuery';
import { useTraceChannels } from './useTraceChannels';

const DEFAULT_HEIGHT = 124;

type ExcerptContent = { focus: ReadPosition } | ColumnOptions;

/** A caller that already holds the trace passes it, which saves a query after each edit. */
type ExcerptSource = { traceId: string; trace?: undefined } | { trace: TraceRecord };

type TraceExcerptProps = ExcerptSource &
  ExcerptContent & {
    orientation: Orientation;
    /** A caption above the peaks. */
    label?: string;
    heightPx?: number;
  };

/** Loads a trace and draws a few of its bases, with their current edits, across the parent's width. */
export function TraceExcerpt(props: TraceExcerptProps) {
  const { orientation, label, heightPx = DEFAULT_HEIGHT } = props;
  const traceId = props.trace ? props.trace.id : props.traceId;
  const needsTrace = !props.trace;
  const traceQuery = useQuery(
    ({ traces }) => (needsTrace ? traces.get(traceId) : Promise.resolve(undefined)),
    [needsTrace, traceId],
  );
  const channelQuery = useTraceChannels(traceId);
  const [widthPx, measureProps] = useMeasuredLength('width');

  const failedQuery = [traceQuery, channelQuery].find(query => query.error);
  if (failedQuery) return <QueryStatus query={failedQuery} />;

  const trace = props.trace ?? traceQuery.data;
  const channels = channelQuery.data;

  function renderDrawing() {
    if (!trace || !channels || widthPx === 0) return null;
    const frame = { trace, channels, orientation, widthPx, heightPx };
    return 'focus' in props ? (
      <FocusChromatogram {...frame} focus={props.focus} />
    ) : (
      <ColumnChromatogram {...props} {...frame} />
    );
  }

  const subject =
    'focus' in props ? `Peaks around base ${formatReadPosition(props.focus)}` : 'Peaks';
  return (
    <View>
      {label !== undefined && (
        <Text
          variant="caption"
          color="muted"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.caption}
        >
          {label}
        </Text>
      )}
      {trace === null ? (
        <Text variant="caption" color="muted" style={styles.caption}>
          This trace was deleted, so its peaks cannot be shown.
        </Text>
      ) : (
        <View
          accessible
          role="img"
          aria-label={label === undefined ? subject : `${subject}, ${label}`}
          {...measureProps}
          style={{ height: heightPx }}
        >
          <View style={styles.drawing}>{renderDrawing()}</View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  // Out of the layout flow, so that the drawing's width never holds its parent open.
  drawing: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
