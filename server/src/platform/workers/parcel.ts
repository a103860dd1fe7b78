import { deserialize, serialize } from 'node:v8';
import { inBatches } from '../database';
import { mapYielding } from '../yieldToRequests';

const ROWS_IN_A_SLICE = 500;
/** Reaches the items of a plan in a list of neighbours. */
const DEEPEST_LIST = 3;

type List = unknown[] | Map<unknown, unknown>;

/**
 * A value on its way to another thread, as `v8.serialize` writes it: a plain message would turn each Buffer into a
 * Uint8Array. Long lists go in slices, between which requests are served, so their rows arrive as separate copies.
 */
export interface Parcel {
  /** The value with its long lists emptied, and those empty lists. */
  shell: Uint8Array;
  slices: { list: number; rows: Uint8Array }[];
}

export async function pack(value: unknown): Promise<Parcel> {
  const emptied = new Map<List, List>();

  function shellOf(part: unknown, depth: number): unknown {
    const isList = Array.isArray(part) || part instanceof Map;
    if (isList && (part instanceof Map ? part.size : part.length) > 2 * ROWS_IN_A_SLICE) {
      if (!emptied.has(part)) emptied.set(part, part instanceof Map ? new Map() : []);
      return emptied.get(part);
    }
    if (depth === DEEPEST_LIST || !(Array.isArray(part) || part?.constructor === Object)) return part;
    const entries = Object.entries(part).map(([key, inner]) => [key, shellOf(inner, depth + 1)] as const);
    if (entries.every(([key, inner]) => Object.is(inner, Reflect.get(part, key)))) return part;
    return Array.isArray(part) ? entries.map(([, inner]) => inner) : Object.fromEntries(entries);
  }

  const shell = serialize([shellOf(value, 0), [...emptied.values()]]);
  const batches = [...emptied.keys()].flatMap((whole, list) =>
    inBatches([...whole], ROWS_IN_A_SLICE).map((rows) => ({ list, rows })),
  );
  return { shell, slices: await mapYielding(batches, ({ list, rows }) => ({ list, rows: serialize(rows) })) };
}

export async function unpack({ shell, slices }: Parcel): Promise<unknown> {
  const [value, lists] = deserialize(shell) as [unknown, List[]];
  await mapYielding(slices, (slice) => {
    const [list, rows] = [lists[slice.list]!, deserialize(slice.rows)];
    if (Array.isArray(list)) list.push(...rows);
    else for (const [key, row] of rows) list.set(key, row);
  });
  return value;
}
