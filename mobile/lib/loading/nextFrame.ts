/** A hidden tab, or an app in the background, draws nothing. */
const FRAME_TIMEOUT_MS = 500;

/** Resolves once what has been rendered so far is on screen. */
export function nextFrame(): Promise<void> {
  return new Promise((resolve) => {
    const timeout = setTimeout(resolve, FRAME_TIMEOUT_MS);
    requestAnimationFrame(() => {
      clearTimeout(timeout);
      setTimeout(resolve);
    });
  });
}
