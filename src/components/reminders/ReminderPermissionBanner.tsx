import type React from 'react';

export const ReminderPermissionBanner: React.FC = () => null;
