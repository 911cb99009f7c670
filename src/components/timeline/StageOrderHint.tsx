import type React from 'react';

import { AppText } from '@/components/common';
import { describeStageOrder } from '@/domain/lifeStages/stageOrderText';
import { parseDateInput, type DateInput } from '@/domain/timeline/approximateDate';
import { useAppSelector } from '@/hooks/storeHooks';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { selectLifeStages } from '@/store/selectors/lifeStageSelectors';

interface StageOrderHintProps {
  dateInput: DateInput;
  editedEventId: string | undefined;
}

export const StageOrderHint: React.FC<StageOrderHintProps> = ({ dateInput, editedEventId }) => {
  const formatter = useDateFormatter();
  const stages = useAppSelector(selectLifeStages);
  const otherStages = stages.filter(({ eventId }) => eventId !== editedEventId);
  const localDate = parseDateInput(dateInput);
  if (localDate === null || otherStages.length === 0) return null;

  const start = { localDate, datePrecision: dateInput.precision };
  return <AppText variant="caption">{describeStageOrder(otherStages, start, formatter)}</AppText>;
};
