import { memo } from 'react';
import { drawFocusExcerpt, type ExcerptFrame } from '../../domain/chromatogram/drawExcerpts';
import type { ReadPosition } from '../../domain/trace/readPosition';
import { ShapeCanvas } from './ShapeCanvas';

/** The peaks around one highlighted base. */
export const FocusChromatogram = memo(function FocusChromatogram(
  props: ExcerptFrame & { focus: ReadPosition },
) {
  const { focus, ...frame } = props;
  const shapes = drawFocusExcerpt(frame, focus);
  return <ShapeCanvas shapes={shapes} widthPx={frame.widthPx} heightPx={frame.heightPx} />;
});
