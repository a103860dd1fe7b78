import { counted } from '@crew-travel/contract/text/counts';
import { mailTransport } from '../mail/sendMail';
import { readPushSettings } from '../notifications/settings';
import type { Services } from '../platform/services';
import { sound, toFix, toNote, type Diagnosis } from './diagnosis';

/** Signs in to the mail server, and sends nothing. */
export async function checkMail({ config: { mail } }: Services): Promise<Diagnosis> {
  if (!mail) {
    return toNote(
      'Not set up, so the office hands out invite and password links itself.',
      'To mail those, and plan changes to people with no push, set SMTP_URL and MAIL_FROM.',
    );
  }
  const { host } = new URL(mail.smtpUrl);
  try {
    await (await mailTransport(mail.smtpUrl)).verify();
    return sound(`${host} lets this server in. No mail was sent.`);
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    return code === 'EAUTH'
      ? toFix(
          `${host} refuses the user or password.`,
          'Correct them in SMTP_URL. Some providers want an app password.',
        )
      : toFix(
          `${host} cannot be used. (${message.trim()})`,
          'Check the host and port in SMTP_URL: smtps:// goes with 465, and smtp:// with 587. Your hosting may block them.',
        );
  }
}

/** Goes by how the last push to each device fared, since a trial one would wake people. */
export async function checkPush({ db, config }: Services): Promise<Diagnosis> {
  const { apns, fcm } = readPushSettings(config.env);
  const devices = await db.selectFrom('devices').select(['platform', 'failedAt']).execute();
  const kinds = [
    { platform: 'web', noun: 'browser', on: true, needs: 'that this server can reach the internet' },
    { platform: 'ios', noun: 'iPhone app', on: Boolean(apns), needs: 'the four APNS_ settings' },
    { platform: 'android', noun: 'Android app', on: Boolean(fcm), needs: 'FCM_SERVICE_ACCOUNT_FILE' },
  ].map((kind) => {
    const own = devices.filter(({ platform }) => platform === kind.platform);
    return { ...kind, all: own.length, failing: own.filter(({ failedAt }) => failedAt || !kind.on).length };
  });

  const troubled = kinds.filter(({ failing }) => failing > 0);
  if (troubled.length > 0) {
    const missed = troubled.map(({ failing, all, noun }) => `${failing} of ${counted(all, noun)}`);
    // While others of its kind get theirs, the fault is that device's.
    return (troubled.some(({ failing, all }) => failing === all) ? toFix : toNote)(
      `Pushes do not reach ${missed.join(', ')}.`,
      `Check ${troubled.map(({ needs }) => needs).join(', and ')}. "journalctl -u crew-travel -g push" has the reasons.`,
    );
  }
  if (devices.length === 0)
    return toNote(
      'Ready, but nobody has allowed notifications yet.',
      'Open the app on a phone, and tap Allow notifications.',
    );
  const reached = kinds.filter(({ on }) => on).map(({ all, noun }) => counted(all, noun));
  return sound(`On for ${reached.join(', ')}, and none is failing.`);
}
