/** A wait that doubles with each failure up to `longestMs`, spread so that a whole team does not retry at once. */
export function backoffMs(failures: number, firstMs: number, longestMs: number): number {
  return Math.min(firstMs * 2 ** failures, longestMs) * (0.75 + Math.random() / 4);
}
