import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';
import type { UploadFile } from '@/lib/api/multipart';
import { runtime } from '@/lib/runtime';
import { useCheckedForm, type CheckedForm } from './useCheckedForm';
import { useScope } from './useScope';

export interface DrawerForm<Values> extends Omit<CheckedForm<Values>, 'change' | 'showErrors'> {
  /** The same for each attempt until something is changed, so that a retry is not stored twice. */
  attemptId: string;
  file: {
    value?: UploadFile;
    error?: string;
    onChange(file: UploadFile): void;
    whileAway<T>(work: () => Promise<T>): Promise<T>;
  };
}

/** A checked form that may carry a file. With `draftName`, the typing outlives Android ending the app behind the camera. */
export function useDrawerForm<Values extends object>(
  startWith: Values,
  draftName?: string,
): DrawerForm<Values> {
  const scope = useScope();
  // The file itself is kept apart, as comparing its bytes on every key would be slow.
  const [file, setFile] = useState<UploadFile>();
  const form = useCheckedForm<Values & { file: number }>({ ...startWith, file: 0 });
  const { file: filesChosen, ...typed } = form.values;
  const values = typed as Values;
  const [attempt, setAttempt] = useState(() => ({ of: form.values, id: randomUUID() }));
  if (attempt.of !== form.values) setAttempt({ of: form.values, id: randomUUID() });
  const draftKey = draftName && `form ${draftName}`;
  const restore = useEffectEvent((draft: Values) => form.change({ ...draft, file: filesChosen }));

  useEffect(() => {
    if (!draftKey) return;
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
    ...(form as CheckedForm<Values>),
    values,
    attemptId: attempt.id,
    file: {
      value: file,
      error: form.errors.file,
      onChange(chosen) {
        setFile(chosen);
        form.change({ file: filesChosen + 1 } as Partial<typeof form.values>);
      },
      async whileAway(work) {
        if (!draftKey) return work();
        const vault = runtime.vault(scope);
        await vault.write(draftKey, values).catch(() => undefined);
        return work().finally(() => void vault.remove(draftKey).catch(() => undefined));
      },
    },
  };
}
