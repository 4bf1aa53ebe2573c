import { memo } from 'react';
import {
  drawColumnExcerpt,
  type ColumnOptions,
  type ExcerptFrame,
} from '../../domain/chromatogram/drawExcerpts';
import { ShapeCanvas } from './ShapeCanvas';

/** A read drawn in equal-width columns. `widthPx` must not exceed the screen's width. */
export const ColumnChromatogram = memo(function ColumnChromatogram(
  props: ExcerptFrame & ColumnOptions,
) {
  const { columns, highlightedColumns, scaleBaseIndex, ...frame } = props;
  const shapes = drawColumnExcerpt(frame, { columns, highlightedColumns, scaleBaseIndex });
  return <ShapeCanvas shapes={shapes} widthPx={frame.widthPx} heightPx={frame.heightPx} />;
});
