import { getPageLayout } from '@/domain/report/pageLayout';
import { getReportFileName, renderReportHtml } from '@/domain/report/reportHtml';
import type { Summary } from '@/domain/summary/summary';
import { createDateFormatter } from '@/domain/time/dateFormatter';
import { toLocalDate } from '@/domain/time/localDate';

import { selectIsPro } from '../selectors/entitlementSelectors';
import type { AppThunk } from '../types';

/** `presented` includes a cancelled share, which the share sheet does not report. */
type ShareResult = 'presented' | 'proRequired' | 'failed';

export function shareReport(summary: Summary, personName: string): AppThunk<Promise<ShareResult>> {
  return async (_dispatch, getState, { clock, pdfPrinter, systemSettings }) => {
    if (!selectIsPro(getState())) return 'proRequired';

    const preferences = systemSettings.getLocalePreferences();
    const details = { personName, preparedDate: toLocalDate(clock.getNow()) };
    try {
      await pdfPrinter.sharePdf({
        fileName: getReportFileName(summary),
        html: renderReportHtml(summary, details, createDateFormatter(preferences)),
        pageLayout: getPageLayout(preferences.regionCode),
      });
      return 'presented';
    } catch {
      return 'failed';
    }
  };
}
