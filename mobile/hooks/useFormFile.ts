import { useEffect, useEffectEvent, useState } from 'react';
import type { UploadFile } from '@/lib/api/multipart';
import { runtime } from '@/lib/runtime';
import type { CheckedForm } from './useCheckedForm';
import { useScope } from '@/hooks/session/useScope';

export interface FormFile {
  value?: UploadFile;
  error?: string;
  onChange(file: UploadFile): void;
  whileAway<T>(work: () => Promise<T>): Promise<T>;
}

/**
 * The props of a form's PhotoField. The form's `file` only counts the choices, as comparing bytes would be slow.
 * The typing is kept under `draftName`, and so outlives Android ending the app behind the camera.
 */
export function useFormFile<Values extends { file: number }>(
  form: CheckedForm<Values>,
  draftName: string,
): FormFile {
  const scope = useScope();
  const [file, setFile] = useState<UploadFile>();
  const draftKey = `form ${draftName}`;
  const restore = useEffectEvent((draft: Values) => form.change({ ...draft, file: form.values.file }));

  useEffect(() => {
    const vault = runtime.vault(scope);
    const takeDraft = async () => {
      const draft = await vault.read<Values>(draftKey);
      if (!draft) return;
      restore(draft);
      await vault.remove(draftKey);
    };
    takeDraft().catch(() => undefined);
  }, [scope, draftKey]);

  return {
    value: file,
    error: form.errors.file,
    onChange(chosen) {
      setFile(chosen);
      form.change((old) => ({ ...old, file: old.file + 1 }));
    },
    async whileAway(work) {
      const vault = runtime.vault(scope);
      await vault.write(draftKey, form.values).catch(() => undefined);
      return work().finally(() => void vault.remove(draftKey).catch(() => undefined));
    },
  };
}
