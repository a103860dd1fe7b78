import {
  paperFieldsSchema,
  type PaperFields,
  type PaperRequest,
} from '@crew-travel/contract/paperwork/papers';
import type { ReactElement } from 'react';
import { ChoiceField, DateField, Notice, TextField } from '@/components/core';
import { PhotoField } from '@/components/files/PhotoField';
import { FormDrawer } from '@/components/forms/FormDrawer';
import { RefusalNotice } from '@/components/forms/RefusalNotice';
import { usePapers } from '@/hooks/api/usePapers';
import { useActing } from '@/hooks/session/useActing';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useFormFile } from '@/hooks/useFormFile';
import { choicesOf, PAPER_TYPES } from '@/lib/paperwork/words';
import type { QueueEntry } from '@/lib/queue/types';

interface Props {
  request?: PaperRequest;
  /** A paper that the server refused, to put right. */
  refused?: QueueEntry<PaperFields>;
  onClose: () => void;
}

export function PaperForm({ request, refused, onClose }: Props): ReactElement {
  const { person } = useActing();
  const papers = usePapers();
  const earlier = refused?.payload;
  const requestId = request?.id ?? earlier?.requestId;
  const form = useCheckedForm({
    type: request?.type ?? earlier?.type ?? 'passport',
    numberLast4: earlier?.numberLast4 ?? '',
    country: earlier?.country ?? '',
    expiresOn: earlier?.expiresOn ?? '',
    file: 0,
  });
  const photo = useFormFile(form, `paper ${requestId ?? 'new'}`);

  const submit = () =>
    form.submit(
      (values) => paperFieldsSchema.parse({ ...values, expiresOn: values.expiresOn || null, requestId }),
      (fields) => papers.submit(fields, photo.value, refused),
      { file: photo.value || refused ? undefined : 'Add a photo of the paper.' },
    );

  return (
    <FormDrawer
      title={requestId ? PAPER_TYPES[form.values.type].label : 'New paper'}
      label={person.displayName}
      form={form}
      submitLabel="Submit"
      onSubmit={submit}
      onClose={onClose}
    >
      {refused && <RefusalNotice entry={refused} />}
      {request?.rejectReason && (
        <Notice tone="red" title="The last one was rejected" message={request.rejectReason} />
      )}
      {request?.description ? <Notice message={request.description} /> : null}
      <PhotoField
        label="Photo"
        hint={refused ? 'Your photo is kept, unless you add another.' : 'Lay it flat, with no glare.'}
        {...photo}
      />
      {!requestId && <ChoiceField label="Type" options={choicesOf(PAPER_TYPES)} {...form.choice('type')} />}
      <TextField
        label="Last 4 of its number"
        mono
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.text('numberLast4')}
      />
      <TextField label="Country" autoComplete="country" {...form.text('country')} />
      <DateField label="Expiry date" hint="Leave it empty if there is none." {...form.choice('expiresOn')} />
    </FormDrawer>
  );
}
