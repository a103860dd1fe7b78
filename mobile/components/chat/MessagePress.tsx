import type { Message } from '@crew-travel/contract/chat/chat';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useThreadSetting } from './threadContext';

interface Props {
  message: Message;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A tap or a long press opens a message's actions. It is not a button, because links stand inside it. */
export function MessagePress({ message, style, children }: Props): ReactElement {
  const { openActions } = useThreadSetting();
  const open = (): void => openActions(message);
  return (
    <Pressable
      testID="message"
      accessibilityHint="Opens reply, copy and delete"
      onPress={open}
      onLongPress={open}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});
