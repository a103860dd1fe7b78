import { MAX_MESSAGE_LENGTH } from '@crew-travel/contract/chat/chatRules';
import { useState, type ReactElement } from 'react';
import { ActionButton, Drawer, TextField } from '@/components/core';
import { PhotoField } from '@/components/files/PhotoField';
import type { UnsentText } from '@/hooks/chat/useUnsentText';
import { useUnsavedGuard } from '@/hooks/useUnsavedGuard';
import type { UploadFile } from '@/lib/api/multipart';
import { Addressees } from './Addressees';

interface Props {
  /** The caption and the readers are the composer's, so they outlive Android ending the app behind the camera. */
  unsent: UnsentText;
  onChange: (next: UnsentText) => void;
  onSend: (photo: UploadFile) => Promise<void>;
  onClose: () => void;
}

export function PhotoDrawer({ unsent, onChange, onSend, onClose }: Props): ReactElement {
  const [photo, setPhoto] = useState<UploadFile>();
  const [busy, setBusy] = useState(false);
  const { mayDiscard } = useUnsavedGuard(photo !== undefined);

  function send(): void {
    if (!photo) return;
    setBusy(true);
    void onSend(photo).finally(() => setBusy(false));
  }

  return (
    <Drawer
      open
      title="Send a photo"
      onClose={async () => (await mayDiscard()) && onClose()}
      footer={<ActionButton label="Send photo" disabled={!photo} busy={busy} onPress={send} />}
    >
      <PhotoField photosOnly label="Photo" value={photo} onChange={setPhoto} whileAway={(work) => work()} />
      <TextField
        label="Caption"
        maxLength={MAX_MESSAGE_LENGTH}
        value={unsent.text}
        onChangeText={(text) => onChange({ ...unsent, text })}
      />
      <Addressees unsent={unsent} onChange={onChange} />
    </Drawer>
  );
}
