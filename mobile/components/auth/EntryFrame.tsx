import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, ScreenFrame } from '@/components/core';
import { space } from '@/theme';

interface Props {
  title: string;
  lead?: string;
  children: ReactNode;
}

/** The frame of the screens through which people get in. */
export function EntryFrame({ title, lead, children }: Props): ReactElement {
  return (
    <ScreenFrame label="Crew Travel" title={title}>
      {lead ? <AppText tone="quiet">{lead}</AppText> : null}
      <View style={styles.form}>{children}</View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.lg, paddingTop: space.sm },
});
