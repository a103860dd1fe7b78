import type { FlightStatus } from '@crew-travel/contract/flightStatus';
import type { Plan } from '@crew-travel/contract/plan';
import type { Db } from '../platform/database';

export async function flightStatusByItem(_db: Db, _plan: Plan): Promise<Map<string, FlightStatus>> {
  return new Map();
}
