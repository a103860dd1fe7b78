import type { Message } from '@crew-travel/contract/chat/chat';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/core';
import { messageTimeText } from '@/lib/chat/messageWords';
import { radius, space, usePalette } from '@/theme';
import { MessagePress } from './MessagePress';
import { useThreadSetting } from './threadContext';

export function PlanNotice({ message }: { message: Message }): ReactElement {
  const palette = usePalette();
  const { zone } = useThreadSetting();
  return (
    <MessagePress message={message} style={[styles.chip, { backgroundColor: palette.well }]}>
      <AppText variant="label" style={styles.centred}>
        Plan changed · {messageTimeText(message, zone)}
      </AppText>
      {message.body.split('\n').map((line, index) => (
        <AppText key={index} variant="noteStrong" style={styles.centred}>
          {line}
        </AppText>
      ))}
    </MessagePress>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'center',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: radius.hero,
  },
  centred: { textAlign: 'center' },
});
