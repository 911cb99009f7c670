export type StorageErrorCode = 'damaged' | 'newer_version';

/** Messages name keys and versions only: stored values are health data. */
export class StorageError extends Error {
  readonly code: StorageErrorCode;

  constructor(code: StorageErrorCode, message: string) {
    super(message);
    this.name = 'StorageError';
    this.code = code;
  }
}
