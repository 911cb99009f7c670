import type React from 'react';

import { Button } from '@/components/common';
import type { MissedDoseRun } from '@/domain/doses/missedDoseRuns';
import { useAppDispatch } from '@/hooks/storeHooks';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { markMissedRunTaken } from '@/store/thunks/doseHistoryThunks';
import { formatCount } from '@/utils/text';

interface MissedRunButtonProps {
  run: MissedDoseRun;
}

export const MissedRunButton: React.FC<MissedRunButtonProps> = ({ run }) => {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const { formatDate } = useDateFormatter();
  const { logs, fromDate, toDate } = run;
  const label = `Mark ${formatCount(logs.length, 'missed dose')} as taken`;
  const dateText =
    fromDate === toDate
      ? `on ${formatDate(toDate)}`
      : `from ${formatDate(fromDate)} to ${formatDate(toDate)}`;

  const [handlePress] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `${label}?`,
      message: `They were due ${dateText}. Each will be recorded as taken at the time it was due.`,
      confirmLabel: 'Mark as taken',
      isDestructive: false,
    });
    if (isConfirmed) await dispatch(markMissedRunTaken(run));
  });

  return (
    <Button
      variant="secondary"
      icon="checkmark-done"
      label={label}
      accessibilityLabel={`${label}, ${dateText}`}
      onPress={handlePress}
    />
  );
};
