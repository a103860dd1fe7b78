import { Children, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Cluster } from '@/components/core';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { space } from '@/theme';

const MOST_WRAPPED = 20;

/** Chips on one line that scrolls, from edge to edge. A desk has room to wrap them, unless they are very many. */
export function ChipStrip({ children }: { children: ReactNode }): ReactElement {
  const wide = useIsWide();
  if (wide && Children.count(children) <= MOST_WRAPPED) return <Cluster tight>{children}</Cluster>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={wide}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.gutter },
  chips: { gap: space.sm, paddingHorizontal: space.gutter },
});
