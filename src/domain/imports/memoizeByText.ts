/** Caches `computeResult` for texts that repeat throughout a file, such as column names. */
export function memoizeByText<Result>(
  computeResult: (text: string) => Result
): (text: string) => Result {
  const results = new Map<string, Result>();
  return text => {
    const result = results.get(text) ?? computeResult(text);
    results.set(text, result);
    return result;
  };
}
