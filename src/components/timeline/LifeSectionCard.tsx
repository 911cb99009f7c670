import type React from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, ButtonRow, Card, SplitRow, Touchable } from '@/components/common';
import { formatYearSpan, type LifeSection } from '@/domain/lifeStages/lifeSections';
import type { LifeStageName } from '@/domain/lifeStages/lifeStages';
import { limitMilestones } from '@/domain/lifeStages/milestones';
import type { TimelineCursor } from '@/domain/timeline/timelinePage';
import { useAppSelector } from '@/hooks/storeHooks';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { selectToday } from '@/store/selectors/sessionSelectors';
import { COLORS, MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme';
import { formatInteger } from '@/utils/text';

import { MilestoneRow } from './MilestoneRow';

interface SectionTitleProps {
  section: LifeSection;
  onSelect: (cursor: TimelineCursor) => void;
}

interface LifeSectionCardProps extends SectionTitleProps {
  /** The number of milestones shown until the user presses "Show more". */
  collapsedLimit: number;
}

const EXPANSION_SIZE = 25;

const STAGE_COLORS: ReadonlyMap<string, string> = new Map<LifeStageName, string>([
  ['Periods', COLORS.rose],
  ['Trying to conceive', COLORS.sky],
  ['Pregnancy', COLORS.lavender],
  ['After pregnancy', COLORS.amber],
  ['Perimenopause', COLORS.accent],
  ['Menopause', COLORS.sky],
  ['After menopause', COLORS.lavender],
]);

const SectionTitle: React.FC<SectionTitleProps> = ({ section: { stage, title }, onSelect }) => {
  const today = useAppSelector(selectToday);
  if (!stage) {
    return (
      <View style={styles.title}>
        <AppText variant="strong" role="heading">
          {title}
        </AppText>
      </View>
    );
  }

  const yearSpan = formatYearSpan(stage, today);
  return (
    <Touchable
      label={`${title}, ${yearSpan}`}
      onPress={() => onSelect({ localDate: stage.startDate, id: stage.eventId })}
      style={styles.title}
    >
      <SplitRow>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="caption">{yearSpan}</AppText>
      </SplitRow>
    </Touchable>
  );
};

export const LifeSectionCard: React.FC<LifeSectionCardProps> = ({
  section,
  collapsedLimit,
  onSelect,
}) => {
  const isLargeText = useIsLargeText();
  const [extraCount, setExtraCount] = useState(0);
  const visibleMilestones = limitMilestones(section.milestones, collapsedLimit + extraCount);
  const hiddenCount = section.milestones.length - visibleMilestones.length;
  const barColor = STAGE_COLORS.get(section.title) ?? COLORS.controlBorder;

  return (
    <View style={styles.section}>
      {!isLargeText && <View style={[styles.bar, { backgroundColor: barColor }]} />}
      <Card style={styles.card}>
        <SectionTitle section={section} onSelect={onSelect} />
        {visibleMilestones.map(milestone => (
          <MilestoneRow
            key={milestone.key}
            milestone={milestone}
            onPress={() => onSelect({ localDate: milestone.localDate, id: milestone.eventId })}
          />
        ))}
        <ButtonRow>
          {hiddenCount > 0 && (
            <Button
              variant="text"
              label={`Show more (${formatInteger(hiddenCount)})`}
              onPress={() => setExtraCount(extraCount + EXPANSION_SIZE)}
            />
          )}
          {extraCount > 0 && (
            <Button variant="text" label="Show fewer" onPress={() => setExtraCount(0)} />
          )}
        </ButtonRow>
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  section: { flexDirection: 'row', gap: SPACING.md },
  bar: { width: SPACING.sm, borderRadius: RADII.pill },
  card: { flex: 1, gap: 0, paddingVertical: SPACING.xs, paddingHorizontal: 14 },
  title: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
