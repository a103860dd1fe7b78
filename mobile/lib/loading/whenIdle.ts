/** A busy or hidden app is never idle. Any sooner, and a slow phone would still be drawing its first tap. */
const LONGEST_WAIT_MS = 1500;
/** Safari cannot say when it is idle. */
const FEW_FRAMES_MS = 50;

/** Runs work once the screen is drawn and no tap is waiting. Gives a function that calls it off. */
export function whenIdle(work: () => void): () => void {
  if (typeof requestIdleCallback === 'function') {
    const request = requestIdleCallback(work, { timeout: LONGEST_WAIT_MS });
    return () => cancelIdleCallback(request);
  }
  const timer = setTimeout(work, FEW_FRAMES_MS);
  return () => clearTimeout(timer);
}
