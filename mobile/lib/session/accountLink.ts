import type { LinkKind } from '@crew-travel/contract/people/accounts';

export interface AccountLink {
  kind: LinkKind;
  token: string;
  /** Missing from a link in the app's own scheme that does not name one. */
  server?: string;
}

const LINK =
  /(?:(https?:\/\/[^\s/]+)\/|crewtravel:\/\/\/?)(invite|reset|setup)\/([\w-]+)(?:\/?\?server=([^\s&]+))?/i;

/** Finds an invite, reset or set-up link, also inside the message that it was pasted with. */
export function findAccountLink(text: string): AccountLink | null {
  const [, origin, kind, token, named] = LINK.exec(text) ?? [];
  if (!kind || !token) return null;
  const server = origin ?? named?.replace(/%3A/gi, ':').replace(/%2F/gi, '/');
  return { kind: kind.toLowerCase() as LinkKind, token, server };
}

/** The same link for a phone whose app was not built for this server's domain. */
export function appLink({ kind, token, server }: Required<AccountLink>): string {
  return `crewtravel://${kind}/${token}?server=${encodeURIComponent(server)}`;
}
