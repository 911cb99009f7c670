import { joinParts } from '@/utils/text';

import type { DateFormatter } from '../time/dateFormatter';
import { getCoveredRange, type ApproximateDate } from '../timeline/approximateDate';

import { getLifeStageOnDate, type LifeStage } from './lifeStages';

/** Describes where a stage that begins on `start` falls among `otherStages`. */
export function describeStageOrder(
  otherStages: readonly LifeStage[],
  start: ApproximateDate,
  formatter: DateFormatter
): string {
  const { fromDate, toDate } = getCoveredRange(start);
  const previousStage = getLifeStageOnDate(otherStages, fromDate);
  const nextStage = otherStages.find(({ startDate }) => startDate > fromDate);
  const isAmbiguous = nextStage !== undefined && nextStage.startDate <= toDate;
  const describeStage = ({ name, startDate, datePrecision }: LifeStage) =>
    `${name} (${formatter.formatDate(startDate, datePrecision)})`;

  return joinParts(
    [
      previousStage && `It follows ${describeStage(previousStage)}.`,
      nextStage && `It comes before ${describeStage(nextStage)}.`,
      isAmbiguous && 'If it came afterwards, give a more exact date.',
    ],
    ' '
  );
}
