import {
  credentialsSchema,
  forgottenPasswordSchema,
  identitySchema,
  inviteAcceptanceSchema,
  linkHolderSchema,
  linkPasswordSchema,
  linkQuestionSchema,
  passwordChangeSchema,
  serverOfferSchema,
  signedInSchema,
  teamSetupSchema,
} from '@crew-travel/contract/people/accounts';
import { doneSchema } from '@crew-travel/contract/common/schemas';
import { MINUTE_MS } from '@crew-travel/contract/time/time';
import { forAccount, forAnyone } from '../access/routeRules';
import { clearExpiredRateLimits } from '../platform/rateLimits';
import { DONE, type Api } from '../platform/api';
import type { Services } from '../platform/services';
import { forgetEndedPassword, restoreNotice } from './afterRestore';
import { askForResetLink, FORGOTTEN_PASSWORD_JOB, mailResetLink } from './forgottenPassword';
import { callerOf, recogniseOwner } from './guessing';
import { mailLink } from './linkMail';
import { MAIL_LINK_JOB, requireLiveLink } from './links';
import { setUpTeam } from './newAccounts';
import { serverOfferOf } from './phoneApps';
import { closeExpiredSockets, identityOf, signOut } from './sessions';
import { changePassword, signIn, signInByLink } from './signIn';

const SWEEP_MS = 10 * MINUTE_MS;

export function addAccounts(api: Api, services: Services): void {
  const { db, jobs, events } = services;
  const signedIn = { 200: signedInSchema };
  const offer = serverOfferOf(services.config);

  events.on('passwordReset', forgetEndedPassword);
  events.on('personDeactivated', forgetEndedPassword);
  jobs.handle<{ tokenHash: string }>(MAIL_LINK_JOB, ({ tokenHash }) => mailLink(services, tokenHash));
  jobs.handle<string>(FORGOTTEN_PASSWORD_JOB, (userId) => mailResetLink(services, userId));
  jobs.every('sweepAccounts', SWEEP_MS, async () => {
    await closeExpiredSockets(services, 2 * SWEEP_MS);
    await clearExpiredRateLimits(services);
  });

  api.post(
    '/auth/login',
    forAnyone({ summary: 'Sign in', body: credentialsSchema, response: signedIn }),
    (request) => signIn(services, request.body, callerOf(request)),
  );

  api.post(
    '/auth/accept-invite',
    forAnyone({ summary: 'Accept an invite', body: inviteAcceptanceSchema, response: signedIn }),
    (request) => signInByLink(services, 'invite', request.body, callerOf(request)),
  );

  api.post(
    '/auth/reset-password',
    forAnyone({ summary: 'Use a reset link', body: linkPasswordSchema, response: signedIn }),
    (request) => signInByLink(services, 'reset', request.body, callerOf(request)),
  );

  api.get(
    '/auth/offer',
    forAnyone({ summary: 'Whether there is mail, and a phone app', response: { 200: serverOfferSchema } }),
    async () => ({ ...offer, notice: await restoreNotice(services) }),
  );

  api.post(
    '/auth/forgot-password',
    forAnyone({
      summary: 'Ask for a reset link by mail',
      body: forgottenPasswordSchema,
      response: { 200: doneSchema },
    }),
    async ({ body, ip }) => {
      await askForResetLink(services, body.email, ip);
      return DONE;
    },
  );

  api.post(
    '/auth/setup',
    forAnyone({ summary: 'Set up the first team', body: teamSetupSchema, response: signedIn }),
    async (request) => {
      const first = await setUpTeam(services, request.body);
      await recogniseOwner(services, first.user.email, callerOf(request));
      return first;
    },
  );

  api.post(
    '/auth/link',
    forAnyone({
      summary: 'See whom a link is for',
      body: linkQuestionSchema,
      response: { 200: linkHolderSchema },
    }),
    async ({ body }) => {
      const { userId } = await requireLiveLink(services, db, body.kind, body.token);
      if (!userId) return { email: null, displayName: null, teamName: null };
      const { user, team } = await identityOf(db, userId);
      return { email: user.email, displayName: user.displayName, teamName: team.name };
    },
  );

  api.post(
    '/auth/logout',
    forAccount({ summary: 'End this session', response: { 200: doneSchema } }),
    async ({ viewer }) => {
      await signOut(services, viewer.sessionId);
      return DONE;
    },
  );

  api.get(
    '/me',
    forAccount({ summary: 'The account, its team and its drivers', response: { 200: identitySchema } }),
    ({ viewer }) => identityOf(db, viewer.accountId),
  );

  api.post(
    '/me/password',
    forAccount({ summary: 'Change the password', body: passwordChangeSchema, response: { 200: doneSchema } }),
    async (request) => {
      await changePassword(services, request.viewer, request.body, callerOf(request));
      return DONE;
    },
  );
}
