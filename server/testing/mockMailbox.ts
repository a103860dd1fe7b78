import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
}

export interface MockMailbox {
  env: { SMTP_URL: string; MAIL_FROM: string };
  /** Oldest first. */
  mailsTo(address: string): ReceivedMail[];
  /** How often a mail to this address was offered, whether or not it was taken. */
  triesFor(address: string): number;
  /** The SMTP code with which each address is refused. */
  refusals: Map<string, number>;
  stop(): Promise<void>;
}

/** An SMTP server on loopback, which demands a sign-in and decodes what it is sent. */
export async function startMockMailbox(): Promise<MockMailbox> {
  const mails: ReceivedMail[] = [];
  const tries: string[] = [];
  const refusals = new Map<string, number>();
  const smtp = new SMTPServer({
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username, password }, _session, done) =>
      password === 'secret' ? done(null, { user: username }) : done(new Error('Wrong password')),
    onRcptTo({ address }, _session, done) {
      tries.push(address);
      const responseCode = refusals.get(address);
      done(responseCode ? Object.assign(new Error('Not taken'), { responseCode }) : null);
    },
    async onData(stream, { envelope }, done) {
      const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
      for (const { address } of envelope.rcptTo) mails.push({ to: address, subject, text });
      done();
    },
  }).on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const { port } = smtp.server.address() as AddressInfo;
  return {
    env: { SMTP_URL: `smtp://travel:secret@127.0.0.1:${port}`, MAIL_FROM: 'travel@team.example' },
    mailsTo: (address) => mails.filter(({ to }) => to === address),
    triesFor: (address) => tries.filter((tried) => tried === address).length,
    refusals,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
