/** A hidden tab, or an app in the background, draws nothing. */
const PATIENCE_MS = 500;

/** Resolves once what has been rendered so far is on screen. */
export function nextFrame(): Promise<void> {
  return new Promise((resolve) => {
    const patience = setTimeout(resolve, PATIENCE_MS);
    requestAnimationFrame(() => {
      clearTimeout(patience);
      setTimeout(resolve);
    });
  });
}
