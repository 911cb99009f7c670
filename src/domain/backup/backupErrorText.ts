import type { z } from 'zod';

import { splitIdentifier } from '@/utils/identifiers';
import { isJsonObject } from '@/utils/json';
import { formatInteger, joinParts } from '@/utils/text';

import type { CollectionName } from '../records/records';
import type { DateFormatter } from '../time/dateFormatter';
import { localDateSchema } from '../time/timeSchemas';

import { MAX_BACKUP_MEGABYTES } from './backup';
import { BackupError, type BackupErrorCode, type InvalidRecord } from './BackupError';

const MESSAGES: Record<BackupErrorCode, string> = {
  too_large: `This file is larger than ${MAX_BACKUP_MEGABYTES} MB, the most that Perennial can restore.`,
  not_utf8:
    'This file is not UTF-8 text. Choose the backup as it was exported, or save it again as UTF-8.',
  not_json: 'This is not a JSON file. Look for a file whose name starts with “perennial-backup”.',
  truncated: 'This file is cut short or damaged. Copy or download it again.',
  missing_version: 'This file has no backup version number that Perennial can read.',
  newer_version:
    'This backup was made by a newer version of Perennial. Update the app and try again.',
  invalid_structure: 'Part of this backup cannot be read.',
  invalid_record: 'A record in this backup cannot be read.',
};

const RECORD_NOUNS: Record<CollectionName, string> = {
  checkIns: 'Check-in',
  medications: 'Medication',
  doseLogs: 'Dose',
  events: 'Timeline entry',
  appointments: 'Appointment',
  samples: 'Health reading',
  experiments: 'Experiment',
};

/** Keyed by zod's type and format names. */
const EXPECTED_VALUES: Partial<Record<string, string>> = {
  array: 'a list',
  boolean: 'true or false',
  date: 'a date',
  datetime: 'a date and time with a time zone',
  int: 'a whole number',
  number: 'a number',
  string: 'text',
  time: 'a time of day',
};

const MAX_NAME_LENGTH = 80;

/** "Medication 2 (Levothyroxine)", "Check-in 14 (8 Jan 2027)" */
function describeRecord(
  { collectionName, index, value }: InvalidRecord,
  formatter: DateFormatter
): string {
  const fields = isJsonObject(value) ? value : {};
  const name = fields.name ?? fields.title;
  const timestamp = fields.date ?? fields.actionAt ?? fields.at ?? fields.start;
  const date =
    typeof timestamp === 'string' && localDateSchema.safeParse(timestamp.slice(0, 10)).data;
  const context = joinParts(
    [
      typeof name === 'string' && name.trim().slice(0, MAX_NAME_LENGTH),
      date && formatter.formatDate(date),
    ],
    ', '
  );
  return joinParts(
    [RECORD_NOUNS[collectionName], formatInteger(index + 1), context && `(${context})`],
    ' '
  );
}

/** Returns “dose amount” for the path `regimens.0.doseAmount`. */
function describeField(path: readonly PropertyKey[]): string {
  const fieldName = path.filter(key => typeof key === 'string').pop();
  return fieldName ? `“${splitIdentifier(fieldName)}”` : 'it';
}

function describeMismatch(expectedType: string): string {
  return `is not ${EXPECTED_VALUES[expectedType] ?? 'in a form that Perennial knows'}`;
}

function describeProblem(issue: z.core.$ZodIssue): string {
  if (issue.code === 'custom') {
    return typeof issue.params?.problem === 'string' ? issue.params.problem : 'is out of range';
  }
  if (issue.input === undefined || issue.input === null) return 'is missing';
  switch (issue.code) {
    case 'too_big':
      return `is above ${String(issue.maximum)}`;
    case 'too_small':
      if (typeof issue.input !== 'number') return 'is empty';
      return `is ${issue.inclusive ? 'below' : 'not above'} ${String(issue.minimum)}`;
    case 'invalid_type':
      return describeMismatch(issue.expected);
    case 'invalid_format':
      return describeMismatch(issue.format);
    default:
      return 'is not one of the known choices';
  }
}

/** Returns the user-facing message for an `error` from reading a backup file. */
export function describeBackupError(error: unknown, formatter: DateFormatter): string {
  if (!(error instanceof BackupError)) {
    return 'This file could not be opened. Save it to this phone and try again.';
  }
  const { issue, record } = error.failure ?? {};
  return joinParts(
    [
      MESSAGES[error.code],
      record && `${describeRecord(record, formatter)}:`,
      issue && `${describeField(issue.path)} ${describeProblem(issue)}.`,
    ],
    ' '
  );
}
