import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 700;
const ONE_ROW_WIDTH = 560;
const ONE_ROW_WITH_OVERVIEW_WIDTH = 740;
const FULL_STEPPER_WIDTH = 384;

export interface Arrangement {
  /** The controls take one row, and the tool buttons move to the header. */
  isWide: boolean;
  /** The selection bar replaces the height slider, because it would cover the peaks. */
  isShort: boolean;
  /** The overview joins the row of controls, which leaves its height to the peaks. */
  isOverviewInControls: boolean;
  isStepperNarrow: boolean;
}

/** Chooses where the Trace screen's controls go. `widthPx` excludes the safe-area insets. */
export function useArrangement(widthPx: number): Arrangement {
  const isShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const isWide = widthPx >= ONE_ROW_WIDTH;
  return {
    isWide,
    isShort,
    isOverviewInControls: isShort && widthPx >= ONE_ROW_WITH_OVERVIEW_WIDTH,
    isStepperNarrow: widthPx < FULL_STEPPER_WIDTH || (isWide && isShort),
  };
}
