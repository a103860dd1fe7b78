const CLOCK = /^(\d{1,2}?)(?:[:.h ]?(\d{2})|h)?\s*(?:([ap])\.?m?\.?)?$/;

/** Reads "640", "6.40", "18h" or "6:40 pm" as HH:mm, or gives null. */
export function readTypedTime(text: string): string | null {
  const match = CLOCK.exec(text.trim().toLowerCase());
  if (!match) return null;
  const [, hourText, minutes = '00', half] = match;
  let hour = Number(hourText);
  if (half) {
    if (hour < 1 || hour > 12) return null;
    hour = (hour % 12) + (half === 'p' ? 12 : 0);
  }
  if (hour > 23 || Number(minutes) > 59) return null;
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}
