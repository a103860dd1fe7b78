import { FieldError } from '@crew-travel/contract/common/fieldError';
import { useEffect, useState, type ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { ActionButton, Cluster, FieldShell, Notice, ToolButton } from '@/components/core';
import type { FormFile } from '@/hooks/useFormFile';
import type { CropFrame } from '@/lib/files/cropFrame';
import { forgetLocalFile } from '@/lib/files/localFile';
import {
  CameraDenied,
  pdfFromFiles,
  photoFromCamera,
  photoFromLibrary,
  photoTakenWhileAway,
} from '@/lib/files/pickFile';
import { finishedPhoto, uprightPhoto } from '@/lib/files/preparePhoto';
import type { DraftPhoto } from '@/lib/files/redraw.types';
import { ChosenFile } from './ChosenFile';
import { CropPreview } from './CropPreview';

type Props = FormFile & { label: string; hint?: string; photosOnly?: boolean };

const UNREADABLE =
  'That could not be read as a photo. Try again, or choose a JPEG or PNG: not every device opens HEIC.';

/** The one way to add a picture: camera or library, then the crop preview. A PDF goes as it is. */
export function PhotoField({
  label,
  hint,
  photosOnly,
  value,
  error,
  onChange,
  whileAway,
}: Props): ReactElement {
  const [draft, setDraft] = useState<DraftPhoto>();
  const [busy, setBusy] = useState(false);
  const [opening, setOpening] = useState(false);
  const [denied, setDenied] = useState(false);
  const [problem, setProblem] = useState<string>();

  useEffect(() => {
    photoTakenWhileAway()
      .then(async (uri) => uri && setDraft(await uprightPhoto(uri)))
      .catch(() => undefined);
  }, []);

  function closePreview(): void {
    if (draft) forgetLocalFile(draft.uri);
    setDraft(undefined);
  }

  function attempt(work: () => Promise<unknown>): void {
    setBusy(true);
    setProblem(undefined);
    work()
      .catch((failure: unknown) => {
        closePreview();
        if (failure instanceof CameraDenied) setDenied(true);
        else setProblem(failure instanceof FieldError ? failure.message : UNREADABLE);
      })
      .finally(() => setBusy(false));
  }

  const pickPhoto = (pick: () => Promise<string | undefined>) => () =>
    attempt(async () => {
      const uri = await whileAway(pick);
      if (!uri) return;
      setDenied(false);
      setOpening(true);
      setDraft(await uprightPhoto(uri).finally(() => setOpening(false)));
    });
  const pickPdf = () => attempt(() => whileAway(pdfFromFiles).then((pdf) => pdf && onChange(pdf)));
  const keep = (photo: DraftPhoto, frame: CropFrame) =>
    attempt(() => finishedPhoto(photo, frame).then(onChange).then(closePreview));

  return (
    <FieldShell label={label} error={problem ?? error} hint={value ? undefined : hint}>
      {value && <ChosenFile file={value} />}
      {opening && <Notice icon="hourglass" message="Opening the photo…" />}
      {denied && (
        <Notice
          tone="amber"
          title="The camera is not allowed"
          message="Choose a photo from your library, or allow the camera in settings."
          action={{ label: 'Open settings', onPress: () => void Linking.openSettings() }}
        />
      )}
      <Cluster>
        <ActionButton
          compact
          kind={value || denied ? 'secondary' : 'primary'}
          icon="camera"
          label="Camera"
          onPress={pickPhoto(photoFromCamera)}
          style={styles.source}
        />
        <ActionButton
          compact
          kind={denied ? 'primary' : 'secondary'}
          icon="images"
          label="Library"
          onPress={pickPhoto(photoFromLibrary)}
          style={styles.source}
        />
        {!photosOnly && <ToolButton label="PDF" onPress={pickPdf} style={styles.source} />}
      </Cluster>
      {draft && (
        <CropPreview
          photo={draft}
          busy={busy}
          onTurn={() => attempt(() => uprightPhoto(draft.uri, { turn: true }).then(setDraft))}
          onUse={(frame) => keep(draft, frame)}
          onCancel={closePreview}
        />
      )}
    </FieldShell>
  );
}

const styles = StyleSheet.create({
  source: { flexGrow: 1, paddingHorizontal: 9, gap: 5 },
});
