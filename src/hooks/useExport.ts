import { useState } from 'react';

import type { ProgressListener } from '@/utils/slicedTask';

export type ExportState = { status: 'idle' | 'failed' } | { status: 'running'; fraction: number };

export type Exporter = (onProgress: ProgressListener) => Promise<void>;

/** Tracks the progress and failure of an export. `runExport` resolves to whether it succeeded. */
export function useExport(): [
  runExport: (exportFile: Exporter) => Promise<boolean>,
  exportState: ExportState,
] {
  const [exportState, setExportState] = useState<ExportState>({ status: 'idle' });

  async function runExport(exportFile: Exporter): Promise<boolean> {
    const reportProgress = (fraction: number) => setExportState({ status: 'running', fraction });
    reportProgress(0);
    try {
      await exportFile(reportProgress);
      setExportState({ status: 'idle' });
      return true;
    } catch {
      setExportState({ status: 'failed' });
      return false;
    }
  }
  return [runExport, exportState];
}
