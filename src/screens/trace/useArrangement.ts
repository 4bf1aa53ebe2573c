import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 700;
const ONE_ROW_WIDTH = 560;
const ONE_ROW_WITH_OVERVIEW_WIDTH = 740;
const FULL_STEPPER_WIDTH = 384;
const HEADER_BUTTONS_WIDTH = 192;
const FULL_SUBTITLE_WIDTH = 170;

export interface Arrangement {
  /** The controls take one row, and the history and zoom buttons move to the header. */
  isWide: boolean;
  /** The selection bar replaces the height slider, because it would cover the peaks. */
  isShort: boolean;
  /** The overview joins the row of controls, which leaves its height to the peaks. */
  isOverviewInControls: boolean;
  isStepperNarrow: boolean;
  /** The subtitle has room for the kept range only. */
  isTitleNarrow: boolean;
}

/** Chooses where the Trace screen's controls go. `widthPx` excludes the safe-area insets. */
export function useArrangement(widthPx: number): Arrangement {
  const { height, fontScale } = useWindowDimensions();
  const isShort = height < SHORT_WINDOW_HEIGHT;
  const isWide = widthPx >= ONE_ROW_WIDTH;
  return {
    isWide,
    isShort,
    isOverviewInControls: isShort && widthPx >= ONE_ROW_WITH_OVERVIEW_WIDTH,
    isStepperNarrow: widthPx < FULL_STEPPER_WIDTH || (isWide && isShort),
    isTitleNarrow: widthPx - HEADER_BUTTONS_WIDTH < FULL_SUBTITLE_WIDTH * fontScale,
  };
}
