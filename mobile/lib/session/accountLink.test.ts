import { appLink, findAccountLink } from './accountLink';

const link = { kind: 'invite', token: 'aB3_x-9', server: 'https://travel.example.com:8443' } as const;

test.each([
  'https://travel.example.com:8443/invite/aB3_x-9',
  '  Hi Ilka, join us: <https://travel.example.com:8443/invite/aB3_x-9>.\nSee you there',
  'https://travel.example.com:8443/invite/aB3_x-9/?utm_source=mail',
  appLink(link),
])('finds the link in %j', (pasted) => {
  expect(findAccountLink(pasted)).toEqual(link);
});

test.each(['', 'aB3_x-9', 'https://travel.example.com/weekends/1', 'https://travel.example.com/invite/'])(
  'finds none in %j',
  (pasted) => {
    expect(findAccountLink(pasted)).toBeNull();
  },
);
