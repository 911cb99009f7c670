import type React from 'react';

import { AppText, Card, CardRows, DetailRow, RowContent } from '@/components/common';
import { getEventStageName } from '@/domain/lifeStages/lifeStages';
import { formatTags } from '@/domain/timeline/tags';
import { resolveTimelineEntry } from '@/domain/timeline/timelineEntry';
import type { TimelineEvent } from '@/domain/timeline/timelineEvent';
import { useAppSelector } from '@/hooks/storeHooks';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { selectLifeStages } from '@/store/selectors/lifeStageSelectors';
import { selectEntrySources } from '@/store/selectors/timelineSelectors';

import { getEventAppearance } from './eventAppearance';

interface EntrySummaryCardProps {
  event: TimelineEvent;
}

export const EntrySummaryCard: React.FC<EntrySummaryCardProps> = ({ event }) => {
  const { formatDate, formatFullDate } = useDateFormatter();
  const { title, lines } = resolveTimelineEntry(event, useAppSelector(selectEntrySources));
  const stageName = getEventStageName(useAppSelector(selectLifeStages), event);
  const { icon, color } = getEventAppearance(event);
  const { localDate, datePrecision, startsLifeStage, tags } = event;
  const dateText =
    datePrecision === 'day' ? formatFullDate(localDate) : formatDate(localDate, datePrecision);

  return (
    <Card>
      <CardRows>
        <RowContent
          icon={icon}
          iconColor={color}
          title={title}
          subtitle={startsLifeStage ? `Began ${dateText}` : dateText}
        />
        {lines.length > 0 && <AppText selectable>{lines.join('\n')}</AppText>}
        {stageName && !startsLifeStage ? <DetailRow label="Life stage" value={stageName} /> : null}
        {tags.length > 0 && <DetailRow label="Tags" value={formatTags(tags)} />}
      </CardRows>
    </Card>
  );
};
