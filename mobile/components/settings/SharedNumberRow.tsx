import type { PhoneSharing } from '@crew-travel/contract/people/party';
import { useState, type ReactElement } from 'react';
import { ListRow } from '@/components/core';
import { FormDrawer } from '@/components/forms/FormDrawer';
import { ShareNumberFields } from '@/components/party/ShareNumberFields';
import { usePhoneSharing, useSharePhone } from '@/hooks/api/useParty';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { errorWords } from '@/lib/api/errors';
import { readNumberChoice } from '@/lib/party/numberChoice';

const TITLE = 'Your number';

function NumberForm({ sharing, onClose }: { sharing: PhoneSharing; onClose: () => void }): ReactElement {
  const share = useSharePhone();
  const { sharedPhone, officePhone } = sharing;
  const form = useCheckedForm({ shares: sharedPhone !== '', sharedPhone: sharedPhone || officePhone });
  const submit = () => form.submit(readNumberChoice, share);
  return (
    <FormDrawer small title={TITLE} form={form} submitLabel="Save" onSubmit={submit} onClose={onClose}>
      <ShareNumberFields
        shares={form.values.shares}
        onSwitch={(shares) => form.change({ shares })}
        number={form.text('sharedPhone')}
      />
    </FormDrawer>
  );
}

export function SharedNumberRow(): ReactElement {
  const { data, error } = usePhoneSharing();
  const [open, setOpen] = useState(false);
  if (!data) return <ListRow icon="call" title={TITLE} detail={error ? errorWords(error) : 'Checking…'} />;
  return (
    <>
      <ListRow
        icon="call"
        title={TITLE}
        detail={data.sharedPhone ? `Shared: ${data.sharedPhone}` : 'Not shared with fellow travellers'}
        onPress={() => setOpen(true)}
      />
      {open && <NumberForm sharing={data} onClose={() => setOpen(false)} />}
    </>
  );
}
