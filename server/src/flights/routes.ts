import { idParamsSchema, idSchema, plainDateSchema } from '@crew-travel/contract/common/schemas';
import {
  flightStatusSchema,
  statusByHandSchema,
  type FlightStatus,
} from '@crew-travel/contract/flights/flightStatus';
import { airportCodeSchema, flightNumberSchema } from '@crew-travel/contract/plan/plan';
import { z } from 'zod';
import { forOffice, forPerson } from '../access/routeRules';
import type { Viewer } from '../access/viewer';
import { readingFor } from '../plan/planReading';
import type { Api } from '../platform/api';
import { forbidden } from '../platform/refusal';
import type { Services } from '../platform/services';
import { setStatusByHand } from './changeStatus';
import { flightKeyOf, indexLegs } from '../flightData/legs';
import { scheduleFlightRefresh } from './refresh';
import { openFlightSource } from './source';
import { dropStatusesByHand, scheduledStatus } from '../flightData/statusStore';

/** The first leg of the flight that the viewer is on; for the office, that anyone in the team is. */
async function statusFor(
  services: Services,
  viewer: Viewer,
  flightKey: string,
  from?: string,
): Promise<FlightStatus> {
  const legs = await services.db
    .selectFrom('flightLegs')
    .select(['weekendId', 'itemId'])
    .where('flightKey', '=', flightKey)
    .where('teamId', '=', viewer.teamId)
    .orderBy('departsAt')
    .execute();
  for (const { weekendId, itemId } of legs) {
    const { itemById, statusByItem } = await readingFor(services, viewer, weekendId);
    const item = itemById.get(itemId);
    if (!item || (from && item.from !== from)) continue;
    if (viewer.isOffice || item.assigneeIds.includes(viewer.personId))
      return statusByItem.get(itemId) ?? scheduledStatus(item);
  }
  throw forbidden('That flight is not in your plan on that date.');
}

export function addFlights(api: Api, services: Services): void {
  services.events.on('planChanged', (trx, { before, after }) => indexLegs(trx, before, after));
  services.events.on('weekendDeleting', dropStatusesByHand);
  const source = openFlightSource(services.config.env);
  if (source) scheduleFlightRefresh(services, source);
  const response = { 200: flightStatusSchema };

  api.get(
    '/flights/:iata/status',
    forPerson({
      summary: "A flight's last known status, by its date at the departure airport",
      params: z.object({ iata: flightNumberSchema }),
      querystring: z.object({ date: plainDateSchema, from: airportCodeSchema.optional() }),
      response,
    }),
    ({ viewer, params, query }) =>
      statusFor(services, viewer, flightKeyOf(params.iata, query.date), query.from),
  );

  const byHand = '/weekends/:id/itinerary/:itemId/flight-status';
  const params = idParamsSchema.extend({ itemId: idSchema });

  api.put(
    byHand,
    forOffice({ summary: "Set a flight's status by hand", params, body: statusByHandSchema, response }),
    (request) => setStatusByHand(services, request.viewer, request.params, request.body),
  );

  api.delete(byHand, forOffice({ summary: 'Clear a status set by hand', params, response }), (request) =>
    setStatusByHand(services, request.viewer, request.params, null),
  );
}
