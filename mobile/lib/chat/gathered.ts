interface Pace {
  /** A burst is over once no call has come for this long. */
  quietMs: number;
  longestWaitMs: number;
}

/** Calls `work` once the calls pause, and now and then while they do not. */
export function gathered(work: () => void, { quietMs, longestWaitMs }: Pace): { call(): void; stop(): void } {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let heard = false;

  // Counted in turns and not by the clock, or a phone that draws slowly would never get a pause.
  function wait(waitedMs: number): void {
    heard = false;
    timer = setTimeout(() => {
      if (heard && waitedMs + quietMs < longestWaitMs) return wait(waitedMs + quietMs);
      timer = undefined;
      work();
    }, quietMs);
  }

  return {
    call() {
      if (timer === undefined) wait(0);
      else heard = true;
    },
    stop: () => clearTimeout(timer),
  };
}
