import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../../components/theme/theme';
import type { ColorRole } from '../../components/theme/tokens';
import type { VerdictKind } from '../../domain/verdicts/readVerdict';
import { buildCirclePath, buildSymbolPath, type Circle } from './verdictSymbols';

const SYMBOL_RADIUS_PX = 10;
const DIMMED_OPACITY = 0.2;

/** Good wells are pale, so that the others stand out. */
const COLORS_BY_VERDICT: Record<VerdictKind, { well: ColorRole; symbol: ColorRole }> = {
  good: { well: 'successSoft', symbol: 'success' },
  short: { well: 'mixedPeak', symbol: 'onMixedPeak' },
  mixed: { well: 'mixedPeak', symbol: 'onMixedPeak' },
  weak: { well: 'danger', symbol: 'card' },
  noSignal: { well: 'danger', symbol: 'card' },
};

interface VerdictWellsProps {
  verdict: VerdictKind;
  /** All of one radius. */
  circles: readonly Circle[];
  isDimmed?: boolean;
}

/** Draws all wells of one verdict as two paths. */
export function VerdictWells({ verdict, circles, isDimmed = false }: VerdictWellsProps) {
  const { colors } = useTheme();
  if (circles.length === 0) return null;
  const { well, symbol } = COLORS_BY_VERDICT[verdict];
  return (
    <G opacity={isDimmed ? DIMMED_OPACITY : 1}>
      <Path d={circles.map(buildCirclePath).join('')} fill={colors[well]} />
      <Path
        d={circles.map(circle => buildSymbolPath(verdict, circle)).join('')}
        fill="none"
        stroke={colors[symbol]}
        strokeWidth={circles[0].radius * (verdict === 'good' ? 0.13 : 0.2)}
        strokeLinecap="round"
      />
    </G>
  );
}

/** One well, as the key to the plate map. */
export function VerdictSymbol({ verdict }: { verdict: VerdictKind }) {
  const radius = SYMBOL_RADIUS_PX;
  return (
    <View aria-hidden>
      <Svg width={2 * radius} height={2 * radius}>
        <VerdictWells verdict={verdict} circles={[{ x: radius, y: radius, radius }]} />
      </Svg>
    </View>
  );
}
