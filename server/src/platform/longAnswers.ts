import { z } from 'zod';
import type { Api } from './api';
import { mapYielding } from './yieldToRequests';

const MOST_ROWS_CHECKED_AT_ONCE = 1000;

const isLong = (value: unknown): value is unknown[] =>
  Array.isArray(value) && value.length > MOST_ROWS_CHECKED_AT_ONCE;

/** What `schema.parse` gives, with requests served between the rows of each long list. */
async function parseYielding(schema: z.core.$ZodType, value: object): Promise<unknown> {
  if (schema instanceof z.ZodArray && isLong(value))
    return mapYielding(value, (row) => z.parse(schema.element, row));
  if (!(schema instanceof z.ZodObject)) return z.parse(schema, value);
  const lists = Object.entries(value).filter(([name, list]) => isLong(list) && name in schema.shape);
  const firstRows = Object.fromEntries(lists.map(([name, list]) => [name, list.slice(0, 1)]));
  const parsed = schema.parse({ ...value, ...firstRows });
  for (const [name, list] of lists) parsed[name] = await parseYielding(schema.shape[name], list);
  return parsed;
}

/** Every answer passes through its route's schema, which for thousands of rows would hold the thread. */
export function checkLongAnswersInTurns(api: Api): void {
  api.addHook<object | null>('preSerialization', async (request, reply, answer) => {
    if (!answer || !(isLong(answer) || Object.values(answer).some(isLong))) return answer;
    const schemas = request.routeOptions.schema?.response as Record<number, z.ZodType> | undefined;
    const schema = schemas?.[reply.statusCode];
    if (!schema) return answer;
    const parsed = await parseYielding(schema, answer);
    reply.serializer(JSON.stringify);
    return parsed;
  });
}
