import type { ImportField } from '@crew-travel/contract/imports/sheets';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, TextField, TimeField } from '@/components/core';
import { DateField } from '@/components/core/DateField';
import { space } from '@/theme';

interface Props {
  fields: ImportField[];
  answer: string | null;
  onAnswer: (answer: string) => void;
}

/** A question's form, which starts with what was found. The server checks it, and asks again if it must. */
export function FoundFields({ fields, answer, onAnswer }: Props): ReactElement {
  const [values, setValues] = useState(() =>
    Object.fromEntries(fields.map(({ name, value }) => [name, value])),
  );
  const typed = new URLSearchParams(values).toString();
  const near = fields.find(({ kind, value }) => kind === 'date' && value)?.value;
  return (
    <>
      <View style={styles.form}>
        {fields.map(({ name, label, kind }) => {
          const field = { label, value: values[name] ?? '', style: styles.field };
          const change = (value: string): void => setValues((old) => ({ ...old, [name]: value }));
          if (kind === 'date') return <DateField key={name} {...field} near={near} onChange={change} />;
          if (kind === 'time') return <TimeField key={name} {...field} onChange={change} />;
          return (
            <TextField
              key={name}
              {...field}
              mono={kind === 'code'}
              autoCapitalize={kind === 'code' ? 'characters' : 'words'}
              autoCorrect={false}
              onChangeText={change}
            />
          );
        })}
      </View>
      {typed !== answer && <ActionButton compact label="Use these" onPress={() => onAnswer(typed)} />}
    </>
  );
}

const styles = StyleSheet.create({
  form: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  field: { flexGrow: 1, flexBasis: '45%' },
});
