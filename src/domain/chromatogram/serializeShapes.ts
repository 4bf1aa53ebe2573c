import escapeHtml from 'escape-html';
import type { Settings } from '../settings/settings';
import { CHANNEL_PALETTES } from './channelPalettes';
import { CURVE_WIDTH_PX, PATH_UNITS_PER_PX, toPathDashes, toPathUnits, type Shape } from './shapes';

/** Exports are for white paper, whatever the app's theme. */
const PAPER_COLORS = {
  text: '#1B1F27',
  muted: '#5E6678',
  line: '#E2E5EE',
  accent: '#4F46E5',
  accentSoft: '#ECEBFD',
  danger: '#C01F2C',
  dangerSoft: '#FDEAEC',
  warning: '#8A4B00',
  warningSoft: '#FDF0D5',
  ambiguousBase: '#7C3AED',
  mixedPeak: '#F59E0B',
  onMixedPeak: '#1B1F27',
  qualityArea: '#928FDF',
  qualityBar: '#A3A9C7',
  lowQualityBar: '#DF8585',
};

const FONT_FAMILIES = "'JetBrains Mono', Menlo, Consolas, monospace";

interface SvgOptions {
  title: string;
  widthPx: number;
  heightPx: number;
  channelPalette: Settings['channelPalette'];
}

/** Returns an SVG element without ids or external references, for a file or for inlining in HTML. */
export function serializeShapes(shapes: readonly Shape[], options: SvgOptions): string {
  const { title, widthPx, heightPx, channelPalette } = options;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" role="img" width="${widthPx}" height="${heightPx}"`,
    ` viewBox="0 0 ${widthPx} ${heightPx}" font-family="${FONT_FAMILIES}" text-anchor="middle">`,
    // XML forbids most control characters, even escaped.
    `<title>${escapeHtml(title.replace(/\p{Cc}/gu, ' '))}</title>`,
    `<rect width="${widthPx}" height="${heightPx}" fill="#FFFFFF"/>`,
    ...shapes.map(shape => serializeShape(shape, channelPalette)),
    '</svg>',
  ].join('');
}

function roundPx(lengthPx: number): number {
  return toPathUnits(lengthPx) / PATH_UNITS_PER_PX;
}

function serializeShape(shape: Shape, channelPalette: Settings['channelPalette']): string {
  const { light, dashes } = CHANNEL_PALETTES[channelPalette];
  const color = { ...PAPER_COLORS, ...light }[shape.color];

  if (shape.kind === 'text') {
    const y = String(roundPx(shape.baselinePx));
    const texts = shape.labels
      .map(
        ({ text, centerPx }) =>
          `<text x="${roundPx(centerPx)}" y="${y}">${escapeHtml(text)}</text>`,
      )
      .join('');
    const weight = shape.isBold ? 'bold' : 'normal';
    return (
      texts &&
      `<g fill="${color}" font-size="${roundPx(shape.fontSize)}" font-weight="${weight}">${texts}</g>`
    );
  }

  if (shape.path === '') return '';
  const geometry = `transform="scale(${1 / PATH_UNITS_PER_PX})" d="${shape.path}"`;
  if (shape.kind === 'fill') {
    return `<path fill="${color}" fill-opacity="${shape.opacity ?? 1}" ${geometry}/>`;
  }
  const dashArray = toPathDashes(dashes[shape.color])?.join(' ') ?? 'none';
  return (
    `<path fill="none" stroke="${color}" stroke-width="${toPathUnits(CURVE_WIDTH_PX * 0.8)}"` +
    ` stroke-linejoin="round" stroke-dasharray="${dashArray}" ${geometry}/>`
  );
}
