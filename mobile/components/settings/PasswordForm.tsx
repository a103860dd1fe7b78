import { MIN_PASSWORD_LENGTH, passwordChangeSchema } from '@crew-travel/contract/people/accounts';
import type { ReactElement } from 'react';
import { PasswordField } from '@/components/auth/PasswordField';
import { FormDrawer } from '@/components/forms/FormDrawer';
import { usePasswordChange } from '@/hooks/api/useAccounts';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { showToast } from '@/lib/feedback/toast';

export function PasswordForm({ onClose }: { onClose: () => void }): ReactElement {
  const changePassword = usePasswordChange();
  const form = useCheckedForm({ currentPassword: '', password: '' });
  const submit = () =>
    form.submit(passwordChangeSchema, (change) =>
      changePassword(change).then(() => showToast('Password changed')),
    );
  return (
    <FormDrawer
      small
      title="Change password"
      form={form}
      submitLabel="Save"
      onSubmit={submit}
      onClose={onClose}
    >
      <PasswordField label="Current password" {...form.text('currentPassword')} />
      <PasswordField
        isNew
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters. Your other devices are signed out.`}
        {...form.text('password')}
      />
    </FormDrawer>
  );
}
