import { FieldError, messagesByField } from '@crew-travel/contract/fieldError';
import { sameValue } from '@crew-travel/contract/sameValue';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import type { ZodType } from 'zod';
import { errorWords, fieldErrors } from '@/lib/api/errors';
import type { UploadFile } from '@/lib/api/multipart';
import { runtime } from '@/lib/runtime';
import { useScope } from './useScope';

type Messages = Record<string, string | undefined>;

export interface SheetForm<Values> {
  values: Values;
  /** The same for each attempt until something is changed, so that a retry is not stored twice. */
  attemptId: string;
  dirty: boolean;
  busy: boolean;
  /** A failure that belongs to no field. */
  problem: string | undefined;
  /** For a choice, a date or people. */
  choice<Name extends keyof Values & string>(
    name: Name,
  ): { value: Values[Name]; error?: string; onChange(value: Values[Name]): void };
  text<Name extends keyof Values & string>(
    name: Name,
  ): { value: Values[Name]; error?: string; onChangeText(text: Values[Name]): void };
  file: {
    value?: UploadFile;
    error?: string;
    onChange(file: UploadFile): void;
    whileAway<T>(work: () => Promise<T>): Promise<T>;
  };
  /** Checks `input`, shows what is wrong beside its fields, and says whether `save` went through. */
  submit<Checked>(
    schema: ZodType<Checked>,
    input: unknown,
    save: (checked: Checked) => Promise<unknown>,
    more?: Messages,
  ): Promise<boolean>;
}

/** With `draftName`, the typing outlives Android ending the app behind the camera. */
export function useSheetForm<Values extends object>(
  startWith: Values,
  draftName?: string,
): SheetForm<Values> {
  const scope = useScope();
  const [initial] = useState(startWith);
  const [values, setValues] = useState(startWith);
  const [file, setFile] = useState<UploadFile>();
  const [messages, setMessages] = useState<Messages>({});
  const [problem, setProblem] = useState<string>();
  const [attemptId, setAttemptId] = useState(() => randomUUID());
  const [busy, setBusy] = useState(false);
  const saving = useRef(false);
  const draftKey = draftName && `form ${draftName}`;

  useEffect(() => {
    if (!draftKey) return;
    const vault = runtime.vault(scope);
    const restore = async () => {
      const draft = await vault.read<Values>(draftKey);
      if (!draft) return;
      setValues(draft);
      await vault.remove(draftKey);
    };
    restore().catch(() => undefined);
  }, [scope, draftKey]);

  function touched(name: string): void {
    setMessages((before) => ({ ...before, [name]: undefined }));
    setProblem(undefined);
    setAttemptId(randomUUID());
  }

  const choice: SheetForm<Values>['choice'] = (name) => ({
    value: values[name],
    error: messages[name],
    onChange(value) {
      setValues((before) => ({ ...before, [name]: value }));
      touched(name);
    },
  });

  function show(found: Messages, otherwise: string): false {
    const isBesideField = Object.keys(found).some(
      (name) => found[name] && (name === 'file' || name in values),
    );
    setMessages(found);
    setProblem(isBesideField ? 'Check the marked fields.' : otherwise);
    return false;
  }

  return {
    values,
    attemptId,
    busy,
    problem,
    dirty: file !== undefined || !sameValue(values, initial),
    choice,
    text(name) {
      const { onChange, ...field } = choice(name);
      return { ...field, onChangeText: onChange };
    },
    file: {
      value: file,
      error: messages.file,
      onChange(chosen) {
        setFile(chosen);
        touched('file');
      },
      async whileAway(work) {
        if (!draftKey) return work();
        const vault = runtime.vault(scope);
        await vault.write(draftKey, values).catch(() => undefined);
        return work().finally(() => void vault.remove(draftKey).catch(() => undefined));
      },
    },
    async submit(schema, input, save, more = {}) {
      if (saving.current) return false;
      const checked = schema.safeParse(input);
      const found = messagesByField(checked.error?.issues ?? []);
      const extra = Object.entries(more).filter(([, message]) => message);
      if (!checked.success || extra.length > 0)
        return show({ ...found, ...Object.fromEntries(extra) }, 'Check what you entered.');
      saving.current = true;
      setBusy(true);
      return save(checked.data)
        .then(
          () => true,
          (error: unknown) =>
            show(
              error instanceof FieldError ? { [error.field]: error.message } : fieldErrors(error),
              errorWords(error),
            ),
        )
        .finally(() => {
          saving.current = false;
          setBusy(false);
        });
    },
  };
}
