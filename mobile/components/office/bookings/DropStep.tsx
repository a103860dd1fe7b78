import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, AppText, Icon, ListRow, Note, RowGroup, Tappable } from '@/components/core';
import { PasteBox, type Pasting } from '@/components/office/imports/PasteBox';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { measure, radius, space, usePalette } from '@/theme';

const KINDS = [
  {
    icon: 'mail',
    title: 'Confirmations',
    detail: 'Mails with their attachments, PDF tickets and calendar files',
  },
  {
    icon: 'airplane',
    title: 'An agent’s display',
    detail: 'Amadeus, Sabre or Galileo, with many passengers',
  },
  {
    icon: 'ticket',
    title: 'Boarding passes',
    detail: 'A PDF of everyone’s, wallet passes, screenshots and photos',
  },
] as const;

interface Props extends Pasting {
  isHovering: boolean;
  onChooseFiles: () => void;
  onChoosePhotos?: () => void;
}

export function DropStep({ isHovering, onChooseFiles, onChoosePhotos, ...pasting }: Props): ReactElement {
  const wide = useIsWide();
  const palette = usePalette();
  const look = isHovering
    ? { backgroundColor: palette.amberWash, borderColor: palette.ink }
    : { backgroundColor: palette.card, borderColor: palette.edge };
  return (
    <View style={wide ? styles.desk : styles.stack}>
      <View style={[styles.stack, wide && styles.main]}>
        <Tappable
          aria-label="Choose files"
          onPress={onChooseFiles}
          style={[styles.zone, wide && styles.deskZone, look]}
        >
          <Icon name="document-attach" size={32} />
          <AppText variant="card" style={styles.centred}>
            {isHovering ? 'Let go to read them' : wide ? 'Choose files, or drop them here' : 'Choose files'}
          </AppText>
          <Note style={styles.centred}>Up to 200 at once, of 20 MB each</Note>
        </Tappable>
        {onChoosePhotos && (
          <ActionButton kind="secondary" icon="images" label="Choose photos" onPress={onChoosePhotos} />
        )}
        <PasteBox
          {...pasting}
          label="Or paste a booking"
          placeholder="An agent’s display, or the words of a mail"
          action="Read the text"
        />
      </View>
      <View style={[styles.stack, wide && styles.side]}>
        <RowGroup>
          {KINDS.map((kind) => (
            <ListRow key={kind.title} {...kind} />
          ))}
        </RowGroup>
        <Note>
          They are read on the team’s own server. Nobody sees anything until you have checked it and
          published.
        </Note>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  desk: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xl },
  stack: { gap: space.lg },
  main: { flex: 1 },
  side: { width: '36%', maxWidth: measure.sidePanel },
  zone: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.gutter,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: radius.hero,
  },
  deskZone: { minHeight: 240 },
  centred: { textAlign: 'center' },
});
