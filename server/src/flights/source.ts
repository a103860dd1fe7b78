import { freeText } from '@crew-travel/contract/common/schemas';
import { flightStateSchema, type FlightState } from '@crew-travel/contract/flights/flightStatus';
import { readMoment } from '@crew-travel/contract/plan/moments';
import { toInstant } from '@crew-travel/contract/time/time';
import { z } from 'zod';
import type { ReportedLeg } from '../flightData/reportedFacts';
import { outsideUrlSchema } from '../notifications/settings';
import { readSettings, type Environment } from '../platform/config';

const TIMEOUT_MS = 10_000;
const MAX_ANSWER_BYTES = 1024 * 1024;

export type FlightSource = (flightIata: string, date: string, signal: AbortSignal) => Promise<ReportedLeg[]>;

/** Its message is ours and holds none of the source's data, so it may be logged. */
export class SourceFault extends Error {}

function jsonSetting<Value>(schema: z.ZodType<Value>) {
  return z
    .string()
    .default('{}')
    .transform((text, context): unknown => {
      try {
        return JSON.parse(text);
      } catch {
        context.addIssue('use a JSON object');
        return z.NEVER;
      }
    })
    .pipe(schema);
}

const path = (ownName: string) => z.string().default(ownName);

const settingsSchema = z.object({
  FLIGHT_SOURCE_URL: outsideUrlSchema
    .refine(
      (url) => /\{(flight|number)\}/.test(url),
      'put {flight}, or {airline} and {number}, in the address',
    )
    .optional(),
  FLIGHT_SOURCE_HEADERS: jsonSetting(z.record(z.string().regex(/^[\w-]+$/), z.string().regex(/^[ -~]*$/))),
  FLIGHT_SOURCE_FIELDS: jsonSetting(
    z.strictObject({
      legs: path(''),
      from: path('from'),
      status: path('status'),
      departureScheduled: z.string().optional(),
      departureEstimated: path('departureEstimated'),
      departureGate: path('departureGate'),
      arrivalEstimated: path('arrivalEstimated'),
    }),
  ),
  FLIGHT_SOURCE_STATES: jsonSetting(z.record(z.string(), flightStateSchema)),
});
type Fields = z.infer<typeof settingsSchema>['FLIGHT_SOURCE_FIELDS'];

const PLAIN_STATES = {
  onTime: 'onTime',
  delayed: 'delayed',
  cancelled: 'cancelled',
  canceled: 'cancelled',
} as const;

const plainWord = (word: string): string => word.toLowerCase().replace(/[\s_-]/g, '');

const textSchema = z.union([freeText(60), z.number().transform(String)]).nullish();

function valueAt(value: unknown, dottedPath: string): unknown {
  const steps = dottedPath.split('.').filter(Boolean);
  return steps.reduce((inner, step) => (inner as Record<string, unknown> | null | undefined)?.[step], value);
}

/** ISO 8601, with an offset or without, or seconds since 1970. */
function readTime(text: string): string {
  if (/^\d{10}$/.test(text)) return toInstant(Number(text) * 1000);
  const { at, wall } = readMoment(text, { zone: 'UTC', zoneSource: 'chosen' }, 'time');
  return /(Z|[+-]\d\d:?\d\d)$/.test(text) ? at : wall;
}

function utcLabelOf(time: string | null): 'Z' | '+00:00' | null {
  if (time?.endsWith('Z')) return 'Z';
  return /[+-]00:?00$/.test(time ?? '') ? '+00:00' : null;
}

/** Where no path is given for it, the schedule is looked for beside the estimate, and done without if unreadable. */
function scheduleBesideEstimate(leg: unknown, { departureEstimated }: Fields): string | null {
  const beside = departureEstimated.replace('estimated', 'scheduled').replace('Estimated', 'Scheduled');
  const time = beside !== departureEstimated && valueAt(leg, beside);
  return typeof time === 'string' && z.iso.datetime({ local: true, offset: true }).safeParse(time).success
    ? time
    : null;
}

function readLeg(leg: unknown, fields: Fields, states: Map<string, FlightState>): ReportedLeg {
  const read = (field: keyof Fields, parse: (text: string) => string = String): string | null => {
    try {
      const text = textSchema.parse(valueAt(leg, fields[field] ?? field));
      return text ? parse(text) : null;
    } catch {
      throw new SourceFault(`${fields[field] ?? field} could not be read`);
    }
  };
  const word = read('status', plainWord);
  if (!word) throw new SourceFault(`the answer has no ${fields.status}`);
  const guessed = fields.departureScheduled ? null : scheduleBesideEstimate(leg, fields);
  return {
    // A word that nobody has explained is never taken for "on time".
    status: states.get(word) ?? 'scheduled',
    from: read('from', (code) => code.toUpperCase()),
    utcLabel: utcLabelOf(
      read('departureEstimated') ?? guessed ?? read('departureScheduled') ?? read('arrivalEstimated'),
    ),
    departureScheduled: guessed ? readTime(guessed) : read('departureScheduled', readTime),
    departureEstimated: read('departureEstimated', readTime),
    departureGate: read('departureGate'),
    arrivalEstimated: read('arrivalEstimated', readTime),
  };
}

async function boundedJson(answer: Response): Promise<unknown> {
  let bytes = 0;
  const bound = new TransformStream<Uint8Array>({
    transform(chunk, controller) {
      bytes += chunk.length;
      if (bytes > MAX_ANSWER_BYTES) throw new SourceFault('the answer is over 1 MB');
      controller.enqueue(chunk);
    },
  });
  return new Response(answer.body?.pipeThrough(bound)).json();
}

/** The operator's JSON source, if there is one. It throws rather than give an answer that it cannot read. */
export function openFlightSource(env: Environment): FlightSource | undefined {
  const settings = readSettings(settingsSchema, env);
  const {
    FLIGHT_SOURCE_URL: template,
    FLIGHT_SOURCE_HEADERS: headers,
    FLIGHT_SOURCE_FIELDS: fields,
  } = settings;
  if (!template) return undefined;
  const words = Object.entries({ ...PLAIN_STATES, ...settings.FLIGHT_SOURCE_STATES });
  const states = new Map<string, FlightState>(words.map(([word, state]) => [plainWord(word), state]));

  return async (flight, date, signal) => {
    const parts = { flight, date, airline: flight.slice(0, 2), number: flight.slice(2) };
    const url = template.replace(
      /\{(flight|date|airline|number)\}/g,
      (_, name: keyof typeof parts) => parts[name],
    );
    const answer = await fetch(url, {
      headers: { accept: 'application/json', ...headers },
      // A redirect would carry the operator's key to another host.
      redirect: 'manual',
      signal: AbortSignal.any([signal, AbortSignal.timeout(TIMEOUT_MS)]),
    });
    if (!answer.ok) {
      await answer.body?.cancel();
      throw new SourceFault(`the source answered ${answer.status}`);
    }
    const legs = [valueAt(await boundedJson(answer), fields.legs)].flat();
    if (legs.length === 0) throw new SourceFault('the source does not know the flight');
    return legs.map((leg) => readLeg(leg, fields, states));
  };
}
