import type { z } from 'zod';

/** Messages by dotted field path. A field whose value is null or false is valid. */
export type FieldErrors = Record<string, string | null | false>;

/** Adapts `getErrors` to `superRefine`, for rules that depend on several fields. */
export function createRefinement<Values>(getErrors: (values: Values) => FieldErrors) {
  return (values: Values, context: z.RefinementCtx): void => {
    for (const [path, message] of Object.entries(getErrors(values))) {
      if (message) context.addIssue({ code: 'custom', path: path.split('.'), message });
    }
  };
}
