import type { ReactElement, ReactNode } from 'react';
import { ActionButton, Notice, Sheet } from '@/components/core';
import { useUnsavedGuard } from '@/hooks/useUnsavedGuard';

interface Props {
  title: string;
  label?: string;
  form: { dirty: boolean; busy: boolean; problem: string | undefined };
  submitLabel: string;
  /** The sheet closes when it gives true. */
  onSubmit: () => Promise<boolean>;
  onClose: () => void;
  small?: boolean;
  children: ReactNode;
}

export function FormSheet({ form, submitLabel, onSubmit, onClose, ...sheet }: Props): ReactElement {
  const { mayDiscard } = useUnsavedGuard(form.dirty);
  return (
    <Sheet
      {...sheet}
      open
      onClose={async () => (await mayDiscard()) && onClose()}
      footer={
        <>
          {form.problem && <Notice tone="red" message={form.problem} />}
          <ActionButton
            label={submitLabel}
            busy={form.busy}
            onPress={async () => (await onSubmit()) && onClose()}
          />
        </>
      }
    />
  );
}
