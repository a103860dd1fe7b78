import { NavigationContext } from '@react-navigation/native';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { measure, space, usePalette } from '@/theme';
import { FieldScroller } from './FieldScroller';
import { IconButton } from './IconButton';
import { ScreenTitle } from './ScreenTitle';

/** What the app has to say on every screen, under its title. */
export const AppNoticeContext = createContext<ReactNode>(null);

interface Props {
  title: string;
  /** The small label over the title. */
  label?: string;
  /** Shown wherever there is a screen to go back to; pass a function to do something else. */
  back?: false | (() => void);
  /** Icon buttons or compact buttons at the end of the title bar. */
  actions?: ReactNode;
  /** Notices that stay in view under the title. */
  banner?: ReactNode;
  /** The main button or a composer, kept above the keyboard and the home bar. */
  footer?: ReactNode;
  /** `column` keeps the crew's 640 px; `desk` spreads over a wide window. */
  width?: 'column' | 'desk';
  /** False where the content is a list that scrolls by itself. */
  scroll?: boolean;
  /** False to run the content to the edges, without the side margins. */
  padded?: boolean;
  onRefresh?: () => void;
  refreshing?: boolean;
  children?: ReactNode;
}

export function ScreenFrame({
  title,
  label,
  back,
  actions,
  banner,
  footer,
  width = 'column',
  scroll = true,
  padded = true,
  onRefresh,
  refreshing = false,
  children,
}: Props): ReactElement {
  const palette = usePalette();
  const wide = useIsWide();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const inTabs = navigation?.getState().type === 'tab';
  const appNotice = useContext(AppNoticeContext);
  const goBack = back ?? (navigation?.canGoBack() ? () => navigation.goBack() : false);
  const bottom = inTabs ? 0 : insets.bottom;
  const lane = [styles.lane, { maxWidth: measure[width] }];
  const body = [lane, padded && styles.margins];

  return (
    <KeyboardAvoidingView
      behavior="padding"
      role="main"
      style={[styles.fill, { backgroundColor: palette.page }]}
    >
      <View
        style={[
          styles.fill,
          { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
          (Boolean(footer) || !scroll) && { paddingBottom: bottom },
        ]}
      >
        <View style={[lane, styles.bar, inTabs && styles.barInTabs]}>
          {goBack && <IconButton icon="chevron-back" label="Back" onPress={goBack} />}
          <View style={[styles.title, !goBack && styles.titleAlone]}>
            <ScreenTitle
              title={title}
              label={label}
              compact={!wide && Boolean(goBack) && title.length > (actions ? 13 : 16)}
            />
          </View>
          {actions ? <View style={styles.actions}>{actions}</View> : null}
        </View>
        {navigation && appNotice ? <View style={[lane, styles.margins]}>{appNotice}</View> : null}
        {banner ? (
          <View style={[lane, styles.margins, styles.banner, inTabs && styles.bannerInTabs]}>{banner}</View>
        ) : null}
        {scroll ? (
          <FieldScroller
            contentContainerStyle={[body, styles.content, { paddingBottom: bottom + space.xl }]}
            refreshControl={
              onRefresh && (
                <RefreshControl refreshing={refreshing} onRefresh={onRefresh} tintColor={palette.quiet} />
              )
            }
          >
            {children}
          </FieldScroller>
        ) : (
          <View style={[body, styles.fill]}>{children}</View>
        )}
        {footer ? <View style={[lane, styles.margins, styles.footer]}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  lane: { width: '100%', alignSelf: 'center' },
  margins: { paddingHorizontal: space.gutter },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    // Icon buttons carry 4 px of target around their circle.
    paddingHorizontal: space.gutter - 4,
    paddingVertical: space.md,
  },
  // The tabs take their share of the height already.
  barInTabs: { paddingTop: space.sm, paddingBottom: 2 },
  title: { flex: 1 },
  titleAlone: { paddingLeft: 4 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  banner: { gap: space.sm, paddingBottom: space.sm },
  bannerInTabs: { gap: space.xs, paddingBottom: space.xs },
  content: { flexGrow: 1, gap: space.lg, paddingTop: space.xs },
  footer: { gap: space.sm, paddingVertical: space.md },
});
