import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { IconButton } from '../../../components/IconButton';
import type { Operation } from '../../../components/useOperation';
import { findLettersOfCalls } from '../../../domain/chromatogram/layoutQueries';
import { joinLetters } from '../../../domain/chromatogram/selection';
import { getRangeLength } from '../../../domain/sequence/indexRange';
import { formatCount } from '../../../domain/text/formatNumbers';
import { useCopyText } from '../../shared/useCopyText';
import type { TraceView } from '../useTraceView';
import { HistoryButtons } from './HistoryButtons';
import { ZoomButtons } from './ZoomButtons';

interface ToolButtonsProps {
  view: TraceView;
  onOpenMenu(): void;
  runOperation: Operation['run'];
}

export function ToolButtons({ view, onOpenMenu, runOperation }: ToolButtonsProps) {
  const { trace, layout, viewport, orientation } = view;
  const copyText = useCopyText();

  function copyKeptRead() {
    const { start, end } = findLettersOfCalls(layout, trace.keptRange);
    const bases = joinLetters(layout.letters.slice(start, end));
    const strandNote = orientation === 'rev' ? ', reverse complement' : '';
    return copyText(bases, `${formatCount(bases.length, 'kept base')}${strandNote}`);
  }

  return (
    <>
      <HistoryButtons traceId={trace.id} runOperation={runOperation} />
      <ZoomButtons viewport={viewport} />
      <IconButton
        label="Copy kept read"
        icon={Copy}
        color="muted"
        isDisabled={getRangeLength(trace.keptRange) === 0}
        onPress={copyKeptRead}
      />
      <IconButton label="More" icon={Ellipsis} color="muted" onPress={onOpenMenu} />
    </>
  );
}
