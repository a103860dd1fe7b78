/** When a zone's clocks change. `offsets[i]`, in minutes east of UTC, holds until `changes[i]`, in minutes since 1970. */
export interface ZoneRules {
  offsets: number[];
  changes: number[];
}

/** `GET /zones`: the server's rules for every zone, over the years that plans lie in. */
export interface ZoneTable {
  version: string;
  fromMs: number;
  untilMs: number;
  zones: (ZoneRules & { names: string[] })[];
}

/** The index of the offset that holds at a minute since 1970. */
export function spanAt({ changes }: ZoneRules, minute: number): number {
  let [low, high] = [0, changes.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((changes[middle] ?? Infinity) <= minute) low = middle + 1;
    else high = middle;
  }
  return low;
}
