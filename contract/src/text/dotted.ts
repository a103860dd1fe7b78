/** "BA117 · LHR · Seat 12A", of the parts that say something. */
export function dotted(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
