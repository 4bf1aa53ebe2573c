import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useViewport } from '../../components/chromatogram/useViewport';
import { getChromatogramLayout } from '../../domain/chromatogram/chromatogramLayout';
import { getInitialCamera } from '../../domain/chromatogram/initialCamera';
import { indexFlagCodes } from '../../domain/chromatogram/layers/drawFlags';
import { locateCodons } from '../../domain/chromatogram/layers/drawTranslation';
import { getScrollableExtent } from '../../domain/chromatogram/layoutQueries';
import { translateRead, type TranslationSettings } from '../../domain/proofreading/translateRead';
import type { Base } from '../../domain/sequence/iupac';
import type { Channels } from '../../domain/trace/decodedTrace';
import { buildTraceRead, orientTraceRead } from '../../domain/trace/traceRead';
import type { TraceRecord } from '../../domain/trace/traceRecord';
import { useAppSelector } from '../../state/hooks';
import { selectFlags } from '../../state/openTraceSelectors';
import type { StackParams } from '../routes';

export interface TranslationRow extends TranslationSettings {
  isShown: boolean;
}

const DEFAULT_TRANSLATION: TranslationRow = { isShown: false, frame: 0, geneticCodeId: 1 };

export type TraceView = ReturnType<typeof useTraceView>;

/** How one Trace screen shows its trace. None of this state is saved. */
export function useTraceView(trace: TraceRecord, channels: Channels, params: StackParams['Trace']) {
  const [orientation, setOrientation] = useState(params.orientation ?? 'fwd');
  const [heightScale, setHeightScale] = useState(1);
  const [hiddenChannels, setHiddenChannels] = useState<readonly Base[]>([]);
  const [translation, setTranslation] = useState(DEFAULT_TRANSLATION);

  const layout = getChromatogramLayout(trace, orientation);
  const insets = useSafeAreaInsets();
  const { width, height: heightPx } = useWindowDimensions();
  const widthPx = width - insets.left - insets.right;
  const viewport = useViewport(getScrollableExtent(layout, channels.A.length), widthPx, () =>
    getInitialCamera(layout, trace.keptRange, { widthPx, heightPx }, params.focus),
  );

  const flags = useAppSelector(state => selectFlags(state, trace.id));
  const flagCodes = useMemo(
    () => indexFlagCodes(flags, trace.mixedStretch, orientation),
    [flags, trace.mixedStretch, orientation],
  );
  const codons = useMemo(() => {
    if (!translation.isShown) return undefined;
    const keptRead = orientTraceRead(buildTraceRead(trace, trace.keptRange), layout.orientation);
    return locateCodons(layout, translateRead(keptRead, translation));
  }, [layout, trace, translation]);

  function flipOrientation() {
    const { centerX, zoom } = viewport.getCamera();
    viewport.jumpTo({ centerX: -centerX, zoom });
    setOrientation(orientation === 'fwd' ? 'rev' : 'fwd');
  }

  return {
    trace,
    channels,
    layout,
    viewport,
    flags,
    flagCodes,
    codons,
    orientation,
    flipOrientation,
    heightScale,
    setHeightScale,
    hiddenChannels,
    setHiddenChannels,
    translation,
    setTranslation,
  };
}
