import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Unlink from 'lucide-react-native/icons/unlink';
import { MenuSheet, type MenuItem } from '../../components/sheets/MenuSheet';
import { useSheet, type SheetState } from '../../components/sheets/useSheet';
import type { ReadRole } from '../../domain/consensus/consensus';
import { isReadPair, type PairChange, type ReadPair } from '../../domain/pairing/pairCorrections';
import { getSampleName } from '../../domain/pairing/parseReadName';
import type { TraceSummary } from '../../domain/trace/traceRecord';
import type { TraceFilter } from '../../storage/stores/traceSummaryStore';
import { useAppNavigation } from '../routes';
import { TracePickerSheet } from '../shared/TracePickerSheet';

interface PairEditorProps {
  control: SheetState<ReadPair | TraceSummary>;
  /** The traces that can be picked. */
  filter: TraceFilter;
  onChange: (change: PairChange) => void;
}

interface MateRequest {
  sample: string;
  /** The role of the read to pick. */
  role: ReadRole;
  otherRead: TraceSummary;
  currentRead?: TraceSummary;
}

/** The menu and picker that correct one pair, or give a single read its mate. */
export function PairEditor({ control, filter, onChange }: PairEditorProps) {
  const navigation = useAppNavigation();
  const picker = useSheet<MateRequest>();
  const { value: item } = control;
  const { value: request } = picker;
  if (!item) return null;

  function listPairItems(pair: ReadPair): MenuItem[] {
    const { sample, forward, reverse } = pair;
    return [
      {
        label: 'Change forward read',
        description: forward.name,
        icon: ArrowRight,
        onSelect: () =>
          picker.open({ sample, role: 'forward', otherRead: reverse, currentRead: forward }),
      },
      {
        label: 'Change reverse read',
        description: reverse.name,
        icon: ArrowLeft,
        onSelect: () =>
          picker.open({ sample, role: 'reverse', otherRead: forward, currentRead: reverse }),
      },
      {
        label: 'Swap forward and reverse',
        icon: ArrowUpDown,
        onSelect: () =>
          onChange({ kind: 'join', pair: { sample, forward: reverse, reverse: forward } }),
      },
      {
        label: 'Split into single reads',
        icon: Unlink,
        onSelect: () => onChange({ kind: 'split', pair }),
      },
    ];
  }

  function listSingleItems(trace: TraceSummary): MenuItem[] {
    const pickMate = (role: ReadRole) =>
      picker.open({ sample: getSampleName(trace), role, otherRead: trace });
    return [
      { label: 'Pair with a reverse read', icon: ArrowLeft, onSelect: () => pickMate('reverse') },
      { label: 'Pair with a forward read', icon: ArrowRight, onSelect: () => pickMate('forward') },
      {
        label: 'Open trace',
        icon: AudioWaveform,
        onSelect: () => navigation.navigate('Trace', { traceId: trace.id }),
      },
    ];
  }

  function joinWithMate({ sample, role, otherRead }: MateRequest, mate: TraceSummary) {
    const [forward, reverse] = role === 'forward' ? [mate, otherRead] : [otherRead, mate];
    onChange({ kind: 'join', pair: { sample, forward, reverse } });
  }

  return (
    <>
      <MenuSheet
        control={control}
        title={isReadPair(item) ? item.sample : item.name}
        items={isReadPair(item) ? listPairItems(item) : listSingleItems(item)}
      />
      {request && (
        <TracePickerSheet
          control={picker}
          title={`Choose the ${request.role} read`}
          mode="single"
          filter={filter}
          selectedIds={request.currentRead ? [request.currentRead.id] : []}
          getDisabledReason={trace =>
            trace.id === request.otherRead.id ? 'The other read of this pair' : undefined
          }
          onPick={mate => joinWithMate(request, mate)}
        />
      )}
    </>
  );
}
