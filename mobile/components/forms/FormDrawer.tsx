import type { ReactElement, ReactNode } from 'react';
import { ActionButton, Notice, Drawer } from '@/components/core';
import type { CheckedForm } from '@/hooks/useCheckedForm';
import { useUnsavedGuard } from '@/hooks/useUnsavedGuard';

interface Props {
  title: string;
  label?: string;
  form: Pick<CheckedForm<unknown>, 'dirty' | 'busy' | 'problem' | 'errors'>;
  submitLabel: string;
  /** The drawer closes when it gives true. */
  onSubmit: () => Promise<boolean> | void;
  onClose: () => void;
  small?: boolean;
  /** Another way to finish, under the main button. */
  otherAction?: ReactNode;
  children: ReactNode;
}

export function FormDrawer({
  form,
  submitLabel,
  onSubmit,
  onClose,
  otherAction,
  ...drawer
}: Props): ReactElement {
  const { mayDiscard } = useUnsavedGuard(form.dirty);
  const problem = Object.keys(form.errors).length > 0 ? 'Check the marked fields.' : form.problem;
  return (
    <Drawer
      {...drawer}
      open
      onClose={async () => (await mayDiscard()) && onClose()}
      footer={
        <>
          {problem && <Notice tone="red" message={problem} />}
          <ActionButton
            label={submitLabel}
            busy={form.busy}
            onPress={async () => (await onSubmit()) === true && onClose()}
          />
          {otherAction}
        </>
      }
    />
  );
}
