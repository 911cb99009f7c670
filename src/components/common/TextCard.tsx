import type React from 'react';

import { AppText } from './AppText';
import { Card } from './Card';

interface TextCardProps extends React.PropsWithChildren {
  title: string;
}

/** A heading over one paragraph. */
export const TextCard: React.FC<TextCardProps> = ({ title, children }) => (
  <Card title={title}>
    <AppText variant="caption">{children}</AppText>
  </Card>
);
