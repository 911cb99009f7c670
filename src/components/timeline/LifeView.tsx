import type React from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Button, EmptyState, useContentInsets } from '@/components/common';
import type { TimelineCursor } from '@/domain/timeline/timelinePage';
import { useAppSelector } from '@/hooks/storeHooks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { selectLifeSections } from '@/store/selectors/lifeStageSelectors';
import { SPACING } from '@/theme';

import { LifeSectionCard } from './LifeSectionCard';

interface LifeViewProps {
  onSelect: (cursor: TimelineCursor) => void;
}

/** The sections share this many lines, which limits the collapsed list to a few screen heights. */
const TOTAL_LINE_LIMIT = 24;
const MINIMUM_SECTION_LIMIT = 5;

export const LifeView: React.FC<LifeViewProps> = ({ onSelect }) => {
  const navigation = useAppNavigation();
  const contentInsets = useContentInsets();
  const sections = useAppSelector(selectLifeSections);
  const filledSectionCount = sections.filter(({ milestones }) => milestones.length > 0).length;
  const sectionLimit = Math.max(
    MINIMUM_SECTION_LIMIT,
    Math.floor(TOTAL_LINE_LIMIT / Math.max(filledSectionCount, 1))
  );
  const addAction = {
    label: 'Add a life stage',
    onPress: () => navigation.navigate('LifeStageEdit'),
  };

  return (
    <FlatList
      data={sections}
      keyExtractor={({ stage, title }) => stage?.eventId ?? title}
      renderItem={({ item }) => (
        <LifeSectionCard section={item} collapsedLimit={sectionLimit} onSelect={onSelect} />
      )}
      contentContainerStyle={[contentInsets, styles.content]}
      ListEmptyComponent={
        <EmptyState
          icon="leaf-outline"
          title="See your life at a glance"
          hint="Add when a stage began, even if you only know the year. Notes, flagged entries and medications appear inside it."
          action={addAction}
        />
      }
      ListFooterComponent={
        sections.length > 0 ? <Button variant="secondary" icon="add" {...addAction} /> : null
      }
    />
  );
};

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});
