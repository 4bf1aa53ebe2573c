import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from './theme/theme';
import { RADII, SPACING } from './theme/tokens';

interface CardListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item, index: number) => string;
  renderRow: (item: Item, index: number) => ReactElement;
  /** Scrolls with the list, above the card. */
  header?: ReactNode;
  /** Scrolls with the list, below the card. */
  footer?: ReactNode;
  empty?: ReactElement | null;
  onEndReached?: () => void;
  ref?: Ref<FlashListRef<Item>>;
}

/** A virtualised list drawn as one card. It fills a Screen or Sheet with `layout="fill"`. */
export function CardList<Item>({
  items,
  getKey,
  renderRow,
  header,
  footer,
  empty,
  onEndReached,
  ref,
}: CardListProps<Item>) {
  const styles = useStyles();
  return (
    <FlashList
      ref={ref}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.firstRow,
            index === items.length - 1 && styles.lastRow,
          ]}
        >
          {renderRow(item, index)}
        </View>
      )}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
      ListEmptyComponent={empty}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      // The default anchors the previous first row, which hides a row added at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      tabIndex={0}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  footer: { gap: SPACING.md, paddingTop: SPACING.md },
  row: {
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderWidth: 1,
    borderTopWidth: 0,
    overflow: 'hidden',
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastRow: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
}));
