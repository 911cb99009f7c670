import type React from 'react';

import { Banner } from '@/components/common';
import type { ExperimentSummary } from '@/domain/experiments/experimentSummary';

import { PeriodCard } from './PeriodCard';
import { ResultCard } from './ResultCard';

interface ExperimentProgressProps {
  summary: ExperimentSummary;
}

export const ExperimentProgress: React.FC<ExperimentProgressProps> = ({ summary }) => {
  const { status, resultDiff, periods, currentPeriod, isMedicationMissing } = summary;
  if (status === 'abandoned') {
    return <Banner title="Abandoned" message="This experiment has no result." />;
  }
  return (
    <>
      {status === 'complete' && <ResultCard resultDiff={resultDiff} />}
      {isMedicationMissing ? (
        <Banner
          title="This product is no longer in your medications"
          message="Its entries can’t be counted any more."
        />
      ) : (
        periods.map(period => (
          <PeriodCard key={period.name} period={period} isCurrent={period === currentPeriod} />
        ))
      )}
    </>
  );
};
