import type { Device, PhoneDevice } from '@crew-travel/contract/notifications/subscriptions';
import type { Services } from '../platform/services';
import type { Gateway } from './gateway';

export type Gateways = Map<Device['platform'], Gateway>;

const gatewaysOf = new WeakMap<Services, Gateways>();

export function setGateways(services: Services, gateways: Gateways): void {
  gatewaysOf.set(services, gateways);
}

export function gatewayFor(services: Services, platform: Device['platform']): Gateway | undefined {
  return gatewaysOf.get(services)?.get(platform);
}

/** The phones for which the operator has given keys. */
export function phonePlatforms(services: Services): PhoneDevice['platform'][] {
  return (['ios', 'android'] as const).filter((platform) => gatewayFor(services, platform));
}
