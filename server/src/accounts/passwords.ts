import { hash, verify } from '@node-rs/argon2';

// The same letters can be typed as different code points on different keyboards.
const asTyped = (password: string): string => password.normalize('NFKC');

let decoyHash: Promise<string> | undefined;

/** Argon2id with the library's defaults: 19 MiB and two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(asTyped(password));
}

/** Takes as long for an unknown account as for a known one, so that timing does not tell them apart. */
export async function passwordMatches(
  storedHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  decoyHash ??= hash('decoy');
  return (await verify(storedHash ?? (await decoyHash), asTyped(password))) && Boolean(storedHash);
}
