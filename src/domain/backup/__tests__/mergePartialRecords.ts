import { buildRecords } from '@tests/support/backups';

import type { RecordArrays } from '../../records/records';
import { mergeRecords } from '../mergeRecords';

export function mergePartialRecords(
  local: Partial<RecordArrays>,
  incoming: Partial<RecordArrays>
): RecordArrays {
  return mergeRecords(buildRecords(local), buildRecords(incoming));
}
