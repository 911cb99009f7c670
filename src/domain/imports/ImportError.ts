export type ImportErrorCode =
  | 'ambiguous_dates'
  | 'apple_file_too_large'
  | 'damaged_file'
  | 'encrypted_zip'
  | 'file_too_large'
  | 'invalid_csv_row'
  | 'invalid_dates'
  | 'invalid_encoding'
  | 'perennial_backup'
  | 'unknown_format';

/** A file that cannot be imported. `message` never contains health data. */
export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    message: string,
    /** The date or row number that the user-facing message quotes. */
    readonly excerpt = ''
  ) {
    super(message);
    this.name = 'ImportError';
  }
}
