import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { useTheme } from '../../components/theme/theme';
import { FONTS } from '../../components/theme/tokens';
import { getTraceInWell, listWells, type PlateMap } from '../../domain/batches/plateMap';
import { ROW_LETTERS, type Well } from '../../domain/batches/wells';
import { VERDICT_KINDS, type VerdictKind } from '../../domain/verdicts/readVerdict';
import { getCenterPx, getWellCircle, LABEL_SIZE_PX, type PlateGeometry } from './plateGeometry';
import { buildCirclePath } from './verdictSymbols';
import { VerdictWells } from './VerdictWells';

const LABEL_FONT_SIZE = 10;
/** Below this pitch, two-digit column numbers would touch, so every second one is omitted. */
const MINIMUM_FULLY_LABELLED_PITCH_PX = 16;

interface PlateDrawingProps {
  plate: PlateMap;
  geometry: PlateGeometry;
  selectedWell: Well | null;
  /** When defined, the wells of other verdicts are dimmed. */
  selectedVerdict: VerdictKind | undefined;
}

export function PlateDrawing({
  plate,
  geometry,
  selectedWell,
  selectedVerdict,
}: PlateDrawingProps) {
  const { colors } = useTheme();
  const wells = listWells(plate);
  const verdicts = wells.map(well => getTraceInWell(plate, well)?.verdict.kind);
  const listCircles = (verdict: VerdictKind | undefined) =>
    wells
      .filter((_, index) => verdicts[index] === verdict)
      .map(well => getWellCircle(geometry, well));

  return (
    <Svg width={geometry.widthPx} height={geometry.heightPx}>
      {listLabels(plate, geometry).map(({ text, x, y }) => (
        <SvgText
          key={text}
          x={x}
          y={y + LABEL_FONT_SIZE * 0.36}
          textAnchor="middle"
          fontFamily={FONTS.mono}
          fontSize={LABEL_FONT_SIZE}
          fill={colors.muted}
        >
          {text}
        </SvgText>
      ))}
      <Path
        d={listCircles(undefined).map(buildCirclePath).join('')}
        fill="none"
        stroke={colors.line}
      />
      {VERDICT_KINDS.map(verdict => (
        <VerdictWells
          key={verdict}
          verdict={verdict}
          circles={listCircles(verdict)}
          isDimmed={selectedVerdict !== undefined && verdict !== selectedVerdict}
        />
      ))}
      {selectedWell && (
        <Path
          d={buildCirclePath(getWellCircle(geometry, selectedWell))}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2.5}
        />
      )}
    </Svg>
  );
}

function listLabels({ rowCount, columnCount }: PlateMap, geometry: PlateGeometry) {
  const marginCenterPx = LABEL_SIZE_PX / 2 - 2;
  const columnStep = geometry.pitchPx < MINIMUM_FULLY_LABELLED_PITCH_PX ? 2 : 1;
  const rowLabels = Array.from({ length: rowCount }, (_, index) => ({
    text: ROW_LETTERS[index],
    x: marginCenterPx,
    y: getCenterPx(geometry, index),
  }));
  const columnLabels = Array.from({ length: columnCount }, (_, index) => ({
    text: String(index + 1),
    x: getCenterPx(geometry, index),
    y: marginCenterPx,
  }));
  return [...rowLabels, ...columnLabels.filter((_, index) => index % columnStep === 0)];
}
