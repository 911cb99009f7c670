import type React from 'react';

export const BringUpButton: React.FC<{ eventId: string }> = () => null;
