import type { LinkKind } from '@crew-travel/contract/people/accounts';
import { hashOfToken, TOKEN_LENGTH } from '../access/tokens';
import type { Db } from '../platform/database';
import { Refusal } from '../platform/refusal';

export type LinkEnding = 'linkReplaced' | 'linkRevoked' | 'linkEndedByRestore';

declare module '../platform/tables' {
  interface Tables {
    /** All that is kept of a link that was ended before its time, so that its holder can be told why. */
    endedLinks: { tokenHash: string; reason: LinkEnding };
  }
}

const WHEN_EXPIRED: Record<LinkKind, string> = {
  invite: 'Invite expired, ask your coordinator',
  reset: 'This reset link has expired. Ask your coordinator for a new one.',
  setup: 'This set-up link has expired. Restart the server to print a new one.',
};

export const ENDED_BY_RESTORE = 'The server was restored from a backup, which ended all earlier links.';

type Cause = LinkEnding | 'linkUsed' | 'linkExpired' | 'linkCutShort' | 'linkUnknown';

export function deadLink(kind: LinkKind, cause: Cause): Refusal {
  const it = kind === 'invite' ? 'This invite' : 'This link';
  const messages: Record<Cause, string> = {
    linkExpired: WHEN_EXPIRED[kind],
    linkUsed: `${it} has already been used. Sign in with the password that you chose.`,
    linkReplaced: `${it} was replaced by a newer one. Open the latest link that you were sent.`,
    linkRevoked: `${it} was revoked. Ask your coordinator if you still need one.`,
    linkEndedByRestore: `${ENDED_BY_RESTORE} Ask your coordinator for a new one.`,
    linkCutShort: 'This link was cut short. Copy the whole of it from the message, and open it again.',
    linkUnknown: 'This server does not know this link. Check that it was copied exactly.',
  };
  return new Refusal(410, cause, messages[cause]);
}

export async function wasEndedByRestore(db: Db, token: string): Promise<boolean> {
  return (await whyNoSuchLink(db, token)) === 'linkEndedByRestore';
}

export async function whyNoSuchLink(db: Db, token: string): Promise<Cause> {
  if (token.replace(/[^\w-]/g, '').length < TOKEN_LENGTH) return 'linkCutShort';
  const ended = db.selectFrom('endedLinks').select('reason').where('tokenHash', '=', hashOfToken(token));
  return (await ended.executeTakeFirst())?.reason ?? 'linkUnknown';
}
