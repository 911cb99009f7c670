import { selectLastExportDate } from '@/store/selectors/backupSelectors';

import { useAppSelector } from './storeHooks';
import { useDateFormatter } from './useDateFormatter';

/** Says "exported", never "saved": the share sheet does not report whether a file was saved. */
export function useLastExportText(): string {
  const { formatDate } = useDateFormatter();
  const date = useAppSelector(selectLastExportDate);
  return date === null ? 'No backup exported yet' : `Last exported ${formatDate(date)}`;
}
