import { randomBytes } from 'node:crypto';
import { EPOCH_HEADER } from '@crew-travel/contract/common/protocol';
import { isLocalOnly, type Config } from '../platform/config';
import type { Services } from '../platform/services';
import { sound, toFix, toNote, type Diagnosis } from './diagnosis';
import { knock, lacksCertificate, type KnockAnswer } from './knock';

const START_SERVER =
  'Run "systemctl restart crew-travel". If it stops again, "journalctl -u crew-travel" says why.';

function whyNoAnswer(config: Config, answer: KnockAnswer): Diagnosis {
  const { publicUrl, behindProxy } = config;
  const { hostname, protocol, port } = new URL(publicUrl);
  if (answer.failure === 'ENOTFOUND' || answer.failure === 'EAI_AGAIN')
    return toFix(
      `The name ${hostname} is not known.`,
      'Point its DNS record at this server, or correct PUBLIC_URL.',
    );
  if (lacksCertificate(answer)) return toFix(`${publicUrl} does not answer in https.`, 'See Certificate.');
  return toFix(
    `Nothing answers at ${publicUrl} (${answer.failure}).`,
    behindProxy && protocol === 'https:'
      ? `Run "systemctl restart caddy". Check that ${hostname} points at this server, and that port ${port || 443} is open.`
      : START_SERVER,
  );
}

async function passesSockets(publicUrl: string): Promise<boolean> {
  const { status } = await knock(`${publicUrl}/socket.io/?EIO=4&transport=websocket`, {
    connection: 'Upgrade',
    upgrade: 'websocket',
    'sec-websocket-version': '13',
    'sec-websocket-key': randomBytes(16).toString('base64'),
  });
  return status === 101;
}

/** Goes the way that a phone does: by the public address, through the proxy. */
export async function checkAddress({ config, epoch }: Services): Promise<Diagnosis> {
  const { publicUrl, port } = config;
  const answer = await knock(`${publicUrl}/api/health`);
  if (!answer.status) return whyNoAnswer(config, answer);

  const servedEpoch = answer.headers?.[EPOCH_HEADER.toLowerCase()];
  const checkProxy = `Check PUBLIC_URL, and that the proxy passes that name to port ${port}.`;
  if (!servedEpoch && answer.status >= 502)
    return toFix(`The proxy at ${publicUrl} cannot reach the server.`, `${START_SERVER} ${checkProxy}`);
  if (!servedEpoch) return toFix(`Something other than Crew Travel answers at ${publicUrl}.`, checkProxy);
  if (servedEpoch !== epoch) {
    return toFix(
      `The server at ${publicUrl} has other data than this command.`,
      'Check PUBLIC_URL, give both the same DATA_DIR or DATABASE_URL, and restart the server.',
    );
  }
  if (answer.status !== 200) {
    return toFix(
      `The server at ${publicUrl} reports a fault (${answer.status}).`,
      'See Disk and Files, or "journalctl -u crew-travel".',
    );
  }
  if (!(await passesSockets(publicUrl)))
    return toFix(`Chat and live changes do not get through ${publicUrl}.`, 'Have the proxy pass WebSockets.');
  return isLocalOnly(config)
    ? toNote(
        `${publicUrl} answers, but only on this computer.`,
        'For phones, set PUBLIC_URL to a public https address.',
      )
    : sound(`${publicUrl} reaches this server, live changes included.`);
}
