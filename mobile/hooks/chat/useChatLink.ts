import { useNavigation, useRoute, type NavigationProp, type RouteProp } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** What the Chat tab can be opened on: an item or room to ask about, or a message's number. */
export type ChatLinks = { Chat: { about?: string; message?: string } | undefined };

/** Acts once on a part of the link that opened the tab, as soon as `isReady` says that it can. */
export function useChatLink(
  name: 'about' | 'message',
  isReady: (value: string) => boolean,
  act: (value: string) => void,
): void {
  const navigation = useNavigation<NavigationProp<ChatLinks, 'Chat'>>();
  const value = useRoute<RouteProp<ChatLinks, 'Chat'>>().params?.[name];
  const due = value && isReady(value) ? value : undefined;
  const follow = useEffectEvent(act);
  useEffect(() => {
    if (!due) return;
    follow(due);
    navigation.replaceParams(undefined);
  }, [due, navigation]);
}
