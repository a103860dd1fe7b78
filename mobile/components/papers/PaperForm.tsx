import {
  paperFieldsSchema,
  type Paper,
  type PaperFields,
  type PaperRequest,
} from '@crew-travel/contract/paperwork/papers';
import type { ReactElement } from 'react';
import { ChoiceField, CodeField, Notice, TextField } from '@/components/core';
import { DateField } from '@/components/core/DateField';
import { PhotoField } from '@/components/files/PhotoField';
import { FormDrawer } from '@/components/forms/FormDrawer';
import { RefusalNotice } from '@/components/forms/RefusalNotice';
import { useFileLoader } from '@/hooks/api/useFiles';
import { usePapers } from '@/hooks/api/usePapers';
import { useActing } from '@/hooks/session/useActing';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useFormFile } from '@/hooks/useFormFile';
import { travelPaths } from '@/lib/api/travelPaths';
import { choicesOf, PAPER_TYPES } from '@/lib/paperwork/words';
import type { QueueEntry } from '@/lib/queue/types';

const NO_REQUEST = 'none';

interface Props {
  request?: PaperRequest;
  /** A paper that the server refused, to put right. */
  refused?: QueueEntry<PaperFields>;
  /** A paper that the office rejected, to correct and send as a new one. */
  rejected?: Paper;
  onClose: () => void;
}

export function PaperForm({ request, refused, rejected, onClose }: Props): ReactElement {
  const { person } = useActing();
  const papers = usePapers();
  const loadFile = useFileLoader();
  const earlier = refused?.payload ?? rejected;
  const askedFor = request?.id ?? refused?.payload.requestId;
  const reason = request?.rejectReason ?? rejected?.rejectReason;
  const form = useCheckedForm({
    type: request?.type ?? earlier?.type ?? 'passport',
    numberLast4: earlier?.numberLast4 ?? '',
    country: earlier?.country ?? '',
    expiresOn: earlier?.expiresOn ?? '',
    requestId: '',
    file: 0,
  });
  const photo = useFormFile(form, `paper ${askedFor ?? rejected?.id ?? 'new'}`);
  const open = papers.outstanding.filter(({ type }) => type === form.values.type);
  const answers = [
    ...open.map(({ id, description }) => ({ value: id, label: description || 'The team’s request' })),
    { value: NO_REQUEST, label: 'No request' },
  ];
  const answer = (answers.find(({ value }) => value === form.values.requestId) ?? answers[0])?.value;
  const requestId = askedFor ?? (answer === NO_REQUEST ? undefined : answer);
  const file = async () =>
    photo.value ?? (rejected && loadFile({ ...rejected, list: travelPaths.papers.own }));

  const submit = () =>
    form.submit(
      (values) => paperFieldsSchema.parse({ ...values, expiresOn: values.expiresOn || null, requestId }),
      async (fields) => papers.submit(fields, await file(), refused),
      { file: photo.value || earlier ? undefined : 'Add a photo of the paper.' },
    );

  return (
    <FormDrawer
      title={askedFor ? PAPER_TYPES[form.values.type].label : 'New paper'}
      label={person.displayName}
      form={form}
      submitLabel="Submit"
      onSubmit={submit}
      onClose={onClose}
    >
      {refused && <RefusalNotice entry={refused} />}
      {reason && <Notice tone="red" title="The last one was rejected" message={reason} />}
      {request?.description ? <Notice message={request.description} /> : null}
      <PhotoField
        label="Photo"
        hint={earlier ? 'Your photo is kept, unless you add another.' : 'Lay it flat, with no glare.'}
        {...photo}
      />
      {!askedFor && <ChoiceField label="Type" options={choicesOf(PAPER_TYPES)} {...form.choice('type')} />}
      {!askedFor && open.length > 0 && (
        <ChoiceField label="In answer to" options={answers} {...form.choice('requestId')} value={answer} />
      )}
      <CodeField label="Last 4 of its number" {...form.text('numberLast4')} />
      <TextField label="Country" autoComplete="country" {...form.text('country')} />
      <DateField label="Expiry date" hint="Leave it empty if there is none." {...form.choice('expiresOn')} />
    </FormDrawer>
  );
}
