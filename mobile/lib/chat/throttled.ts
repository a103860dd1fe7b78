/** Calls `work` at once, and then at most once a pause for as long as calls keep coming. None goes unanswered. */
export function throttled(work: () => void, pauseMs: number): { call(): void; stop(): void } {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let asked = false;

  function run(): void {
    // The pause starts once the work's drawing is done, or a slow phone would never get one.
    timer = asked ? setTimeout(() => (timer = setTimeout(run, pauseMs))) : undefined;
    if (!asked) return;
    asked = false;
    work();
  }

  return {
    call() {
      asked = true;
      if (timer === undefined) run();
    },
    stop: () => clearTimeout(timer),
  };
}
