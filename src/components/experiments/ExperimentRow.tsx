import type React from 'react';

import { ListRow } from '@/components/common';
import type { Experiment } from '@/domain/experiments/experiment';
import { describeExperimentStatus, getExperimentTitle } from '@/domain/experiments/experimentText';
import { useAppSelector } from '@/hooks/storeHooks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { selectExperimentSummary } from '@/store/selectors/experimentSelectors';
import { joinParts } from '@/utils/text';

interface ExperimentRowProps {
  experiment: Experiment;
}

export const ExperimentRow: React.FC<ExperimentRowProps> = ({ experiment }) => {
  const navigation = useAppNavigation();
  const { formatDate } = useDateFormatter();
  const summary = useAppSelector(state => selectExperimentSummary(state, experiment));
  return (
    <ListRow
      icon="flask-outline"
      title={getExperimentTitle(experiment)}
      subtitle={joinParts([
        summary.medicationName,
        describeExperimentStatus(summary),
        !summary.currentPeriod && formatDate(experiment.baselineStart),
      ])}
      onPress={() => navigation.navigate('ExperimentDetail', { experimentId: experiment.id })}
    />
  );
};
