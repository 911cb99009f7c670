import type React from 'react';

export const BackupPrompt: React.FC = () => null;
