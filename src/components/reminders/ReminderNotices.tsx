import type React from 'react';

import { useAppSelector } from '@/hooks/storeHooks';
import { selectIsTimeZoneNoticeVisible } from '@/store/selectors/reminderSelectors';

import { ReminderPermissionBanner } from './ReminderPermissionBanner';
import { TimeZoneNotice } from './TimeZoneNotice';

export const ReminderNotices: React.FC = () => {
  const isTimeZoneNoticeVisible = useAppSelector(selectIsTimeZoneNoticeVisible);
  return (
    <>
      {isTimeZoneNoticeVisible && <TimeZoneNotice />}
      <ReminderPermissionBanner />
    </>
  );
};
