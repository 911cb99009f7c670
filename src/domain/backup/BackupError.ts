import type { z } from 'zod';

import type { CollectionName } from '../records/records';

export type BackupErrorCode =
  | 'too_large'
  | 'not_utf8'
  | 'not_json'
  | 'truncated'
  | 'missing_version'
  | 'newer_version'
  | 'invalid_structure'
  | 'invalid_record';

export interface InvalidRecord {
  collectionName: CollectionName;
  index: number;
  value: unknown;
}

interface ValidationFailure {
  issue: z.core.$ZodIssue | undefined;
  /** Absent when `issue` concerns a top-level field or the settings. */
  record?: InvalidRecord;
}

/** `message` names paths, sizes and versions only. Health data stays in `failure`, for the screen. */
export class BackupError extends Error {
  readonly code: BackupErrorCode;
  readonly failure: ValidationFailure | undefined;

  constructor(code: BackupErrorCode, message: string, failure?: ValidationFailure) {
    super(message);
    this.name = 'BackupError';
    this.code = code;
    this.failure = failure;
  }
}
