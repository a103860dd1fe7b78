import { systemLinks } from '@/testing/phoneLinks';
import { runtime } from '@/lib/runtime';
import { sessionClosed, sessionOpened } from '@/store/slices/sessionSlice';
import { launchUrl, noteLinkUsed, serverOfLink } from './launchUrl';

const INVITE = 'https://travel.example.com/invite/first-token';

test('a link is followed once, whether it started the app or came while it ran', () => {
  systemLinks.start(INVITE);
  expect([launchUrl(), launchUrl()]).toEqual([INVITE, null]);
  expect(serverOfLink('first-token')).toBe('https://travel.example.com');
  systemLinks.open(INVITE);
  expect(launchUrl()).toBeNull();
});

test('a used invite with which the system starts the app again is passed over, until a sign-out', () => {
  const startedWith = (link: string) => (systemLinks.start(link), launchUrl());
  const account = { user: { id: 'ilka' }, represented: [] };
  runtime.store.dispatch(sessionOpened({ server: 'https://travel.example.com', account, token: 'session' }));
  noteLinkUsed('first-token');
  const another = INVITE.replace('first', 'second');
  expect([startedWith(INVITE), startedWith(another)]).toEqual([null, another]);
  runtime.store.dispatch(sessionClosed({ deactivated: false }));
  expect(startedWith(INVITE)).toBe(INVITE);
});
