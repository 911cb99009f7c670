import type React from 'react';
import { StyleSheet } from 'react-native';

import { AppText, SplitRow } from '@/components/common';
import type { HeadingRow } from '@/domain/timeline/timelineRows';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { SPACING } from '@/theme';

interface TimelineHeadingProps {
  heading: HeadingRow;
}

export const TimelineHeading: React.FC<TimelineHeadingProps> = ({ heading }) => {
  const { formatMonth } = useDateFormatter();
  return (
    <SplitRow style={styles.heading}>
      <AppText variant="heading" role="heading">
        {heading.type === 'year' ? heading.key : formatMonth(heading.key)}
      </AppText>
      {heading.lifeStageName ? <AppText variant="caption">{heading.lifeStageName}</AppText> : null}
    </SplitRow>
  );
};

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});
