import type React from 'react';

export const LowSupplyNotices: React.FC = () => null;
