import type React from 'react';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { CycleFigureCards } from '@/components/bleeding/CycleFigureCards';
import { EpisodeRow } from '@/components/bleeding/EpisodeRow';
import {
  AppText,
  Chip,
  ChipGroup,
  EmptyState,
  Screen,
  SegmentedControl,
  useContentInsets,
} from '@/components/common';
import type { BleedingHistory } from '@/domain/bleeding/bleedingHistory';
import { useAppSelector } from '@/hooks/storeHooks';
import type { AppScreenProps } from '@/navigation/types';
import {
  selectFullBleedingHistory,
  selectRecentBleedingHistory,
} from '@/store/selectors/bleedingSelectors';
import { selectToday } from '@/store/selectors/sessionSelectors';
import { SPACING } from '@/theme';

const RANGE_OPTIONS = [
  { value: false, label: 'Last 12 months' },
  { value: true, label: 'All time' },
];

const COUNTING_RULES =
  'Up to two days without flow stay in one episode. Spotting starts no cycle. A pregnancy in your life stages, the six weeks after it and any gap of over a year are left out of the figures.';

function hasEpisodes({ episodes, spottingEpisodes }: BleedingHistory): boolean {
  return episodes.length > 0 || spottingEpisodes.length > 0;
}

const BleedingHistoryScreen: React.FC<AppScreenProps<'BleedingHistory'>> = ({ navigation }) => {
  const contentInsets = useContentInsets();
  const recentHistory = useAppSelector(selectRecentBleedingHistory);
  const [isAllTime, setIsAllTime] = useState(!hasEpisodes(recentHistory));
  const [isSpottingSelected, setIsSpottingSelected] = useState(false);
  const today = useAppSelector(selectToday);
  const history = useAppSelector(
    isAllTime ? selectFullBleedingHistory : selectRecentBleedingHistory
  );
  const { episodes, spottingEpisodes, cycleFigures } = history;

  const header = (
    <View style={styles.content}>
      <SegmentedControl
        label="Range"
        options={RANGE_OPTIONS}
        value={isAllTime}
        onChange={setIsAllTime}
      />
      {hasEpisodes(history) && (
        <>
          <CycleFigureCards figures={cycleFigures} />
          <AppText variant="caption">{COUNTING_RULES}</AppText>
          <ChipGroup>
            <Chip
              role="radio"
              label={`Bleeding (${episodes.length})`}
              isSelected={!isSpottingSelected}
              onPress={() => setIsSpottingSelected(false)}
            />
            <Chip
              role="radio"
              label={`Spotting (${spottingEpisodes.length})`}
              isSelected={isSpottingSelected}
              onPress={() => setIsSpottingSelected(true)}
            />
          </ChipGroup>
        </>
      )}
    </View>
  );
  const emptyState = hasEpisodes(history) ? (
    <AppText variant="caption">None recorded in this time.</AppText>
  ) : (
    <EmptyState
      icon="water-outline"
      title={isAllTime ? 'No bleeding recorded' : 'No bleeding recorded in the last 12 months'}
      hint="Flow that you add to a daily check-in, or import, appears here."
      action={{
        label: 'Open today’s check-in',
        onPress: () => navigation.navigate('DailyCheckIn', { date: today }),
      }}
    />
  );

  return (
    <Screen title="Bleeding history" layout="list">
      <FlatList
        data={[...(isSpottingSelected ? spottingEpisodes : episodes)].reverse()}
        keyExtractor={episode => episode.startDate}
        renderItem={({ item }) => <EpisodeRow episode={item} />}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        contentContainerStyle={[contentInsets, styles.content]}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});

export default BleedingHistoryScreen;
