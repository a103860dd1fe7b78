import type { Services } from '../platform/services';
import { sound, toFix, toNote, type Diagnosis } from './diagnosis';
import { knock, lacksCertificate, type ShownCertificate } from './knock';

/** Renewal is due with a third of a certificate's life left, so by now it has been failing for a while. */
const LEAST_LIFE_LEFT = 1 / 6;

export function judgeCertificate(certificate: ShownCertificate, nowMs: number, advice: string): Diagnosis {
  const { validFrom, validUntil, refusal } = certificate;
  const lastDay = new Date(validUntil).toISOString().slice(0, 10);
  if (validUntil < nowMs) return toFix(`It ran out on ${lastDay}.`, advice);
  if (refusal) return toFix(`Phones will not trust it (${refusal}).`, advice);
  if (validUntil - nowMs < (validUntil - validFrom) * LEAST_LIFE_LEFT)
    return toFix(`It runs out on ${lastDay}, and has not been renewed.`, advice);
  return sound(`Trusted, and valid until ${lastDay}.`);
}

export async function checkCertificate({ config, clock }: Services): Promise<Diagnosis> {
  const { protocol, hostname } = new URL(config.publicUrl);
  if (protocol !== 'https:')
    return toNote('None, since the address is plain http.', 'Phones need an https PUBLIC_URL.');
  const advice = config.tls
    ? `Put a new one for ${hostname}, with its chain, in TLS_CERT_FILE and TLS_KEY_FILE, and restart the server.`
    : `Caddy gets one once ${hostname} points here and ports 80 and 443 are open. "journalctl -u caddy" says what stops it.`;
  const answer = await knock(`${config.publicUrl}/api/health`);
  if (answer.certificate) return judgeCertificate(answer.certificate, clock.nowMs(), advice);
  return lacksCertificate(answer)
    ? toFix(`There is none for ${hostname}.`, advice)
    : toNote('Not seen, since the address does not answer.', 'See Address.');
}
