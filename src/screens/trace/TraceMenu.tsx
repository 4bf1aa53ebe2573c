import Dna from 'lucide-react-native/icons/dna';
import Share from 'lucide-react-native/icons/share';
import TextCursor from 'lucide-react-native/icons/text-cursor';
import { shareTraceFigure } from '../../actions/exports/shareTraceFigure';
import { MenuSheet, type MenuItem } from '../../components/sheets/MenuSheet';
import { useSheet, type SheetControl } from '../../components/sheets/useSheet';
import type { Operation } from '../../components/useOperation';
import { getVisibleSpan } from '../../domain/chromatogram/camera';
import { findCallsInSpan } from '../../domain/chromatogram/layoutQueries';
import { useAppDispatch } from '../../state/hooks';
import { TranslationSheet } from './TranslationSheet';
import type { TraceView } from './useTraceView';

interface TraceMenuProps {
  control: SheetControl;
  view: TraceView;
  onSelectStretch(): void;
  runOperation: Operation['run'];
}

export function TraceMenu({ control, view, onSelectStretch, runOperation }: TraceMenuProps) {
  const dispatch = useAppDispatch();
  const translationSheet = useSheet();
  const { trace, layout, viewport, translation } = view;

  function shareFigure() {
    const { channels, flags, orientation, heightScale, hiddenChannels, codons } = view;
    const range = findCallsInSpan(
      layout,
      getVisibleSpan(viewport.getCamera(), viewport.bounds.widthPx),
    );
    return dispatch(
      shareTraceFigure({
        trace,
        channels,
        range,
        flags,
        orientation,
        heightScale,
        hiddenChannels,
        codons,
      }),
    );
  }

  const items: MenuItem[] = [
    {
      label: 'Select a stretch',
      description: 'Or hold a base and drag',
      icon: TextCursor,
      onSelect: onSelectStretch,
    },
    {
      label: 'Translation',
      description: translation.isShown ? `Frame ${translation.frame + 1}` : 'Off',
      icon: Dna,
      onSelect: translationSheet.open,
    },
    {
      label: 'Share as figure',
      description: 'The bases in view, as an SVG file',
      icon: Share,
      onSelect: () => runOperation(shareFigure),
    },
  ];
  return (
    <>
      <MenuSheet control={control} title={trace.name} items={items} />
      <TranslationSheet
        control={translationSheet}
        translation={translation}
        onChange={view.setTranslation}
      />
    </>
  );
}
