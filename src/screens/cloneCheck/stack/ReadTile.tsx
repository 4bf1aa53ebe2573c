import { memo } from 'react';
import { View } from 'react-native';
import { ColumnChromatogram } from '../../../components/chromatogram/ColumnChromatogram';
import { createThemedStyles } from '../../../components/theme/theme';
import { COLUMN_WIDTH_PX } from '../../../domain/cloneCheck/drawStackReference';
import { findNearestPosition, type StackRow } from '../../../domain/cloneCheck/readStack';
import type { Channels } from '../../../domain/trace/decodedTrace';
import type { ReadPosition } from '../../../domain/trace/readPosition';
import type { TraceRecord } from '../../../domain/trace/traceRecord';
import { TILE_COLUMN_COUNT } from './useStackScroll';

export const READ_HEIGHT_PX = 112;

interface ReadTileProps {
  trace: TraceRecord;
  channels: Channels;
  row: StackRow;
  /** One for each stack column. */
  positions: readonly (ReadPosition | null)[];
  firstColumn: number;
  focusColumn: number;
}

/** Draws one clipped column more on either side, so that the curves of adjacent tiles join. */
export const ReadTile = memo(function ReadTile({
  trace,
  channels,
  row,
  positions,
  firstColumn,
  focusColumn,
}: ReadTileProps) {
  const styles = useStyles();
  const drawnStart = firstColumn - 1;
  const columns = Array.from(
    { length: TILE_COLUMN_COUNT + 2 },
    (_, offset) => positions[drawnStart + offset] ?? null,
  );
  const markedOffsets = row.differingColumns
    .map(column => column - drawnStart)
    .filter(offset => offset >= 0 && offset < columns.length);
  return (
    <View style={styles.drawing}>
      {markedOffsets.map(offset => (
        <View key={offset} style={[styles.differenceMark, { left: offset * COLUMN_WIDTH_PX }]} />
      ))}
      <View>
        <ColumnChromatogram
          trace={trace}
          channels={channels}
          orientation={row.orientation}
          widthPx={columns.length * COLUMN_WIDTH_PX}
          heightPx={READ_HEIGHT_PX}
          columns={columns}
          highlightedColumns={{
            start: focusColumn - drawnStart,
            end: focusColumn - drawnStart + 1,
          }}
          scaleBaseIndex={findNearestPosition(positions, focusColumn)?.baseIndex}
        />
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  drawing: { position: 'absolute', left: -COLUMN_WIDTH_PX },
  differenceMark: {
    position: 'absolute',
    width: COLUMN_WIDTH_PX,
    height: READ_HEIGHT_PX,
    borderTopWidth: 2,
    borderColor: colors.danger,
    backgroundColor: colors.dangerSoft,
  },
}));
