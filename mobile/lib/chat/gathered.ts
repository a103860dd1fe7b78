interface Pace {
  /** A burst is over once no call has come for this long. */
  quietMs: number;
  longestWaitMs: number;
}

/** Calls `work` at once for a call that comes alone, and for a burst now and then, and as it ends. */
export function gathered(work: () => void, { quietMs, longestWaitMs }: Pace): { call(): void; stop(): void } {
  let timer: ReturnType<typeof setInterval> | undefined;
  let heard = false;
  let waitedMs: number | undefined;

  function stop(): void {
    clearInterval(timer);
    timer = undefined;
  }

  // Waiting is counted in turns and not by the clock, or a phone that draws slowly would never get a pause.
  function turn(): void {
    if (waitedMs === undefined) return stop();
    waitedMs += quietMs;
    const isDue = !heard || waitedMs >= longestWaitMs;
    heard = false;
    if (!isDue) return;
    waitedMs = undefined;
    work();
  }

  return {
    call() {
      if (timer !== undefined) {
        heard = true;
        waitedMs ??= 0;
        return;
      }
      timer = setInterval(turn, quietMs);
      work();
    },
    stop,
  };
}
