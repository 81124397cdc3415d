/** The whole numbers from `first` to `last`, both included. */
export default function numbersFrom(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}
