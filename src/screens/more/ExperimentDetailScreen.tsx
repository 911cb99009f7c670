import type React from 'react';

import { AppText, Card, ConfirmButton, DisclaimerCard, Screen } from '@/components/common';
import { ExperimentProgress } from '@/components/experiments/ExperimentProgress';
import type { Experiment } from '@/domain/experiments/experiment';
import { isExperimentRunning } from '@/domain/experiments/experimentPeriods';
import { findExperimentTemplate } from '@/domain/experiments/experimentTemplates';
import { describeMetric, getExperimentTitle } from '@/domain/experiments/experimentText';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useCloseWhenMissing } from '@/hooks/useCloseWhenMissing';
import type { AppScreenProps } from '@/navigation/types';
import {
  selectExperimentById,
  selectExperimentSummary,
} from '@/store/selectors/experimentSelectors';
import { selectToday } from '@/store/selectors/sessionSelectors';
import { abandonExperiment, deleteExperiment } from '@/store/thunks/experimentThunks';
import { joinParts } from '@/utils/text';

interface ExperimentDetailProps {
  experiment: Experiment;
}

const ExperimentDetail: React.FC<ExperimentDetailProps> = ({ experiment }) => {
  const dispatch = useAppDispatch();
  const summary = useAppSelector(state => selectExperimentSummary(state, experiment));
  const isRunning = isExperimentRunning(experiment, useAppSelector(selectToday));
  const template = findExperimentTemplate(experiment.template);

  return (
    <>
      <Card title={getExperimentTitle(experiment)}>
        <AppText variant="label">
          {joinParts([summary.medicationName, describeMetric(experiment.metric)])}
        </AppText>
        {isRunning && template && <AppText variant="caption">{template.guidance}</AppText>}
      </Card>
      <ExperimentProgress summary={summary} />
      <DisclaimerCard />
      {isRunning ? (
        <ConfirmButton
          label="Abandon experiment"
          title="Abandon this experiment?"
          message="Its daily prompts stop and it has no result. Your check-ins stay."
          confirmLabel="Abandon"
          onConfirm={() => dispatch(abandonExperiment(experiment))}
        />
      ) : (
        <ConfirmButton
          label="Delete experiment"
          title="Delete this experiment?"
          message="Your check-ins stay."
          confirmLabel="Delete"
          onConfirm={() => dispatch(deleteExperiment(experiment))}
        />
      )}
    </>
  );
};

const ExperimentDetailScreen: React.FC<AppScreenProps<'ExperimentDetail'>> = ({ route }) => {
  const experiment = useAppSelector(state =>
    selectExperimentById(state, route.params.experimentId)
  );
  useCloseWhenMissing(!experiment);
  return (
    <Screen title="Experiment">{experiment && <ExperimentDetail experiment={experiment} />}</Screen>
  );
};

export default ExperimentDetailScreen;
