import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './AppText';
import { Note } from './Note';

export interface FieldWords {
  label: string;
  error?: string | null;
  hint?: string;
}

interface Props extends Partial<FieldWords> {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A label over any control, with its error or hint beneath. */
export function FieldShell({ label, error, hint, children, style }: Props): ReactElement {
  return (
    <View style={[styles.field, style]}>
      {label ? <AppText variant="noteStrong">{label}</AppText> : null}
      {children}
      {error ? (
        <AppText variant="note" tone="red" role="alert" aria-live="polite">
          {error}
        </AppText>
      ) : hint ? (
        <Note>{hint}</Note>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
