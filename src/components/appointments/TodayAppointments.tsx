import type React from 'react';

export const TodayAppointments: React.FC = () => null;
