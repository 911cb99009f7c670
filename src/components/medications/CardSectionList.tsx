import type React from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { SectionHeader, useContentInsets } from '@/components/common';
import type { DateFormatter } from '@/domain/time/dateFormatter';
import { getMonthKey, type LocalDate } from '@/domain/time/localDate';
import { SPACING } from '@/theme';
import { groupBy } from '@/utils/collections';

interface Section<Item> {
  /** Also the visible title. */
  key: string;
  data: readonly Item[];
}

interface CardSectionListProps<Item> {
  sections: readonly Section<Item>[];
  renderRow: (item: Item) => React.ReactNode;
  header?: React.ReactElement;
  emptyState: React.ReactElement;
  onEndReached?: () => void;
}

export function groupByMonth<Item extends { date: LocalDate }>(
  items: readonly Item[],
  { formatMonth }: DateFormatter
): Section<Item>[] {
  return [...groupBy(items, item => getMonthKey(item.date))].map(([monthKey, data]) => ({
    key: formatMonth(monthKey),
    data,
  }));
}

/** A virtualised list of cards under section headers, for a screen with the `list` layout. */
export const CardSectionList = <Item extends { id: string }>({
  sections,
  renderRow,
  header,
  emptyState,
  onEndReached,
}: CardSectionListProps<Item>) => (
  <SectionList<Item, Section<Item>>
    sections={sections}
    stickySectionHeadersEnabled={false}
    initialNumToRender={14}
    windowSize={7}
    contentContainerStyle={useContentInsets()}
    ListHeaderComponent={header}
    ListEmptyComponent={emptyState}
    onEndReached={onEndReached}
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
