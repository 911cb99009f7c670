import { formatCount, joinParts } from '@/utils/text';

import { ImportError, type ImportErrorCode } from './ImportError';
import { MAX_EXAMPLE_COUNT, type Omission, type OmissionReason } from './omissions';
import type { ImportFormat } from './parsedImport';

interface Explanation {
  title: string;
  message: string;
}

export const FORMAT_NAMES: Record<ImportFormat, string> = {
  apple_health: 'Apple Health',
  clue: 'Clue',
  daylio: 'Daylio',
  drip: 'drip',
  flo: 'Flo',
};

const SUPPORTED_FORMATS =
  'Perennial reads exports from Apple Health (export.zip or export.xml), Clue (measurements.json or .cluedata), Daylio (CSV), drip (CSV) and Flo (JSON).';
const DATE_ADVICE =
  'Choose the original export, or write the dates as year-month-day and save the file again.';

const OMISSION_TEXTS: Record<OmissionReason, Explanation> = {
  existing_answer: {
    title: 'on days you have already answered',
    message: 'What you have in Perennial is kept.',
  },
  already_imported: { title: 'already in Perennial', message: 'Nothing is added twice.' },
  future_date: { title: 'dated after today', message: 'Only days up to today are imported.' },
  unmapped_mood: {
    title: 'with a mood you have not rated',
    message: 'Notes and activities are still imported.',
  },
  unrecognised_value: {
    title: 'with an unrecognised value',
    message: 'Perennial does not guess what a value means.',
  },
  invalid_date: {
    title: 'without a usable date',
    message: 'The date is missing or cannot be right.',
  },
  not_menstrual: {
    title: 'with bleeding marked as not a period',
    message: 'It goes in the day’s note, and stays out of your bleeding history.',
  },
  unsupported_type: {
    title: 'of a kind that is not imported',
    message: 'Keep the file if you want a copy.',
  },
};

export function describeOmission({ reason, count, examples }: Omission): Explanation {
  const { title, message } = OMISSION_TEXTS[reason];
  const exampleLabel = examples.length < MAX_EXAMPLE_COUNT ? 'In this file' : 'For example';
  return {
    title: `${formatCount(count, 'entry', 'entries')} ${title}`,
    message: joinParts(
      [examples.length > 0 && `${exampleLabel}: ${examples.join(', ')}.`, message],
      ' '
    ),
  };
}

function getErrorTexts(excerpt: string): Record<ImportErrorCode, Explanation> {
  return {
    ambiguous_dates: {
      title: 'The order of day and month is unclear',
      message: `In dates such as “${excerpt}”, Perennial cannot tell whether this file puts the day or the month first. ${DATE_ADVICE}`,
    },
    apple_file_too_large: {
      title: 'This export is too large',
      message:
        'Perennial reads Apple Health exports of up to 4 GB once unzipped. If another app here holds your periods, import its file instead.',
    },
    damaged_file: {
      title: 'This file is incomplete or damaged',
      message: 'Export it again, let it finish saving or downloading, then choose the new file.',
    },
    encrypted_zip: {
      title: 'This ZIP file has a password',
      message:
        'Open it in your Files app with the password that came with it, then choose the file from inside it.',
    },
    file_too_large: {
      title: 'This file is too large',
      message:
        'Files from Clue, Daylio, drip and Flo can be up to 128 MB. Check that you chose the export itself.',
    },
    invalid_csv_row: {
      title: `Row ${excerpt} cannot be read`,
      message:
        'It has a stray quotation mark or too many columns. Correct that row, or export the file again.',
    },
    invalid_dates: {
      title: 'The dates cannot be read',
      message: `Perennial does not recognise “${excerpt}” as a date. ${DATE_ADVICE}`,
    },
    invalid_encoding: {
      title: 'This file is not text that Perennial can read',
      message: `If it came from a spreadsheet, save it as “CSV UTF-8” and try again. ${SUPPORTED_FORMATS}`,
    },
    perennial_backup: {
      title: 'This is a Perennial backup',
      message: 'Open it from Backup and restore.',
    },
    unknown_format: {
      title: 'Perennial does not recognise this file',
      message: `${SUPPORTED_FORMATS} Follow the steps below to get one.`,
    },
  };
}

/** Returns the user-facing cause and remedy of a read `error`. */
export function describeReadError(error: unknown): Explanation {
  if (error instanceof ImportError) return getErrorTexts(error.excerpt)[error.code];
  return {
    title: 'The file could not be opened',
    message: 'Check that it is saved on this phone and that there is free space, then try again.',
  };
}
