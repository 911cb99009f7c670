import type React from 'react';

import { Banner } from '@/components/common';
import type { ExportState } from '@/hooks/useExport';

import { ProgressCard } from './ProgressCard';

interface ExportStatusProps {
  state: ExportState;
}

export const ExportStatus: React.FC<ExportStatusProps> = ({ state }) => {
  switch (state.status) {
    case 'idle':
      return null;
    case 'running':
      return <ProgressCard label="Preparing your file" fraction={state.fraction} />;
    case 'failed':
      return (
        <Banner
          variant="error"
          title="The file could not be exported"
          message="Check that your phone has free space, then try again."
        />
      );
  }
};
