import type React from 'react';

export const ReminderNotices: React.FC = () => null;
