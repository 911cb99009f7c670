import type React from 'react';

import { ListRow } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { COLORS } from '@/theme';

interface SummaryLinkProps {
  appointmentId?: string;
}

export const SummaryLink: React.FC<SummaryLinkProps> = ({ appointmentId }) => {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="reader-outline"
      iconColor={COLORS.accent}
      title="Health summary"
      subtitle="Ready to show a clinician"
      onPress={() => navigation.navigate('Summary', { appointmentId })}
    />
  );
};
