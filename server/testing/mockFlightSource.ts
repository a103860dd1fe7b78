import { createServer } from 'node:http';
import type { Environment } from '../src/platform/config';
import { listenOnLoopback } from './push/mockService';

export interface MockFlightSource {
  /** Settings that point a server at it, with a mapping of its vendor-like answers. */
  env: Environment;
  /** "BA389 2027-07-01" for each request, in order. */
  requests: string[];
  /** Sets a flight's answer: its legs, an HTTP status, a body as it is, or "hang up". */
  answer(flight: string, answer: object[] | number | string): void;
  stop(): Promise<void>;
}

/** A JSON flight source on loopback that demands its key. */
export async function startMockFlightSource(): Promise<MockFlightSource> {
  const answers = new Map<string, object[] | number | string>();
  const requests: string[] = [];
  const server = createServer((request, response) => {
    const [, flight = '', date] = /^\/flights\/(\w+)\?on=(.*)$/.exec(request.url ?? '') ?? [];
    requests.push(`${flight} ${date}`);
    const answer = request.headers['x-api-key'] === 'sample-key' ? (answers.get(flight) ?? []) : 401;
    if (answer === 'hang up') response.destroy();
    else if (typeof answer === 'number') response.writeHead(answer).end();
    else response.end(typeof answer === 'string' ? answer : JSON.stringify({ data: answer }));
  });
  const { url, stop } = await listenOnLoopback(server);
  const env = {
    FLIGHT_SOURCE_URL: `${url}/flights/{flight}?on={date}`,
    FLIGHT_SOURCE_HEADERS: JSON.stringify({ 'x-api-key': 'sample-key' }),
    FLIGHT_SOURCE_STATES: JSON.stringify({ expected: 'onTime' }),
    FLIGHT_SOURCE_FIELDS: JSON.stringify({
      legs: 'data',
      status: 'state',
      from: 'departure.iata',
      departureEstimated: 'departure.estimated',
      departureGate: 'departure.gate',
      arrivalEstimated: 'arrival.estimated',
    }),
  };
  return { env, requests, stop, answer: (flight, answer) => void answers.set(flight, answer) };
}
