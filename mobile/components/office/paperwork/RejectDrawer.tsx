import { rejectionSchema } from '@crew-travel/contract/paperwork/reviews';
import type { ReactElement } from 'react';
import { TextField } from '@/components/core';
import { FormDrawer } from '@/components/forms/FormDrawer';
import { useCheckedForm } from '@/hooks/useCheckedForm';

interface Props {
  onReject: (rejectReason: string) => Promise<unknown>;
  onClose: () => void;
}

export function RejectDrawer({ onReject, onClose }: Props): ReactElement {
  const form = useCheckedForm({ rejectReason: '' });
  const submit = () => form.submit(rejectionSchema, ({ rejectReason }) => onReject(rejectReason));
  return (
    <FormDrawer
      small
      title="Say why"
      form={form}
      submitLabel="Reject and tell them"
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField label="Reason" multiline autoFocus {...form.text('rejectReason')} />
    </FormDrawer>
  );
}
