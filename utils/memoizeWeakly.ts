/** Computes once for each immutable object, and forgets the result when the object is gone. */
export default function memoizeWeakly<Source extends object, Result>(
  compute: (source: Source) => Result,
): (source: Source) => Result {
  const results = new WeakMap<Source, { value: Result }>();
  return (source) => {
    let result = results.get(source);
    if (!result) {
      result = { value: compute(source) };
      results.set(source, result);
    }
    return result.value;
  };
}
