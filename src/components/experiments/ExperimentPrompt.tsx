import type React from 'react';

import { Card, Icon, LinkRow, RatingScale, RowContent, Touchable } from '@/components/common';
import { RATING_WORDS } from '@/domain/checkIns/checkInText';
import type { Experiment } from '@/domain/experiments/experiment';
import {
  describeExperimentStatus,
  getExperimentTitle,
  METRIC_LABELS,
} from '@/domain/experiments/experimentText';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { selectExperimentSummary } from '@/store/selectors/experimentSelectors';
import { selectToday } from '@/store/selectors/sessionSelectors';
import { saveDailyCheckIn } from '@/store/thunks/checkInThunks';
import { joinParts } from '@/utils/text';

interface ExperimentPromptProps {
  experiment: Experiment;
}

const RatingPrompt: React.FC<ExperimentPromptProps> = ({ experiment }) => {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const date = useAppSelector(selectToday);
  const { metric } = experiment;

  if (metric === 'benefit') {
    const medicationId = experiment.medicationId ?? undefined;
    return (
      <LinkRow
        label="Rate today’s benefit"
        onPress={() => navigation.navigate('ProductCheckIn', { medicationId })}
      />
    );
  }
  // The check-in card above this prompt already shows a mood scale.
  if (metric === 'mood') {
    return (
      <LinkRow
        label="Rate today’s mood"
        onPress={() => navigation.navigate('DailyCheckIn', { date })}
      />
    );
  }
  return (
    <RatingScale
      label={METRIC_LABELS[metric]}
      hint={metric === 'sleep' ? '1 poor · 5 good' : '1 low · 5 high'}
      words={RATING_WORDS[metric]}
      value={null}
      onChange={rating => void dispatch(saveDailyCheckIn({ date, [metric]: rating }))}
    />
  );
};

export const ExperimentPrompt: React.FC<ExperimentPromptProps> = ({ experiment }) => {
  const navigation = useAppNavigation();
  const summary = useAppSelector(state => selectExperimentSummary(state, experiment));
  if (!summary.currentPeriod || summary.isMedicationMissing) return null;

  const title = getExperimentTitle(experiment);
  const subtitle = joinParts([
    summary.medicationName,
    describeExperimentStatus(summary),
    summary.hasEntryToday && 'Rated today',
  ]);
  return (
    <Card>
      <Touchable
        label={`${title}, ${subtitle}`}
        onPress={() => navigation.navigate('ExperimentDetail', { experimentId: experiment.id })}
      >
        <RowContent
          icon="flask-outline"
          title={title}
          subtitle={subtitle}
          trailing={<Icon name="chevron-forward" size={18} />}
        />
      </Touchable>
      {!summary.hasEntryToday && <RatingPrompt experiment={experiment} />}
    </Card>
  );
};
