import { FieldError } from '@crew-travel/contract/fieldError';
import type { FlightStatus, StatusByHand } from '@crew-travel/contract/flightStatus';
import type { PlanItem } from '@crew-travel/contract/plan';
import { sameValue } from '@crew-travel/contract/sameValue';
import { useState } from 'react';
import { errorWords, fieldErrors } from '@/lib/api/errors';
import { showToast } from '@/lib/feedback/toast';
import { statusFormOf, statusToSend, type StatusForm } from '@/lib/flightStatus/statusForm';
import { useStatusByHand } from '../api/useAlerts';
import { useUnsavedGuard } from '../useUnsavedGuard';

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
  const [fault, setFault] = useState<FieldError | null>(null);
  const write = useStatusByHand(weekendId, item.id);
  const standing = statusFormOf(item, status);
  const form = typed ?? standing;
  useUnsavedGuard(!sameValue(form, standing));

  function send(byHand: StatusByHand | null): void {
    write.mutate(byHand, {
      onSuccess() {
        setTyped(null);
        showToast(byHand ? 'Status saved' : 'Status cleared');
      },
    });
  }

  const errors = fault ? { [fault.field]: fault.message } : fieldErrors(write.error);
  return {
    form,
    errors,
    failure: write.error && Object.keys(errors).length === 0 ? errorWords(write.error) : undefined,
    busy: write.isPending,
    edit(fields) {
      setTyped({ ...form, ...fields });
      setFault(null);
    },
    save() {
      try {
        send(statusToSend(item, form));
      } catch (error) {
        if (error instanceof FieldError) setFault(error);
        else showToast({ tone: 'error', message: errorWords(error) });
      }
    },
    clear: () => send(null),
  };
}
