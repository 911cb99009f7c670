import type { z } from 'zod';

import { isJsonObject, type JsonObject } from '@/utils/json';
import { mapItems, runTask, type ProgressListener, type SlicedTask } from '@/utils/slicedTask';

import { migrateData } from '../migrations/migrations';
import { createEmptyRecords, type RecordArrays } from '../records/records';
import { SCHEMA_VERSION } from '../settings/settings';

import { COLLECTION_NAMES, countRecords, type Backup } from './backup';
import { BackupError, type InvalidRecord } from './BackupError';
import { createRecordFileSchemas, envelopeSchema } from './fileSchemas';

const JSON_OBJECT_START = /^\{\s*"/;

/** Replaces the parser's error, whose message quotes the text. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    const code = JSON_OBJECT_START.test(text) ? 'truncated' : 'not_json';
    throw new BackupError(code, `text of length ${text.length} is not valid JSON`);
  }
}

function migrateDocument(document: unknown): JsonObject {
  const data = isJsonObject(document) ? document : {};
  const version = data.schemaVersion;
  if (typeof version !== 'number' || !Number.isInteger(version) || version < 1) {
    throw new BackupError('missing_version', 'schemaVersion is absent or not a positive integer');
  }
  if (version > SCHEMA_VERSION) {
    throw new BackupError(
      'newer_version',
      `schemaVersion ${version} exceeds supported version ${SCHEMA_VERSION}`
    );
  }
  return migrateData(data, version);
}

function parseValue<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  record?: InvalidRecord
): Output {
  const result = schema.safeParse(value, { reportInput: true });
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  const location = record ? `${record.collectionName}[${record.index}]` : 'backup';
  throw new BackupError(
    record ? 'invalid_record' : 'invalid_structure',
    `${[location, ...(issue?.path ?? [])].join('.')} failed validation with ${String(issue?.code)}`,
    { issue, record }
  );
}

function* parseRecords(envelope: z.infer<typeof envelopeSchema>): SlicedTask<RecordArrays> {
  const schemas = createRecordFileSchemas(envelope.exportedAt);
  const records = createEmptyRecords();
  for (const collectionName of COLLECTION_NAMES) {
    const parsedRecords = yield* mapItems(envelope[collectionName], (value, index) =>
      parseValue<unknown>(schemas[collectionName], value, { collectionName, index, value })
    );
    Object.assign(records, { [collectionName]: parsedRecords });
  }
  return records;
}

/** Migrates and validates a backup file and fills its defaults. Rejects with `BackupError`. */
export async function parseBackup(text: string, onProgress?: ProgressListener): Promise<Backup> {
  const envelope = parseValue(envelopeSchema, migrateDocument(parseJson(text.trimStart())));
  const recordCount = countRecords(envelope);
  const records = await runTask(parseRecords(envelope), count => onProgress?.(count / recordCount));
  return { ...envelope, ...records };
}
