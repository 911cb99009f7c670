import type React from 'react';

import { SectionHeader } from '@/components/common';
import { TimelineEntryRow } from '@/components/timeline/TimelineEntryRow';
import type { TimelineEntry } from '@/domain/timeline/timelineEntry';
import { useAppNavigation } from '@/hooks/useAppNavigation';

interface EntrySectionProps {
  title: string;
  entries: readonly TimelineEntry[];
}

export const EntrySection: React.FC<EntrySectionProps> = ({ title, entries }) => {
  const navigation = useAppNavigation();
  if (entries.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      {entries.map(entry => (
        <TimelineEntryRow
          key={entry.event.id}
          entry={entry}
          onPress={eventId => navigation.navigate('EventDetail', { eventId })}
        />
      ))}
    </>
  );
};
