import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Icon, Initials, StatusChip, Tappable } from '@/components/core';
import { useActing } from '@/hooks/session/useActing';
import { usePlanNews } from '@/hooks/itinerary/usePlanNews';
import { gravestNews, PLAN_NEWS } from '@/lib/trips/planNews';
import { useAppState } from '@/store/hooks';
import { selectKeptScopes } from '@/store/selectors';
import { PINNED_TEXT_SCALE, measure, space, usePalette } from '@/theme';
import { PersonDrawer } from './PersonDrawer';

/** Names whose plan is on screen, and changes it. It has a line of its own, so no name is cut short. */
export function ManagersBar(): ReactElement {
  const palette = usePalette();
  const { person, actingAs } = useActing();
  const [open, setOpen] = useState(false);
  const others = useAppState(selectKeptScopes).filter((scope) => scope.actingAs !== (actingAs?.id ?? null));
  const gravest = gravestNews(usePlanNews(others).map(({ news }) => news));
  const elsewhere = gravest === PLAN_NEWS.new ? undefined : gravest;
  const shown = actingAs?.displayName ?? 'Myself';

  return (
    <>
      <Tappable
        aria-label={`${shown}: switch person${elsewhere ? '. Another’s plan has changed' : ''}`}
        onPress={() => setOpen(true)}
        style={[styles.bar, { backgroundColor: palette.card, borderColor: palette.edge }]}
      >
        <Initials name={person.displayName} size={30} strong={actingAs !== null} />
        <AppText variant="strong" maxFontSizeMultiplier={PINNED_TEXT_SCALE} style={styles.name}>
          {shown}
        </AppText>
        {elsewhere && (
          <StatusChip tone={elsewhere.tone} label="News for others" mostScale={PINNED_TEXT_SCALE} />
        )}
        <Icon name="chevron-down" size={16} />
      </Tappable>
      {open && <PersonDrawer onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: measure.touch,
    paddingLeft: 6,
    paddingRight: space.lg,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: measure.touch / 2,
  },
  name: { flex: 1 },
});
