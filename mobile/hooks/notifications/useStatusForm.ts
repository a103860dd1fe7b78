import { FieldError } from '@crew-travel/contract/common/fieldError';
import type { FlightStatus, StatusByHand } from '@crew-travel/contract/flights/flightStatus';
import type { PlanItem } from '@crew-travel/contract/plan/plan';
import { sameValue } from '@crew-travel/contract/common/sameValue';
import { useState } from 'react';
import { errorWords, fieldErrors } from '@/lib/api/errors';
import { alertPaths } from '@/lib/api/paths/alerts';
import { boardPaths } from '@/lib/api/paths/board';
import { teamPaths } from '@/lib/api/paths/team';
import { showToast } from '@/lib/feedback/toast';
import { statusFormOf, statusToSend, type StatusForm } from '@/lib/flights/statusForm';
import { useOfficeAction } from '@/hooks/api/useOfficeAction';
import { useUnsavedGuard } from '@/hooks/useUnsavedGuard';

interface StatusEditing {
  form: StatusForm;
  errors: Record<string, string | undefined>;
  /** A failure that belongs to no field. */
  failure: string | undefined;
  busy: boolean;
  edit: (fields: Partial<StatusForm>) => void;
  save: () => void;
  clear: () => void;
}

export function useStatusForm(
  weekendId: string,
  item: PlanItem,
  status: FlightStatus | undefined,
): StatusEditing {
  const [typed, setTyped] = useState<StatusForm | null>(null);
  const [fault, setFault] = useState<unknown>();
  const { write, busy } = useOfficeAction(boardPaths.plan(weekendId), teamPaths.findings(weekendId));
  const standing = statusFormOf(item, status);
  const form = typed ?? standing;
  useUnsavedGuard(!sameValue(form, standing));

  async function send(read: () => StatusByHand | null): Promise<void> {
    const path = alertPaths.statusByHand(weekendId, item.id);
    setFault(undefined);
    try {
      const byHand = read();
      await write((api) => (byHand ? api.put(path, byHand) : api.delete(path)));
      setTyped(null);
      showToast(byHand ? 'Status saved' : 'Status cleared');
    } catch (error) {
      setFault(error);
    }
  }

  const errors = fault instanceof FieldError ? { [fault.field]: fault.message } : fieldErrors(fault);
  return {
    form,
    errors,
    busy,
    failure: fault && Object.keys(errors).length === 0 ? errorWords(fault) : undefined,
    edit(fields) {
      setTyped({ ...form, ...fields });
      setFault(undefined);
    },
    save: () => void send(() => statusToSend(item, form)),
    clear: () => void send(() => null),
  };
}
