import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { COLUMN_WIDTH_PX } from '../../../domain/cloneCheck/drawStackReference';
import { TILE_WIDTH_PX, type StackViewport } from './useStackScroll';

interface TileStripProps {
  /** The accessible name. */
  label: string;
  viewport: StackViewport;
  heightPx: number;
  renderTile: (firstColumn: number) => ReactNode;
}

/** One row of the stack: the tiles near the screen, in a view that follows the shared offset. */
export function TileStrip({ label, viewport, heightPx, renderTile }: TileStripProps) {
  const { focusColumn, offsetPx, tileStarts } = viewport;
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -offsetPx.get() }] }));
  return (
    <View accessible role="img" aria-label={label} style={[styles.strip, { height: heightPx }]}>
      <Animated.View style={[styles.origin, scrollStyle]}>
        {tileStarts.map(firstColumn => {
          const left = (firstColumn - focusColumn - 0.5) * COLUMN_WIDTH_PX;
          return (
            <View key={left} style={[styles.tile, { left }]}>
              {renderTile(firstColumn)}
            </View>
          );
        })}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { overflow: 'hidden' },
  origin: {
    position: 'absolute',
    left: '50%',
    width: '50%',
    height: '100%',
    pointerEvents: 'none',
  },
  tile: { position: 'absolute', width: TILE_WIDTH_PX, height: '100%', overflow: 'hidden' },
});
