import { useAppSelector } from '@/hooks/storeHooks';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { selectLastExportDate } from '@/store/selectors/backupSelectors';

/** Says "exported", never "saved": the share sheet cannot confirm that she kept the file. */
export function useLastExportText(): string {
  const { formatDate } = useDateFormatter();
  const date = useAppSelector(selectLastExportDate);
  return date === null ? 'No backup exported yet' : `Last exported ${formatDate(date)}`;
}
