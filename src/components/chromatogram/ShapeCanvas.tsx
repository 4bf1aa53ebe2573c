import { memo } from 'react';
import Svg, { Path, Text as SvgText, type ColumnMajorTransformMatrix } from 'react-native-svg';
import {
  areShapesEqual,
  CURVE_WIDTH_PX,
  GLYPH_ADVANCE,
  PATH_UNITS_PER_PX,
  toPathDashes,
  toPathUnits,
  type Shape,
  type ShapeColor,
  type TextShape,
} from '../../domain/chromatogram/shapes';
import { isBase } from '../../domain/sequence/iupac';
import { useTheme, type Theme } from '../theme/theme';

const PATH_SCALE = 1 / PATH_UNITS_PER_PX;
/** A matrix is the one form of transform that react-native-svg does not parse at each render. */
const PATH_TRANSFORM: ColumnMajorTransformMatrix = [PATH_SCALE, 0, 0, PATH_SCALE, 0, 0];

/**
 * A family name, unlike the theme's fonts. Given a font's own name, react-native-svg discards its
 * weight on iOS and reads its file again at every draw on Android. MainApplication registers it.
 */
const FONT_FAMILY = 'JetBrains Mono';

interface ShapeCanvasProps {
  shapes: readonly Shape[];
  /** At most the screen's width: Android backs each Svg with a bitmap of its full size. */
  widthPx: number;
  heightPx: number;
}

/** Mounts one SVG node for each shape. */
export function ShapeCanvas({ shapes, widthPx, heightPx }: ShapeCanvasProps) {
  return (
    <Svg width={widthPx} height={heightPx}>
      {shapes.map(shape => (
        <MemoizedShapeNode key={shape.id} shape={shape} />
      ))}
    </Svg>
  );
}

/** An edit or a trim changes few shapes, and comparing one costs far less than rendering it. */
const MemoizedShapeNode = memo(ShapeNode, (previous, next) =>
  areShapesEqual(previous.shape, next.shape),
);

function resolveColor(color: ShapeColor, theme: Theme): string {
  return isBase(color) ? theme.channelColors[color] : theme.colors[color];
}

function ShapeNode({ shape }: { shape: Shape }) {
  const theme = useTheme();
  const color = resolveColor(shape.color, theme);
  switch (shape.kind) {
    case 'fill':
      return (
        <Path
          testID={shape.id}
          d={shape.path}
          transform={PATH_TRANSFORM}
          fill={color}
          fillOpacity={shape.opacity}
        />
      );
    case 'curve':
      return (
        <Path
          testID={shape.id}
          d={shape.path}
          transform={PATH_TRANSFORM}
          fill="none"
          stroke={color}
          strokeWidth={toPathUnits(CURVE_WIDTH_PX)}
          strokeLinejoin="round"
          strokeDasharray={toPathDashes(theme.channelDashes[shape.color])}
        />
      );
    case 'text':
      return (
        <SvgText
          testID={shape.id}
          x={listGlyphLefts(shape)}
          y={shape.baselinePx}
          fill={color}
          fontFamily={FONT_FAMILY}
          fontWeight={shape.isBold ? 'bold' : 'normal'}
          fontSize={shape.fontSize}
        >
          {shape.labels.map(label => label.text).join('')}
        </SvgText>
      );
  }
}

/** On iOS and Android `textAnchor` shifts by the width of the whole string, so labels are centred here. */
function listGlyphLefts({ labels, fontSize }: TextShape): number[] {
  const advancePx = fontSize * GLYPH_ADVANCE;
  const glyphLefts: number[] = [];
  labels.forEach(({ text, centerPx }) => {
    for (let index = 0; index < text.length; index++) {
      glyphLefts.push(centerPx + (index - text.length / 2) * advancePx);
    }
  });
  return glyphLefts;
}
