export const RULER_ROW_HEIGHT = 20;
export const LETTER_ROW_HEIGHT = 26;
export const TRANSLATION_ROW_HEIGHT = 20;
export const FLAG_ROW_HEIGHT = 20;

const QUALITY_ROW_SHARE = 0.13;
const MAXIMUM_QUALITY_ROW_HEIGHT = 52;
const ROW_GAP = 5;

/** The vertical layout, in pixels from the top. A row that is not drawn is null. */
export interface ChromatogramRows {
  heightPx: number;
  rulerTop: number | null;
  letterTop: number;
  translationTop: number | null;
  /** Flags are drawn over the top of the curves' area. */
  curveTop: number;
  curveBaseline: number;
  quality: { top: number; bottom: number } | null;
}

interface RowOptions {
  hasRuler?: boolean;
  hasTranslation?: boolean;
  hasQualities?: boolean;
}

export function computeRows(heightPx: number, options: RowOptions = {}): ChromatogramRows {
  const letterTop = options.hasRuler ? RULER_ROW_HEIGHT : 0;
  const letterBottom = letterTop + LETTER_ROW_HEIGHT;
  const bottom = heightPx - ROW_GAP;
  const qualityTop =
    bottom - Math.min(MAXIMUM_QUALITY_ROW_HEIGHT, Math.round(heightPx * QUALITY_ROW_SHARE));
  return {
    heightPx,
    rulerTop: options.hasRuler ? 0 : null,
    letterTop,
    translationTop: options.hasTranslation ? letterBottom : null,
    curveTop: letterBottom + (options.hasTranslation ? TRANSLATION_ROW_HEIGHT : 0),
    curveBaseline: options.hasQualities ? qualityTop - ROW_GAP : bottom,
    quality: options.hasQualities ? { top: qualityTop, bottom } : null,
  };
}
