import type React from 'react';

export const CalendarView: React.FC = () => null;
