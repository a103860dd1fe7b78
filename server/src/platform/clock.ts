import { MINUTE_MS, toInstant } from '@crew-travel/contract/time/time';

/** Up to this, another process's clock may just be ahead. */
export const CLOCKS_DIFFER_MS = 5 * MINUTE_MS;

/** The server's only source of the time, so that tests can move it. */
export interface Clock {
  nowMs(): number;
  /** Now, or some milliseconds from now, as it is stored. */
  instant(laterMs?: number): string;
  /**
   * The latest that an instant can be which was stored as `instant(laterMs)`. Any later one was stored while the
   * clock ran fast, and nothing may wait for it.
   */
  latestStored(laterMs?: number): string;
}

export function clockReading(nowMs: () => number): Clock {
  const instant = (laterMs = 0): string => toInstant(nowMs() + laterMs);
  return { nowMs, instant, latestStored: (laterMs = 0) => instant(laterMs + CLOCKS_DIFFER_MS) };
}

export const systemClock: Clock = clockReading(() => Date.now());
