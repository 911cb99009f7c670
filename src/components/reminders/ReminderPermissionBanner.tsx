import type React from 'react';

import { useAppSelector } from '@/hooks/storeHooks';
import { selectHasRemindersOn } from '@/store/selectors/reminderSelectors';

import { ReminderProblemBanner } from './ReminderProblemBanner';

/** Reports a problem only while at least one reminder is enabled. */
export const ReminderPermissionBanner: React.FC = () =>
  useAppSelector(selectHasRemindersOn) ? <ReminderProblemBanner /> : null;
