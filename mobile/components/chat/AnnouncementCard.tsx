import type { Message } from '@crew-travel/contract/chat/chat';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon } from '@/components/core';
import { radius, space, usePalette } from '@/theme';
import { Byline } from './Byline';
import { GotItButton } from './GotItButton';
import { ItemCard } from './ItemCard';
import { MessagePhoto } from './MessagePhoto';
import { MessagePress } from './MessagePress';
import { MessageText } from './MessageText';
import { ReceiptsButton } from './ReceiptsButton';
import { useThreadSetting } from './threadContext';

/** Amber for as long as it waits for the reader's "Got it". */
export function AnnouncementCard({ message }: { message: Message }): ReactElement {
  const palette = usePalette();
  const { pins, isOffice, readOnly } = useThreadSetting();
  const waits = pins.pinned.some(({ seq }) => seq === message.seq);
  const fill = waits
    ? { backgroundColor: palette.amberWash, borderColor: palette.amber }
    : { backgroundColor: palette.card, borderColor: palette.edge };
  return (
    <View testID="announcement" style={[styles.card, fill]}>
      <MessagePress message={message} style={styles.words}>
        <View style={styles.heading}>
          <Icon name="megaphone" size={16} />
          <AppText variant="label" tone="ink" style={styles.audience}>
            To {message.audienceName ?? 'everyone'}
          </AppText>
        </View>
        {message.photoUrl && <MessagePhoto message={message} />}
        <MessageText body={message.body} mentions={message.mentions} />
        <Byline message={message} />
      </MessagePress>
      {message.itemId && <ItemCard weekendId={message.weekendId} itemId={message.itemId} />}
      {waits && !readOnly && <GotItButton announcement={message} />}
      {isOffice && <ReceiptsButton announcement={message} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.lg, borderRadius: radius.card, borderWidth: 1 },
  words: { gap: 6 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  audience: { flex: 1 },
});
