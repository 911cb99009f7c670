/** The impure inputs of a rule that creates or updates records. */
export interface ChangeContext {
  now: Date;
  createId: () => string;
}
