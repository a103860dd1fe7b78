import {
  deviceSchema,
  pushChoiceSchema,
  pushSettingsSchema,
} from '@crew-travel/contract/notifications/subscriptions';
import { doneSchema } from '@crew-travel/contract/common/schemas';
import { outsideServicesSchema } from '@crew-travel/contract/people/people';
import { DONE, type Api } from '../platform/api';
import type { Environment } from '../platform/config';
import type { Services } from '../platform/services';
import { dropDevicesWithTheirOwners, isMuted, registerDevice, setMuted } from './devices';
import { openFcm } from './fcm';
import { pushPlatforms, sendPushesThrough, type Gateways } from './notify';
import { pushPlanChanges } from './planPushes';
import { readPushSettings } from './settings';

async function openGateways(env: Environment): Promise<Gateways> {
  const { apns, fcm } = readPushSettings(env);
  const gateways: Gateways = new Map();
  if (apns) gateways.set('ios', (await import('./apns')).openApns(apns));
  if (fcm) gateways.set('android', openFcm(fcm));
  return gateways;
}

export async function addNotifications(api: Api, services: Services): Promise<void> {
  const { db, config } = services;
  const gateways = await openGateways(config.env);
  api.addHook('onClose', () => Promise.all([...gateways.values()].map((gateway) => gateway.close())));
  sendPushesThrough(services, gateways);
  dropDevicesWithTheirOwners(services);
  pushPlanChanges(services);

  api.post(
    '/me/devices',
    {
      config: { access: 'account' },
      schema: {
        summary: "Register this phone's push token",
        body: deviceSchema,
        response: { 200: doneSchema },
      },
    },
    async ({ viewer, body }) => {
      await registerDevice(services, viewer, body);
      return DONE;
    },
  );

  api.get(
    '/me/notifications',
    {
      config: { access: 'account' },
      schema: { summary: 'Whether the account gets pushes', response: { 200: pushSettingsSchema } },
    },
    async ({ viewer }) => ({
      enabled: !(await isMuted(db, viewer.accountId)),
      platforms: pushPlatforms(services),
    }),
  );

  api.put(
    '/me/notifications',
    {
      config: { access: 'account' },
      schema: {
        summary: "Switch pushes on or off for all of the account's phones",
        body: pushChoiceSchema,
        response: { 200: pushSettingsSchema },
      },
    },
    async ({ viewer, body: { enabled } }) => {
      await setMuted(db, viewer.accountId, !enabled);
      return { enabled, platforms: pushPlatforms(services) };
    },
  );

  api.get(
    '/services',
    {
      config: { access: 'office' },
      schema: { summary: 'What the operator has switched on', response: { 200: outsideServicesSchema } },
    },
    () => ({
      push: gateways.size > 0,
      mail: config.mail !== undefined,
      flightSource: Boolean(config.env.FLIGHT_SOURCE_URL),
    }),
  );
}
