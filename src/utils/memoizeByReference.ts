/** Caches the result of `computeResult` for each `key`, until that object is garbage-collected. */
export function memoizeByReference<Key extends object, Result extends object>(
  computeResult: (key: Key) => Result
): (key: Key) => Result {
  const resultsByKey = new WeakMap<Key, Result>();
  return key => {
    let result = resultsByKey.get(key);
    if (!result) {
      result = computeResult(key);
      resultsByKey.set(key, result);
    }
    return result;
  };
}
