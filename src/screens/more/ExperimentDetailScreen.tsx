import type React from 'react';

import { AppText, Button, Card, DisclaimerCard, Screen } from '@/components/common';
import { ExperimentProgress } from '@/components/experiments/ExperimentProgress';
import type { Experiment } from '@/domain/experiments/experiment';
import { isExperimentRunning } from '@/domain/experiments/experimentPeriods';
import { findExperimentTemplate } from '@/domain/experiments/experimentTemplates';
import { describeMetric, getExperimentTitle } from '@/domain/experiments/experimentText';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCloseWhenMissing } from '@/hooks/useCloseWhenMissing';
import { useConfirmation } from '@/hooks/useConfirmation';
import type { AppScreenProps } from '@/navigation/types';
import {
  selectExperimentById,
  selectExperimentSummary,
} from '@/store/selectors/experimentSelectors';
import { selectToday } from '@/store/selectors/sessionSelectors';
import { abandonExperiment, deleteExperiment } from '@/store/thunks/experimentThunks';
import { joinParts } from '@/utils/text';

const ABANDON_CONFIRMATION = {
  title: 'Abandon this experiment?',
  message: 'Its daily prompts stop and it has no result. Your check-ins stay.',
  confirmLabel: 'Abandon',
};

const DELETE_CONFIRMATION = {
  title: 'Delete this experiment?',
  message: 'Your check-ins stay.',
  confirmLabel: 'Delete',
};

interface ExperimentDetailProps {
  experiment: Experiment;
}

const ExperimentDetail: React.FC<ExperimentDetailProps> = ({ experiment }) => {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const summary = useAppSelector(state => selectExperimentSummary(state, experiment));
  const isRunning = isExperimentRunning(experiment, useAppSelector(selectToday));
  const template = findExperimentTemplate(experiment.template);

  const [handleAbandon] = useAsyncAction(async () => {
    if (await requestConfirmation(ABANDON_CONFIRMATION))
      await dispatch(abandonExperiment(experiment));
  });
  const [handleDelete] = useAsyncAction(async () => {
    if (await requestConfirmation(DELETE_CONFIRMATION))
      await dispatch(deleteExperiment(experiment));
  });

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
        <Button variant="destructive" label="Abandon experiment" onPress={handleAbandon} />
      ) : (
        <Button variant="destructive" label="Delete experiment" onPress={handleDelete} />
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
