import type React from 'react';

import { ListRow } from '@/components/common';
import type { BleedingEpisode } from '@/domain/bleeding/bleedingHistory';
import {
  describeEpisodeCycle,
  describeEpisodeDays,
  formatEpisodeDates,
} from '@/domain/bleeding/bleedingText';
import type { Episode } from '@/domain/bleeding/episodes';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { COLORS } from '@/theme';
import { joinParts } from '@/utils/text';

interface EpisodeRowProps {
  /** A plain `Episode` is spotting. */
  episode: BleedingEpisode | Episode;
}

export const EpisodeRow: React.FC<EpisodeRowProps> = ({ episode }) => {
  const navigation = useAppNavigation();
  const formatter = useDateFormatter();
  const isBleeding = 'cycle' in episode;
  return (
    <ListRow
      icon={isBleeding ? 'water' : 'water-outline'}
      iconColor={COLORS.rose}
      title={formatEpisodeDates(episode, formatter)}
      subtitle={joinParts(
        [describeEpisodeDays(episode), isBleeding && describeEpisodeCycle(episode)],
        '\n'
      )}
      onPress={() => navigation.navigate('CalendarDay', { date: episode.startDate })}
    />
  );
};
