import {FlashList} from '@shopify/flash-list';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/metrics';
import {RowGroupCell} from './RowGroupCell';
import {ScrollBody} from './ScrollBody';
import {SectionHeader} from './SectionHeader';

export interface RowListProps<Item> {
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
  /** Scrolls with the rows, and stays above `emptyState`. */
  header?: ReactNode;
  emptyState: ReactNode;
  /** Consecutive items with the same title share a card under that heading. */
  getSectionTitle?: (item: Item) => string;
  onEndReached?: () => void;
}

/** A virtualized list that looks like one `RowGroup` for each section. */
export function RowList<Item extends {id: number}>({
  items,
  renderRow,
  header,
  emptyState,
  getSectionTitle,
  onEndReached,
}: RowListProps<Item>): ReactElement {
  if (items.length === 0) {
    return (
      <ScrollBody>
        {header}
        {emptyState}
      </ScrollBody>
    );
  }

  function renderItem({item, index}: {item: Item; index: number}): ReactElement {
    const title = getSectionTitle?.(item);
    const isBoundary = (neighbor: Item | undefined): boolean =>
      neighbor === undefined || getSectionTitle?.(neighbor) !== title;
    const isFirst = isBoundary(items[index - 1]);
    return (
      <>
        {isFirst && title !== undefined && (
          <View style={[styles.sectionHeader, index > 0 && styles.laterSectionHeader]}>
            <SectionHeader title={title} />
          </View>
        )}
        <RowGroupCell isFirst={isFirst} isLast={isBoundary(items[index + 1])}>
          {renderRow(item)}
        </RowGroupCell>
      </>
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={item => String(item.id)}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      onEndReached={onEndReached}
      // New rows are inserted at the top and must be visible.
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {padding: SPACING.lg},
  header: {gap: SPACING.md, paddingBottom: SPACING.md},
  sectionHeader: {paddingBottom: SPACING.sm},
  laterSectionHeader: {paddingTop: SPACING.md},
});
