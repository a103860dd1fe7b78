import { sameValue } from '../common/sameValue';
import type { Values } from '../plan/fields';
import type { ToldEntry } from './trip';

const READ_TOGETHER = [
  ['startAt', 'startZone', 'dueAt'],
  ['endAt', 'endZone'],
];

function lastOtherValues<Shape extends Values>(shown: Shape[], now: Shape): Shape {
  const names = new Set([now, ...shown].flatMap(Object.keys));
  const values = [...names].map((name) => {
    const group = READ_TOGETHER.find((together) => together.includes(name)) ?? [name];
    const other = shown.find((state) => group.some((part) => !sameValue(state[part], now[part])));
    return [name, (other ?? now)[name]];
  });
  return Object.fromEntries(values.filter(([, value]) => value !== undefined)) as Shape;
}

/**
 * The "was" of an entry, given the states that a person was shown, newest first. Each detail is the last that
 * differed from today's, so a later change to the time hides no unacknowledged change to the place.
 */
export function lastShown(shown: ToldEntry[], now: ToldEntry): ToldEntry {
  if (shown.length <= 1) return shown[0] ?? now;
  const stay =
    now.stay &&
    lastOtherValues(
      shown.flatMap((state) => state.stay ?? []),
      now.stay,
    );
  return { ...lastOtherValues(shown, now), stay };
}
