import { FieldError } from '@crew-travel/contract/common/fieldError';
import { readMoment } from '@crew-travel/contract/plan/moments';
import type { Plan } from '@crew-travel/contract/plan/plan';
import type { Operation } from '@crew-travel/contract/plan/planChanges';
import { operationsBetween } from '@crew-travel/contract/plan/planOperations';
import { planAfterSwap, ticketsToReissue, type TicketToReissue } from '@crew-travel/contract/plan/planSwap';

export interface SwapChoices {
  leaverId: string | undefined;
  substituteId: string | undefined;
  span: 'whole' | 'since';
  date: string;
  clock: string;
}

export interface SwapReading {
  errors: Partial<Record<string, string>>;
  /** Set once the choices are complete. */
  outcome?: { operations: Operation[]; tickets: TicketToReissue[] };
}

export function readSwap(
  plan: Plan,
  { leaverId, substituteId, span, date, clock }: SwapChoices,
): SwapReading {
  if (!leaverId) return { errors: { leaverId: 'Choose who drops out.' } };
  if (!substituteId) return { errors: { substituteId: 'Choose who takes over.' } };
  if (span === 'since' && !(date && clock)) return { errors: { since: 'Enter the day and the time.' } };
  try {
    const where = { zone: plan.weekend.timezone, zoneSource: 'weekend' } as const;
    const since = span === 'since' ? readMoment(`${date}T${clock}`, where, 'since').at : null;
    const swap = { leaverId, substituteId, since };
    const operations = operationsBetween(plan, planAfterSwap(plan, swap));
    if (operations.every(({ kind }) => kind === 'member')) {
      const when = since ? 'from that time on' : 'this weekend';
      return {
        errors: { leaverId: `There is nothing to hand over: they have no item, bed or car ${when}.` },
      };
    }
    return { errors: {}, outcome: { operations, tickets: ticketsToReissue(plan, swap) } };
  } catch (error) {
    if (error instanceof FieldError) return { errors: { [error.field]: error.message } };
    throw error;
  }
}
