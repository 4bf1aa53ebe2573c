import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { CardList } from '../../components/CardList';
import { Text } from '../../components/Text';
import type { AlignmentBody, PeakLocation } from '../../domain/results/alignmentRecord';
import type { ResultItem } from './resultItems';
import { ResultRow } from './ResultRow';

interface ResultListProps {
  body: AlignmentBody;
  items: readonly ResultItem[];
  header: ReactNode;
  footnote: string | null;
  onOpenTrace: (location: PeakLocation) => void;
}

/** The rows of one tab. One finding at a time is open, and it scrolls into view as it opens. */
export function ResultList({ body, items, header, footnote, onOpenTrace }: ResultListProps) {
  const listRef = useRef<FlashListRef<ResultItem>>(null);
  const [expandedKey, setExpandedKey] = useState<string | null>(null);
  const pendingScrollKey = useRef<string | null>(null);

  function toggleRow({ key }: ResultItem) {
    pendingScrollKey.current = key === expandedKey ? null : key;
    setExpandedKey(pendingScrollKey.current);
  }

  function handleRowLayout(index: number, heightPx: number) {
    if (items[index].key !== pendingScrollKey.current || !listRef.current) return;
    pendingScrollKey.current = null;
    scrollRowIntoView(listRef.current, index, heightPx);
  }

  return (
    <CardList
      ref={listRef}
      items={items}
      getKey={item => item.key}
      header={header}
      footer={
        footnote !== null && (
          <Text variant="caption" color="muted">
            {footnote}
          </Text>
        )
      }
      renderRow={(item, index) => (
        <View onLayout={event => handleRowLayout(index, event.nativeEvent.layout.height)}>
          <ResultRow
            item={item}
            body={body}
            isExpanded={item.key === expandedKey}
            onToggle={() => toggleRow(item)}
            onOpenTrace={onOpenTrace}
          />
        </View>
      )}
    />
  );
}

/** Scrolls down just far enough to show the row's end, but never past its start. */
function scrollRowIntoView<Item>(list: FlashListRef<Item>, index: number, heightPx: number): void {
  const layout = list.getLayout(index);
  if (!layout) return;
  const rowTop = list.getFirstItemOffset() + layout.y;
  const offset = Math.min(rowTop, rowTop + heightPx - list.getWindowSize().height);
  if (offset > list.getAbsoluteLastScrollOffset()) list.scrollToOffset({ offset, animated: true });
}
