/** Computes once for each text, and never forgets: for texts that come from a small set. */
export default function memoizeByText<Result extends object | string>(
  compute: (text: string) => Result,
) {
  const results = new Map<string, Result>();
  return (text: string): Result => {
    let result = results.get(text);
    if (result === undefined) results.set(text, (result = compute(text)));
    return result;
  };
}
