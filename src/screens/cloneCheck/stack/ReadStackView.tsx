import { FlashList } from '@shopify/flash-list';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import SearchX from 'lucide-react-native/icons/search-x';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { ShapeCanvas } from '../../../components/chromatogram/ShapeCanvas';
import { EmptyState } from '../../../components/EmptyState';
import { createThemedStyles } from '../../../components/theme/theme';
import { Toolbar } from '../../../components/Toolbar';
import {
  drawStackReference,
  REFERENCE_HEIGHT_PX,
} from '../../../domain/cloneCheck/drawStackReference';
import { listFindingIndexes } from '../../../domain/cloneCheck/findingOrder';
import { getNamedRead, type JudgedCheck } from '../../../domain/cloneCheck/judgedCheck';
import { buildReadStack } from '../../../domain/cloneCheck/readStack';
import { StackedRead } from './StackedRead';
import { TileStrip } from './TileStrip';
import { TILE_COLUMN_COUNT, TILE_WIDTH_PX, useStackScroll } from './useStackScroll';

interface ReadStackViewProps {
  check: JudgedCheck;
  focusIndex: number;
  onFocusChange: (referenceIndex: number) => void;
}

/** The reference, pinned above the traces that cover `focusIndex`. All scroll sideways together. */
export function ReadStackView({ check, focusIndex, onFocusChange }: ReadStackViewProps) {
  const styles = useStyles();
  const { record, judgement } = check;
  const { sequence } = check.reference;
  const stack = useMemo(
    () => buildReadStack(record.body.reads, sequence.length, focusIndex),
    [record, sequence, focusIndex],
  );
  const { viewport, pan, scrollBy } = useStackScroll(stack, useWindowDimensions().width);

  const findingIndexes = listFindingIndexes(judgement);
  const createStepAction = (index: number | undefined) => ({
    isDisabled: index === undefined,
    onPress: () => onFocusChange(index ?? focusIndex),
  });
  const toolbarItems = [
    {
      label: 'Previous',
      icon: SkipBack,
      ...createStepAction(findingIndexes.filter(index => index < focusIndex).pop()),
    },
    { label: 'Left', icon: ChevronLeft, onPress: () => scrollBy(-TILE_WIDTH_PX) },
    { label: 'Right', icon: ChevronRight, onPress: () => scrollBy(TILE_WIDTH_PX) },
    {
      label: 'Next',
      icon: SkipForward,
      ...createStepAction(findingIndexes.find(index => index > focusIndex)),
    },
  ];

  const renderReferenceTile = (start: number) => (
    <ShapeCanvas
      shapes={drawStackReference(stack, sequence, { start, end: start + TILE_COLUMN_COUNT })}
      widthPx={TILE_WIDTH_PX}
      heightPx={REFERENCE_HEIGHT_PX}
    />
  );
  return (
    <>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <View style={styles.stack}>
          <View style={styles.reference}>
            <TileStrip
              label="Reference bases"
              viewport={viewport}
              heightPx={REFERENCE_HEIGHT_PX}
              renderTile={renderReferenceTile}
            />
          </View>
          <FlashList
            data={stack.rows}
            keyExtractor={row => row.traceId}
            renderItem={({ item: row }) => (
              <StackedRead
                row={row}
                source={getNamedRead(record, row.traceId)}
                viewport={viewport}
              />
            )}
            ListEmptyComponent={
              <EmptyState
                icon={SearchX}
                title="No read covers this base"
                hint="Sequence this region with another primer."
              />
            }
            maintainVisibleContentPosition={{ disabled: true }}
            tabIndex={0}
          />
        </View>
      </GestureDetector>
      <Toolbar items={toolbarItems} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stack: { flex: 1 },
  reference: {
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
}));
