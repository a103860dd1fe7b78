import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActionButton, EmptyState, FigureStrip, SearchField, type StripFigure } from '@/components/core';
import { PlanFrame } from '@/components/office/drafts/PlanFrame';
import { DESK_FRAME } from '@/components/office/tables/deskFrame';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { radius, space, usePalette } from '@/theme';

interface Props {
  weekendId: string;
  title: string;
  /** Opens the proposal, once there is somewhere to put people. */
  onFill: (() => void) | undefined;
  actions?: ReactNode;
  figures: StripFigure[];
  search: ComponentProps<typeof SearchField>;
  /** What stands beside the search. */
  tools: ReactNode;
  waiting: ReactNode;
  inHand: ReactNode;
  panels: ReactNode;
  empty: ComponentProps<typeof EmptyState>;
  /** The places that people are put in, if there are any yet. */
  children: ReactNode;
}

/** The layout of a board on which people are placed: in rooms, or in cars. */
export function PlacingFrame(props: Props): ReactElement {
  const { onFill, actions, figures, search, tools, waiting, inHand, panels, empty, children, ...frame } =
    props;
  const palette = usePalette();
  const wide = useIsWide();
  const handLeads = !wide && Boolean(inHand);
  const fill = `Fill the ${frame.title.toLowerCase()}`;
  const buttons = (
    <>
      {onFill && (
        <ActionButton
          compact
          icon="color-wand"
          label={wide ? fill : 'Fill'}
          accessibilityLabel={fill}
          onPress={onFill}
        />
      )}
      {actions}
    </>
  );
  return (
    <PlanFrame {...frame} {...DESK_FRAME} actions={buttons} footer={wide && inHand}>
      {/* A phone has no height to spare, so whoever is in hand takes the place of the search and the strip. */}
      {handLeads && <View style={styles.hand}>{inHand}</View>}
      <View style={handLeads && styles.hidden}>
        <View style={styles.toolbar}>
          {wide && <FigureStrip figures={figures} />}
          <View style={[styles.tools, wide && styles.wrapping]}>
            <SearchField {...search} style={wide ? styles.deskSearch : styles.fill} />
            {tools}
          </View>
        </View>
        {!wide && waiting}
      </View>
      <View style={wide ? styles.desk : styles.fill}>
        <View style={[styles.fill, wide ? styles.boxed : styles.ruled, { borderColor: palette.rule }]}>
          {children || (
            <ScrollView tabIndex={0}>
              <EmptyState {...empty} />
            </ScrollView>
          )}
        </View>
        {wide && waiting}
      </View>
      {panels}
    </PlanFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  toolbar: { gap: space.md, paddingHorizontal: space.gutter, paddingBottom: space.md },
  tools: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
  wrapping: { flexWrap: 'wrap' },
  deskSearch: { width: 300 },
  // As tall as what it replaces, so that the places stay under the finger.
  hand: { minHeight: 154, paddingHorizontal: space.gutter, paddingBottom: space.sm },
  desk: {
    flex: 1,
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingBottom: space.sm,
  },
  boxed: { borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
  ruled: { borderTopWidth: 1 },
});
