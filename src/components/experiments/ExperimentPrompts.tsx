import type React from 'react';

import { useAppSelector } from '@/hooks/storeHooks';
import { selectIsPro } from '@/store/selectors/entitlementSelectors';
import { selectRunningExperiments } from '@/store/selectors/experimentSelectors';

import { ExperimentPrompt } from './ExperimentPrompt';

export const ExperimentPrompts: React.FC = () => {
  const isPro = useAppSelector(selectIsPro);
  const experiments = useAppSelector(selectRunningExperiments);
  if (!isPro) return null;
  return experiments.map(experiment => (
    <ExperimentPrompt key={experiment.id} experiment={experiment} />
  ));
};
