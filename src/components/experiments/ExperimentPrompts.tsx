import type React from 'react';

export const ExperimentPrompts: React.FC = () => null;
