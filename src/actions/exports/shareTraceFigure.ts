import type { ShareOutcome } from '../../device/services';
import {
  describeFigure,
  renderChromatogramSvg,
  type ChromatogramSvgOptions,
} from '../../domain/chromatogram/renderChromatogramSvg';
import { selectSettings } from '../../state/settingsSlice';
import type { AppThunk } from '../../state/store';
import { shareExport } from './shareExport';

const FIGURE_HEIGHT = 280;
const MINIMUM_FIGURE_WIDTH = 480;
/** Letters have their full size in the figure, however far out the screen is zoomed. */
const WIDTH_PER_BASE = 20;

type FigureContent = Omit<ChromatogramSvgOptions, 'widthPx' | 'heightPx' | 'channelPalette'>;

/** Shares a stretch of a chromatogram as an SVG file. */
export function shareTraceFigure(content: FigureContent): AppThunk<ShareOutcome> {
  return (dispatch, getState) => {
    const { trace, range, orientation } = content;
    const text = renderChromatogramSvg({
      ...content,
      widthPx: Math.max(MINIMUM_FIGURE_WIDTH, (range.end - range.start) * WIDTH_PER_BASE),
      heightPx: FIGURE_HEIGHT,
      channelPalette: selectSettings(getState()).channelPalette,
    });
    const strandSuffix = orientation === 'rev' ? '_revcomp' : '';
    return dispatch(
      shareExport({
        baseName: `${trace.name}_${range.start + 1}-${range.end}${strandSuffix}`,
        extension: 'svg',
        content: { kind: 'text', text },
        logTargetId: trace.id,
        logDetail: `${trace.name}: SVG figure of ${describeFigure(content)}`,
      }),
    );
  };
}
