import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, usePalette } from '@/theme';
import { AppText } from './AppText';
import { FieldScroller } from './FieldScroller';
import { IconButton } from './IconButton';

export interface DrawerContent {
  title: string;
  /** The small label over the title. */
  label?: string;
  onClose: () => void;
  children: ReactNode;
  /** Buttons that stay in view under the content. */
  footer?: ReactNode;
  /** False where the content is a list that scrolls by itself: the drawer is then full height. */
  scroll?: boolean;
}

export function DrawerBody({
  title,
  label,
  onClose,
  children,
  footer,
  scroll = true,
}: DrawerContent): ReactElement {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.body, { paddingBottom: bottom }]}>
      <View style={styles.head}>
        <View style={styles.titles}>
          {label ? <AppText variant="label">{label}</AppText> : null}
          <AppText variant="section" heading={2}>
            {title}
          </AppText>
        </View>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </View>
      {scroll ? (
        <FieldScroller contentContainerStyle={styles.content}>{children}</FieldScroller>
      ) : (
        <View style={styles.fixed}>{children}</View>
      )}
      {footer ? <View style={[styles.footer, { borderColor: palette.rule }]}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, flexShrink: 1 },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.gutter,
    paddingRight: space.gutter - 4,
    paddingBottom: space.sm,
  },
  titles: { flex: 1, gap: 2 },
  content: { gap: space.lg, padding: space.gutter, paddingTop: space.xs },
  fixed: { flex: 1, gap: space.md, paddingHorizontal: space.gutter, paddingTop: space.xs },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderTopWidth: 1,
  },
});
