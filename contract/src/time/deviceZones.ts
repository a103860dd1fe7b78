const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const READING = { weekday: 'short', hour: '2-digit', minute: '2-digit', hour12: false } as const;

const clocks = new Map<string, Intl.DateTimeFormat>();

/** "Fri 07:30" */
function readingAt(epochMs: number, zone: string): string | undefined {
  try {
    const key = zone.toLowerCase();
    const clock = clocks.get(key) ?? new Intl.DateTimeFormat('en-US', { ...READING, timeZone: zone });
    clocks.set(key, clock);
    return clock.format(epochMs);
  } catch {
    return undefined;
  }
}

/** Minutes east of UTC by the device's own rules, if it has the zone. A date library would add 70 kB to the app's start. */
export function deviceOffset(epochMs: number, zone: string): number | undefined {
  const reading = readingAt(epochMs, zone) ?? '';
  const [, hour, minute, half] = /(\d+):(\d+)\s?([AP]M)?/.exec(reading) ?? [];
  if (!hour) return undefined;
  const utc = new Date(epochMs);
  const daysAhead = ((WEEKDAYS.findIndex((day) => reading.includes(day)) - utc.getUTCDay() + 8) % 7) - 1;
  // Some engines call midnight 24, and a phone's own 12-hour setting may outrank ours.
  const hourOfDay = (Number(hour) % (half ? 12 : 24)) + (half === 'PM' ? 12 : 0);
  const hoursAhead = daysAhead * 24 + hourOfDay - utc.getUTCHours();
  return hoursAhead * 60 + Number(minute) - utc.getUTCMinutes();
}
