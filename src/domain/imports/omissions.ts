export type OmissionReason =
  | 'existing_answer'
  | 'already_imported'
  | 'future_date'
  | 'unmapped_mood'
  | 'unrecognised_value'
  | 'invalid_date'
  | 'not_menstrual'
  | 'unsupported_type';

export interface Omission {
  reason: OmissionReason;
  count: number;
  /** The first distinct values, up to `MAX_EXAMPLE_COUNT`. */
  examples: string[];
}

export interface OmissionLog {
  addOmission: (reason: OmissionReason, example?: string, count?: number) => void;
  listOmissions: () => Omission[];
}

export const MAX_EXAMPLE_COUNT = 6;
const MAX_EXAMPLE_LENGTH = 40;

/** Counts omitted entries by reason, in constant memory. */
export function createOmissionLog(): OmissionLog {
  const omissionsByReason = new Map<OmissionReason, Omission>();
  return {
    addOmission(reason, example = '', count = 1) {
      const omission = omissionsByReason.get(reason) ?? { reason, count: 0, examples: [] };
      omissionsByReason.set(reason, omission);
      omission.count += count;

      const { examples } = omission;
      const shortExample = example.slice(0, MAX_EXAMPLE_LENGTH);
      if (shortExample && examples.length < MAX_EXAMPLE_COUNT && !examples.includes(shortExample)) {
        examples.push(shortExample);
      }
    },
    listOmissions: () => [...omissionsByReason.values()].filter(({ count }) => count > 0),
  };
}
