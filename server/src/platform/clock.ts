import { toInstant } from '@crew-travel/contract/time/time';

/** The server's only source of the time, so that tests can move it. */
export interface Clock {
  nowMs(): number;
  /** Now, or some milliseconds from now, as it is stored. */
  instant(laterMs?: number): string;
}

export function clockReading(nowMs: () => number): Clock {
  return { nowMs, instant: (laterMs = 0) => toInstant(nowMs() + laterMs) };
}

export const systemClock: Clock = clockReading(() => Date.now());
