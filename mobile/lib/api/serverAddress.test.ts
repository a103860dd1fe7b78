import { serverOrigin } from './serverAddress';

test.each([
  [' Travel.Example.com ', 'https://travel.example.com'],
  ['https://travel.example.com:443/weekends/1?x=y', 'https://travel.example.com'],
  ['travel.example.com:8443/', 'https://travel.example.com:8443'],
  ['localhost:4000', 'http://localhost:4000'],
  ['http://127.0.0.1:4000', 'http://127.0.0.1:4000'],
  ['http://[::1]:4000', 'http://[::1]:4000'],
])('%s is %s', (typed, origin) => {
  expect(serverOrigin(typed, false)).toBe(origin);
});

test.each(['http://travel.example.com', 'http://localhost.example.com', 'http://127.0.0.1.example.com'])(
  '%s is refused outside a development build',
  (typed) => {
    expect(() => serverOrigin(typed, false)).toThrow('not encrypted');
    expect(serverOrigin(typed, true)).toBe(typed);
  },
);

test.each(['', 'two words', 'ftp://travel.example.com', 'ilka@team.example'])(
  '"%s" is not a server',
  (typed) => {
    expect(() => serverOrigin(typed, true)).toThrow('Enter your team’s server');
  },
);
