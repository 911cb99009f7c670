import type React from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { useContentInsets } from './Screen';
import { SectionHeader } from './SectionHeader';

interface Section<Item> {
  /** Also the visible title. */
  key: string;
  data: readonly Item[];
}

interface CardSectionListProps<Item> {
  /** A section without items is omitted. */
  sections: readonly Section<Item>[];
  /** Defaults to the item's `id`. */
  keyExtractor?: (item: Item) => string;
  renderRow: (item: Item) => React.ReactNode;
  header?: React.ReactElement;
  footer?: React.ReactElement | null;
  emptyState: React.ReactElement | null;
  onEndReached?: () => void;
}

/** A virtualised list of cards under section headers, for a screen with the `list` layout. */
export const CardSectionList = <Item,>({
  sections,
  renderRow,
  header,
  footer,
  emptyState,
  ...listProps
}: CardSectionListProps<Item>) => (
  <SectionList<Item, Section<Item>>
    {...listProps}
    sections={sections.filter(section => section.data.length > 0)}
    stickySectionHeadersEnabled={false}
    initialNumToRender={14}
    windowSize={7}
    keyboardShouldPersistTaps="handled"
    keyboardDismissMode="on-drag"
    contentContainerStyle={useContentInsets()}
    ListHeaderComponent={header}
    ListFooterComponent={footer}
    ListEmptyComponent={emptyState}
    renderSectionHeader={({ section }) => (
      <View style={styles.sectionHeader}>
        <SectionHeader title={section.key} />
      </View>
    )}
    renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
  />
);

const styles = StyleSheet.create({
  sectionHeader: { paddingVertical: SPACING.sm },
  row: { paddingBottom: SPACING.md },
});
