import type React from 'react';

import { AppText } from './AppText';
import { SplitRow } from './SplitRow';

interface DetailRowProps {
  label: string;
  value: string;
}

/** A label with its value on the right, or below it when both do not fit. */
export const DetailRow: React.FC<DetailRowProps> = ({ label, value }) => (
  <SplitRow accessible>
    <AppText>{label}</AppText>
    <AppText variant="caption">{value}</AppText>
  </SplitRow>
);
