import type React from 'react';

import { AppText, ListRow, RowContent, SectionHeader, type IconName } from '@/components/common';
import type { Experiment } from '@/domain/experiments/experiment';
import { EXPERIMENT_TEMPLATES } from '@/domain/experiments/experimentTemplates';
import { describeMetric } from '@/domain/experiments/experimentText';
import { useAppSelector } from '@/hooks/storeHooks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { selectIsPro } from '@/store/selectors/entitlementSelectors';

import { LockedPreview } from '../pro/LockedPreview';

const PREVIEW_TEMPLATE_COUNT = 3;
const INTRODUCTION =
  'Rate one thing each day through a baseline and then a trial, and see how the two averages differ.';

const METRIC_ICONS: Record<Experiment['metric'], IconName> = {
  mood: 'happy-outline',
  energy: 'flash-outline',
  sleep: 'moon-outline',
  benefit: 'medkit-outline',
};

export const TemplateList: React.FC = () => {
  const navigation = useAppNavigation();
  const isPro = useAppSelector(selectIsPro);

  if (!isPro) {
    return (
      <LockedPreview title="Experiments are part of Pro" message={INTRODUCTION}>
        {EXPERIMENT_TEMPLATES.slice(0, PREVIEW_TEMPLATE_COUNT).map(({ question, metric }) => (
          <RowContent key={question} icon={METRIC_ICONS[metric]} title={question} />
        ))}
      </LockedPreview>
    );
  }
  return (
    <>
      <SectionHeader title="Choose a question" />
      <AppText variant="caption">{INTRODUCTION}</AppText>
      {EXPERIMENT_TEMPLATES.map(template => (
        <ListRow
          key={template.question}
          icon={METRIC_ICONS[template.metric]}
          title={template.question}
          subtitle={describeMetric(template.metric)}
          onPress={() => navigation.navigate('ExperimentSetup', { template })}
        />
      ))}
    </>
  );
};
