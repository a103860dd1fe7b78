import { hash, randomBytes } from 'node:crypto';

/** 32 bytes as base64url. */
export const TOKEN_LENGTH = 43;

/** All that is ever stored of a session, link or feed token. */
export function hashOfToken(token: string): string {
  return hash('sha256', token, 'hex');
}

export function mintToken(): { token: string; hash: string } {
  const token = randomBytes(32).toString('base64url');
  return { token, hash: hashOfToken(token) };
}
