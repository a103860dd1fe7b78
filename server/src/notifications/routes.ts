import {
  deviceSchema,
  pushChoiceSchema,
  pushSettingsSchema,
  type PushSettings,
} from '@crew-travel/contract/notifications/subscriptions';
import { doneSchema } from '@crew-travel/contract/common/schemas';
import { outsideServicesSchema } from '@crew-travel/contract/people/people';
import { forAccount, forOffice } from '../access/routeRules';
import { DONE, type Api } from '../platform/api';
import { isLocalOnly } from '../platform/config';
import { inTransaction } from '../platform/database';
import type { Services } from '../platform/services';
import { remindBrowsers } from './browserReminders';
import { checkSubscription } from './browserSubscriptions';
import { chaseUnacknowledged } from './chasing';
import { dropDevicesWithTheirOwners, isMuted, registerDevice, setMuted } from './devices';
import { openFcm } from './fcm';
import { phonePlatforms, setGateways, type Gateways } from './gateways';
import { sendNotifications } from './delivery';
import { tellOfPlanChanges } from './planBursts';
import { mailPlanNews } from './planMail';
import { readPushSettings } from './settings';
import { openWebPush, webPushKeys } from './webPush';

export async function addNotifications(api: Api, services: Services): Promise<void> {
  const { db, config } = services;
  const { apns, fcm, webPushOrigins } = readPushSettings(config.env);
  const gateways: Gateways = new Map([['web', openWebPush(services, webPushOrigins)]]);
  if (apns) gateways.set('ios', (await import('./apns')).openApns(apns));
  if (fcm) gateways.set('android', openFcm(fcm));
  api.addHook('onClose', () => Promise.all([...gateways.values()].map((gateway) => gateway.close())));
  setGateways(services, gateways);
  sendNotifications(services);
  dropDevicesWithTheirOwners(services);
  tellOfPlanChanges(services);
  mailPlanNews(services);
  chaseUnacknowledged(services);
  remindBrowsers(services);

  const mail = config.mail !== undefined;
  const settingsOf = async (accountId: string): Promise<PushSettings> => ({
    enabled: !(await isMuted(db, accountId)),
    platforms: phonePlatforms(services),
    webPushKey: (await webPushKeys(db)).publicKey,
    mail,
  });

  api.post(
    '/me/devices',
    forAccount({
      summary: "Register this phone's push token, or this browser's subscription",
      body: deviceSchema,
      response: { 200: doneSchema },
    }),
    async ({ viewer, body }) => {
      if (body.platform === 'web') checkSubscription(body.subscription, webPushOrigins);
      await registerDevice(services, viewer, body);
      return DONE;
    },
  );

  api.get(
    '/me/notifications',
    forAccount({ summary: 'Whether the account gets pushes', response: { 200: pushSettingsSchema } }),
    ({ viewer }) => settingsOf(viewer.accountId),
  );

  api.put(
    '/me/notifications',
    forAccount({
      summary: "Switch the account's pushes and mailed news on or off",
      body: pushChoiceSchema,
      response: { 200: pushSettingsSchema },
    }),
    async ({ viewer, body: { enabled } }) => {
      await inTransaction(db, (trx) => setMuted(trx, viewer.accountId, !enabled));
      return settingsOf(viewer.accountId);
    },
  );

  api.get(
    '/services',
    forOffice({ summary: 'What the operator has switched on', response: { 200: outsideServicesSchema } }),
    () => ({
      push: gateways.size > 0,
      mail,
      localOnly: isLocalOnly(config),
      flightSource: Boolean(config.env.FLIGHT_SOURCE_URL),
    }),
  );
}
