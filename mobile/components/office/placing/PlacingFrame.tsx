import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlanFrame } from '@/components/office/drafts/PlanFrame';
import { DESK_FRAME } from '@/components/office/tables/deskFrame';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { radius, space, usePalette } from '@/theme';

interface Props {
  weekendId: string;
  title: string;
  actions: ReactNode;
  toolbar: ReactNode;
  waiting: ReactNode;
  inHand: ReactNode;
  panels: ReactNode;
  /** The places that people are put in. */
  children: ReactNode;
}

/** The layout of a board on which people are placed: in rooms, or in cars. */
export function PlacingFrame({ toolbar, waiting, inHand, panels, children, ...frame }: Props): ReactElement {
  const palette = usePalette();
  const wide = useIsWide();
  const handLeads = !wide && Boolean(inHand);
  return (
    <PlanFrame {...frame} {...DESK_FRAME} footer={wide && inHand}>
      {() => (
        <>
          {/* A phone has no height to spare, so whoever is in hand takes the place of the search and the strip. */}
          {handLeads && <View style={styles.hand}>{inHand}</View>}
          <View style={handLeads && styles.hidden}>
            {toolbar}
            {!wide && waiting}
          </View>
          <View style={wide ? styles.desk : styles.fill}>
            <View style={[styles.fill, wide ? styles.boxed : styles.ruled, { borderColor: palette.rule }]}>
              {children}
            </View>
            {wide && waiting}
          </View>
          {panels}
        </>
      )}
    </PlanFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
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
