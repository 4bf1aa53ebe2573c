import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ColumnChromatogram } from '../../components/chromatogram/ColumnChromatogram';
import { FocusChromatogram } from '../../components/chromatogram/FocusChromatogram';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/tokens';
import type { ColumnOptions } from '../../domain/chromatogram/drawExcerpts';
import type { Orientation } from '../../domain/sequence/read';
import { formatReadPosition, type ReadPosition } from '../../domain/trace/readPosition';
import { QueryStatus } from './QueryStatus';
import { useQuery } from './useQuery';
import { useTraceChannels } from './useTraceChannels';

const DEFAULT_HEIGHT = 124;

type TraceExcerptProps = {
  traceId: string;
  orientation: Orientation;
  /** A caption above the peaks. */
  label?: string;
  heightPx?: number;
} & ({ focus: ReadPosition } | ColumnOptions);

/** Loads a trace and draws a few of its bases, with their current edits, across the parent's width. */
export function TraceExcerpt(props: TraceExcerptProps) {
  const { traceId, orientation, label, heightPx = DEFAULT_HEIGHT, ...content } = props;
  const traceQuery = useQuery(({ traces }) => traces.get(traceId), [traceId]);
  const channelQuery = useTraceChannels(traceId);
  const [widthPx, setWidthPx] = useState(0);

  const failedQuery = [traceQuery, channelQuery].find(query => query.error);
  if (failedQuery) return <QueryStatus query={failedQuery} />;

  const { data: trace } = traceQuery;
  const { data: channels } = channelQuery;
  const frame = trace &&
    channels &&
    widthPx > 0 && { trace, channels, orientation, widthPx, heightPx };
  const subject =
    'focus' in content ? `Peaks around base ${formatReadPosition(content.focus)}` : 'Peaks';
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
          onLayout={event => setWidthPx(Math.floor(event.nativeEvent.layout.width))}
          style={{ height: heightPx }}
        >
          <View style={styles.drawing}>
            {frame &&
              ('focus' in content ? (
                <FocusChromatogram {...frame} {...content} />
              ) : (
                <ColumnChromatogram {...frame} {...content} />
              ))}
          </View>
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
