import type { Transporter } from 'nodemailer';
import { inTransaction } from '../platform/database';
import type { Services } from '../platform/services';
import { hintOffice } from '../realtime/hints';

const SMTP_TIMEOUT_MS = 10_000;

export interface Letter {
  subject: string;
  /** What follows the greeting. */
  paragraphs: string[];
}

export async function mailTransport(smtpUrl: string): Promise<Transporter> {
  const { createTransport } = await import('nodemailer');
  return createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
}

/** 550 and above. A lower 5xx is about the server's own sign-in, which its operator can mend. */
function isRefusedForGood(error: unknown): boolean {
  return error instanceof Error && 'responseCode' in error && Number(error.responseCode) >= 550;
}

/** Call it from a job: it throws when trying again may help. A refusal for good is recorded on the person. */
export async function sendMail(
  services: Services,
  userId: string,
  { subject, paragraphs }: Letter,
): Promise<void> {
  const { db, config, clock } = services;
  const user = await db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();
  if (!config.mail || !user?.email || user.deactivatedAt) return;
  const { email, displayName, teamId } = user;
  const transport = await mailTransport(config.mail.smtpUrl);
  let mailRefusedAt: string | null = null;
  try {
    await transport.sendMail({
      from: config.mail.from,
      to: { name: displayName, address: email },
      subject,
      text: [`Hello ${displayName},`, ...paragraphs].join('\n\n'),
      // Spares the office everyone's out-of-office replies.
      headers: { 'Auto-Submitted': 'auto-generated' },
    });
  } catch (error) {
    if (!isRefusedForGood(error)) throw error;
    services.log.warn('mail refused');
    mailRefusedAt = clock.instant();
  }
  if (mailRefusedAt === user.mailRefusedAt) return;
  await inTransaction(db, async (trx) => {
    await trx
      .updateTable('users')
      .set({ mailRefusedAt })
      .where('id', '=', userId)
      .where('email', '=', email)
      .execute();
    hintOffice(services, trx, teamId, { topic: 'people' });
  });
}
