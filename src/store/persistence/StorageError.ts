type StorageErrorCode = 'damaged' | 'newer_version';

/** Messages name keys and versions only: stored values are health data. */
export class StorageError extends Error {
  readonly code: StorageErrorCode;

  constructor(code: StorageErrorCode, message: string) {
    super(message);
    this.name = 'StorageError';
    this.code = code;
  }
}

export function assertSupportedVersion(version: number, supportedVersion: number): void {
  if (version > supportedVersion) {
    throw new StorageError(
      'newer_version',
      `schemaVersion ${version} exceeds supported version ${supportedVersion}`
    );
  }
}

export function isNewerVersionError(error: unknown): boolean {
  return error instanceof StorageError && error.code === 'newer_version';
}
