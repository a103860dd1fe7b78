import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { badValuesFor, spoiledCopies } from '../testing/badValues';
import { newClaim } from '../testing/testFiles';
import { startTestServer } from '../testing/testServer';
import { newItem, newMember, newOffice, newWeekend } from '../testing/testTeam';

// Each route's valid request, from the route walk, is spoiled in the ways that its OpenAPI entry suggests.

const SEED = 2027;
const REQUESTS_PER_ROUTE = Number(process.env.BAD_REQUESTS_PER_ROUTE ?? 25);
const SECRET = 'Other9TeamSecret';
const INTERNALS = /node_modules|\.ts:\d|SQLITE_|syntax error|violates|passwordHash|\$argon2/;

const walks = import.meta.glob('./**/*.walk.ts', { eager: true, import: 'expectations' });
const expectations = Object.assign({}, ...Object.values(walks));

let server, paths, strangersIds;

beforeAll(async () => {
  server = await startTestServer();
  ({ paths } = await server.nobody.get('/openapi.json'));
  const stranger = await newOffice(server, SECRET);
  const weekend = await newWeekend(stranger, { name: SECRET });
  const item = await newItem(stranger, weekend.id, { title: SECRET, assigneeIds: [stranger.id] });
  const claim = await newClaim(stranger, weekend.id, { note: SECRET });
  strangersIds = [stranger.id, weekend.id, item.id, claim.id, claim.receiptUrl];
});
afterAll(() => server.discard());

async function smallWorld() {
  const office = await newOffice(server);
  const [crew, otherCrew] = await Promise.all([
    newMember(office, 'Ilka Varga'),
    newMember(office, 'Imre Varga'),
  ]);
  const manager = await newMember(office, 'Mara Lind', { role: 'manager', representedUserIds: [crew.id] });
  const weekend = await newWeekend(office);
  const flight = { type: 'flight', startAt: '2027-07-01T09:00', flightIata: 'BA389', from: 'BRU' };
  const item = await newItem(office, weekend.id, { ...flight, assigneeIds: [crew.id] });
  return { server, office, crew, otherCrew, manager, weekend, item };
}

const inAddress = (value) => encodeURIComponent(String(value).toWellFormed());

function badRequests(method, pattern, valid) {
  const { parameters = [], requestBody } =
    paths[`/api${pattern.replace(/:(\w+)/g, '{$1}')}`][method.toLowerCase()];
  const [address, query] = valid.path.replace(/^\/api/, '').split('?');
  const spoiledParameters = parameters.flatMap(({ name, in: where, schema }) =>
    badValuesFor(schema, strangersIds).map((value) => {
      const search = new URLSearchParams(query);
      const steps = address.split('/');
      if (where === 'query') search.set(name, String(value));
      else steps[pattern.split('/').indexOf(`:${name}`)] = inAddress(value);
      return { ...valid, path: `${steps.join('/')}?${search}` };
    }),
  );
  const schema = requestBody?.content['application/json']?.schema;
  const bodies =
    valid.body instanceof FormData
      ? [undefined, {}, new FormData()]
      : spoiledCopies(valid.body, schema, strangersIds);
  const headers = [
    ...['text/plain', 'multipart/form-data', 'multipart/form-data; boundary=none'].map((type) => ({
      'content-type': type,
    })),
    ...['nobody', strangersIds[0]].map((id) => ({ 'x-acting-as': id })),
  ];
  const generated = [
    ...spoiledParameters,
    ...(method === 'GET' ? [] : bodies.map((body) => ({ ...valid, body }))),
  ];
  const [chosen] = fc.sample(fc.shuffledSubarray(generated, { minLength: generated.length }), {
    seed: SEED,
    numRuns: 1,
  });
  return [...headers.map((extra) => ({ ...valid, headers: extra })), ...chosen.slice(0, REQUESTS_PER_ROUTE)];
}

test.each(Object.keys(expectations))(
  '%s gives no 500, no leak and no hang',
  async (route) => {
    const { allowed, request } = expectations[route];
    const [method, pattern] = route.split(' ');
    const world = await smallWorld();
    const caller = allowed.includes('crew') ? world.crew : world.office;
    const path = pattern.replace(':id', world.weekend.id).replace(':itemId', world.item.id);
    const valid = { path, ...(await request?.(world, caller)) };

    const faults = [];
    for (const bad of badRequests(method, pattern, valid)) {
      const { status, body, bytes } = await caller.send(method, bad.path, bad.body, bad.headers);
      const text = bytes.toString();
      // A personal link is opened by a person, and so explains itself in a page.
      const unexplained =
        status >= 400 && !(body.code && body.message) && !text.includes('This link has ended');
      const leaks = text.includes(SECRET) || (route !== 'GET /openapi.json' && INTERNALS.test(text));
      if (status >= 500 || unexplained || leaks) {
        faults.push(
          `${JSON.stringify(bad, (_, part) => (typeof part === 'string' ? part.slice(0, 120) : part)).slice(0, 700)} gave ${status} ${text.slice(0, 120)}`,
        );
      }
    }
    expect(faults).toEqual([]);
  },
  120_000,
);
