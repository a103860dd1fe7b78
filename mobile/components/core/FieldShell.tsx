import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './AppText';
import { useMarkedField } from './FieldScroller';
import { Note } from './Note';

export interface FieldWords {
  label: string;
  error?: string | null;
  hint?: string;
}

interface Props extends Partial<FieldWords> {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A label over any control, with its error or hint beneath. */
export function FieldShell({ label, error, hint, children, style }: Props): ReactElement {
  const field = useMarkedField(Boolean(error));
  return (
    <View ref={field} collapsable={false} style={[styles.field, style]}>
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
