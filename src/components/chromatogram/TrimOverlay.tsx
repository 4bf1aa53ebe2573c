import { useLayoutEffect, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import type { ChromatogramScene } from '../../domain/chromatogram/drawChromatogram';
import { getSpanOfCalls } from '../../domain/chromatogram/layoutQueries';
import { findNearestCallBoundary, moveTrimEdge } from '../../domain/chromatogram/trimEdges';
import { getRangeLength, type IndexRange } from '../../domain/sequence/indexRange';
import { formatInteger } from '../../domain/text/formatNumbers';
import { useTheme } from '../theme/theme';
import { SpanOverlay } from './SpanOverlay';
import { TrimHandle } from './TrimHandle';
import type { Viewport } from './useViewport';

const EDGE_LABELS = { start: 'First kept base', end: 'Last kept base' };

interface TrimOverlayProps {
  scene: ChromatogramScene;
  viewport: Viewport;
  keptRange: IndexRange;
  callCount: number;
  /** Must not reject. When it resolves, the handles return to `keptRange`, changed or not. */
  onTrim(keptRange: IndexRange): Promise<void>;
}

/** Shades the trimmed ends, and lets the user drag where they begin. */
export function TrimOverlay({ scene, viewport, keptRange, callCount, onTrim }: TrimOverlayProps) {
  const { layout, rows } = scene;
  const shadeStyle = { backgroundColor: useTheme().colors.trimShade };
  const { startX, endX } = getSpanOfCalls(layout, keptRange);
  const leftX = useSharedValue(startX);
  const rightX = useSharedValue(endX);
  const [dropCount, setDropCount] = useState(0);

  // `dropCount` also returns a handle after a drop that changed nothing or failed to save.
  useLayoutEffect(() => {
    leftX.set(startX);
    rightX.set(endX);
  }, [dropCount, leftX, rightX, startX, endX]);

  async function saveEdge(edge: keyof IndexRange, boundary: number) {
    const movedRange = moveTrimEdge(keptRange, edge, boundary, callCount);
    if (movedRange[edge] !== keptRange[edge]) await onTrim(movedRange);
    setDropCount(count => count + 1);
  }

  function renderHandle(edge: keyof IndexRange) {
    const isLeft = (edge === 'start') === (layout.orientation === 'fwd');
    const baseNumber = edge === 'start' ? keptRange.start + 1 : keptRange.end;
    return (
      <TrimHandle
        key={isLeft ? 'left' : 'right'}
        viewport={viewport}
        x={isLeft ? leftX : rightX}
        minimumX={isLeft ? layout.extent.startX : startX}
        maximumX={isLeft ? endX : layout.extent.endX}
        centerYPx={(rows.curveTop + rows.curveBaseline) / 2}
        label={EDGE_LABELS[edge]}
        value={{
          minimum: 1,
          maximum: callCount,
          current: baseNumber,
          text: formatInteger(baseNumber),
        }}
        onStep={step => saveEdge(edge, keptRange[edge] + step)}
        onDrop={x => saveEdge(edge, findNearestCallBoundary(layout, x))}
      />
    );
  }

  return (
    <>
      <SpanOverlay
        testID="trim-shade"
        viewport={viewport}
        startX={-Infinity}
        endX={leftX}
        style={shadeStyle}
      />
      <SpanOverlay
        testID="trim-shade"
        viewport={viewport}
        startX={rightX}
        endX={Infinity}
        style={shadeStyle}
      />
      {getRangeLength(keptRange) > 0 && [renderHandle('start'), renderHandle('end')]}
    </>
  );
}
