import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Cluster, IconButton, Note } from '@/components/core';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { space, usePalette } from '@/theme';

interface Props {
  name: string;
  detail: string;
  /** What a tap will do. */
  prompt: string;
  onPutDown: () => void;
  /** What else can be done for them. */
  children: ReactNode;
}

export function InHand({ name, detail, prompt, onPutDown, children }: Props): ReactElement {
  const palette = usePalette();
  const wide = useIsWide();
  const buttons = <Cluster style={styles.buttons}>{children}</Cluster>;
  return (
    <Card role="region" aria-label="In hand" style={[styles.bar, { borderColor: palette.ink }]}>
      <View style={styles.row}>
        <View aria-live="polite" style={styles.words}>
          <AppText variant="strong" numberOfLines={1}>
            {name}
          </AppText>
          <Note>{`${detail}${wide ? '. ' : '\n'}${prompt}`}</Note>
        </View>
        {wide && buttons}
        <IconButton icon="close" label="Put down" onPress={onPutDown} />
      </View>
      {!wide && buttons}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 1, justifyContent: 'center', gap: space.sm, padding: space.sm, paddingLeft: space.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
  buttons: { columnGap: 6, rowGap: 0 },
});
