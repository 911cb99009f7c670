import type React from 'react';

import { Banner } from '@/components/common';
import { ImportError } from '@/domain/imports/ImportError';
import { describeReadError } from '@/domain/imports/importText';
import { useAppNavigation } from '@/hooks/useAppNavigation';

interface ReadErrorBannerProps {
  error: unknown;
}

export const ReadErrorBanner: React.FC<ReadErrorBannerProps> = ({ error }) => {
  const navigation = useAppNavigation();
  const isBackup = error instanceof ImportError && error.code === 'perennial_backup';
  const backupAction = {
    label: 'Open Backup and restore',
    onPress: () => navigation.replace('Backup'),
  };

  return (
    <Banner
      variant="error"
      {...describeReadError(error)}
      action={isBackup ? backupAction : undefined}
    />
  );
};
