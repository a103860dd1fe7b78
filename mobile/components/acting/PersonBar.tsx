import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Icon, Initials, Tappable } from '@/components/core';
import { useAccount } from '@/hooks/session/useAccount';
import { useActing } from '@/hooks/session/useActing';
import { measure, space, usePalette } from '@/theme';
import { PersonDrawer } from './PersonDrawer';

/** Names whose plan is on screen, for a manager, and changes it. It has a line of its own, so no name is cut short. */
export function PersonBar(): ReactElement | null {
  const palette = usePalette();
  const { represented } = useAccount();
  const { person, actingAs } = useActing();
  const [open, setOpen] = useState(false);
  if (represented.length === 0) return null;
  const shown = actingAs?.displayName ?? 'Myself';

  return (
    <>
      <Tappable
        aria-label={`${shown}: switch person`}
        onPress={() => setOpen(true)}
        style={[styles.bar, { backgroundColor: palette.card, borderColor: palette.edge }]}
      >
        <Initials name={person.displayName} size={30} strong={actingAs !== null} />
        <AppText variant="strong" style={styles.name}>
          {shown}
        </AppText>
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
