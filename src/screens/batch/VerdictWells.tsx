import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../../components/theme/theme';
import { TONES } from '../../components/theme/tones';
import type { VerdictKind } from '../../domain/verdicts/readVerdict';
import { TONE_BY_VERDICT } from '../library/traceList/verdictTones';
import { buildCirclePath, buildSymbolPath, type Circle } from './verdictSymbols';

const SYMBOL_RADIUS_PX = 10;
const DIMMED_OPACITY = 0.2;

interface VerdictWellsProps {
  verdict: VerdictKind;
  /** All of one radius. */
  circles: readonly Circle[];
  isDimmed?: boolean;
}

/** Draws all wells of one verdict as two paths. Good wells are pale, so that the others stand out. */
export function VerdictWells({ verdict, circles, isDimmed = false }: VerdictWellsProps) {
  const { colors } = useTheme();
  if (circles.length === 0) return null;
  const { foreground, background } = TONES[TONE_BY_VERDICT[verdict]];
  const isGood = verdict === 'good';
  return (
    <G opacity={isDimmed ? DIMMED_OPACITY : 1}>
      <Path
        d={circles.map(buildCirclePath).join('')}
        fill={colors[isGood ? background : foreground]}
      />
      <Path
        d={circles.map(circle => buildSymbolPath(verdict, circle)).join('')}
        fill="none"
        stroke={colors[isGood ? foreground : 'card']}
        strokeWidth={circles[0].radius * (isGood ? 0.13 : 0.2)}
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
