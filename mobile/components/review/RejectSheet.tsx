import { rejectionSchema } from '@crew-travel/contract/reviews';
import type { ReactElement } from 'react';
import { TextField } from '@/components/core';
import { FormSheet } from '@/components/forms/FormSheet';
import { useCheckedForm } from '@/hooks/useCheckedForm';

interface Props {
  onReject: (rejectReason: string) => Promise<unknown>;
  onClose: () => void;
}

export function RejectSheet({ onReject, onClose }: Props): ReactElement {
  const form = useCheckedForm({ rejectReason: '' });
  const submit = () =>
    form.submit(rejectionSchema, form.values, ({ rejectReason }) => onReject(rejectReason));
  return (
    <FormSheet
      small
      title="Say why"
      form={form}
      submitLabel="Reject and tell them"
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField label="Reason" multiline autoFocus {...form.text('rejectReason')} />
    </FormSheet>
  );
}
