import type React from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Screen, SectionHeader, useContentInsets } from '@/components/common';
import { ExperimentRow } from '@/components/experiments/ExperimentRow';
import { TemplateList } from '@/components/experiments/TemplateList';
import { useAppSelector } from '@/hooks/storeHooks';
import {
  selectPastExperiments,
  selectRunningExperiments,
} from '@/store/selectors/experimentSelectors';
import { SPACING } from '@/theme';

const ExperimentsScreen: React.FC = () => {
  const contentInsets = useContentInsets();
  const runningExperiments = useAppSelector(selectRunningExperiments);
  const pastExperiments = useAppSelector(selectPastExperiments);

  return (
    <Screen title="Experiments" layout="list">
      <FlatList
        data={pastExperiments}
        keyExtractor={experiment => experiment.id}
        renderItem={({ item }) => <ExperimentRow experiment={item} />}
        contentContainerStyle={[contentInsets, styles.rows]}
        ListHeaderComponent={
          <View style={styles.rows}>
            {runningExperiments.length > 0 && <SectionHeader title="In progress" />}
            {runningExperiments.map(experiment => (
              <ExperimentRow key={experiment.id} experiment={experiment} />
            ))}
            <TemplateList />
            {pastExperiments.length > 0 && <SectionHeader title="Past experiments" />}
          </View>
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  rows: { gap: SPACING.md },
});

export default ExperimentsScreen;
