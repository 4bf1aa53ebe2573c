import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../components/theme/theme';
import type { TraceSummary } from '../../../domain/trace/traceRecord';

const WIDTH_PX = 72;
const HEIGHT_PX = 24;
const BASELINE_HEIGHT_PX = 1;
const FULL_HEIGHT_QUALITY = 60;

/** Returns the area under the bins from `startBin` up to, but excluding, `endBin`. */
function buildAreaPath(profile: readonly number[], startBin: number, endBin: number): string {
  if (startBin >= endBin) return '';
  const getX = (bin: number) => ((bin / profile.length) * WIDTH_PX).toFixed(1);
  const getY = (bin: number) => {
    const heightPx = Math.min(profile[bin] / FULL_HEIGHT_QUALITY, 1) * HEIGHT_PX;
    return (HEIGHT_PX - Math.max(heightPx, BASELINE_HEIGHT_PX)).toFixed(1);
  };
  let path = `M${getX(startBin)} ${HEIGHT_PX}V${getY(startBin)}`;
  for (let bin = startBin; bin < endBin; bin++) path += `L${getX(bin + 0.5)} ${getY(bin)}`;
  return `${path}H${getX(endBin)}V${HEIGHT_PX}Z`;
}

/** Quality along the whole read, with the kept part in colour. */
export function QualityThumbnail({ trace }: { trace: TraceSummary }) {
  const { colors } = useTheme();
  const { qualityProfile: profile, keptRange, baseCount } = trace;
  const getBin = (baseIndex: number) => Math.round((baseIndex / baseCount) * profile.length);
  return (
    <View aria-hidden>
      <Svg width={WIDTH_PX} height={HEIGHT_PX}>
        <Path
          d={buildAreaPath(profile, 0, profile.length)}
          fill={colors.qualityBar}
          fillOpacity={0.45}
        />
        <Path
          d={buildAreaPath(profile, getBin(keptRange.start), getBin(keptRange.end))}
          fill={colors.qualityArea}
        />
      </Svg>
    </View>
  );
}
