import type { Message } from '@crew-travel/contract/chat/chat';
import { isShown, senderLabel } from '@crew-travel/contract/chat/chatRules';
import { matchesSearch } from '@crew-travel/contract/text/matching';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Divider,
  EmptyState,
  ListRow,
  LoadingState,
  Notice,
  SearchField,
  Drawer,
} from '@/components/core';
import { ListCell } from '@/components/core/ListCell';
import { useThreadSearch } from '@/hooks/api/useChat';
import type { Thread } from '@/lib/chat/thread';
import { instantText } from '@/lib/time/formats';
import { space } from '@/theme';
import { useThreadSetting } from './threadContext';

const PAUSE_MS = 250;

interface Props {
  weekendId: string;
  thread: Thread;
  canReach: (seq: number) => boolean;
  onClose: () => void;
}

function heldMatches({ entries }: Thread, text: string): Message[] {
  return entries
    .filter(isShown)
    .filter(({ body }) => body && matchesSearch(body, text))
    .reverse();
}

export function SearchDrawer({ weekendId, thread, canReach, onClose }: Props): ReactElement {
  const { zone, jumpTo } = useThreadSetting();
  const [typed, setTyped] = useState('');
  const [text, setText] = useState('');
  const { data, error } = useThreadSearch(weekendId, text);
  // What the phone holds shows at once, since a weak connection can take ten seconds to fail.
  const found = text === '' ? undefined : (data ?? heldMatches(thread, text));
  const searching = text !== '' && !data && !error;

  useEffect(() => {
    const pause = setTimeout(() => setText(typed.trim()), PAUSE_MS);
    return () => clearTimeout(pause);
  }, [typed]);

  function show(seq: number): void {
    onClose();
    jumpTo(seq);
  }

  return (
    <Drawer open scroll={false} title="Search the chat" onClose={onClose}>
      <SearchField autoFocus label="Search messages" maxLength={200} value={typed} onChangeText={setTyped} />
      {text !== '' && !data && error && (
        <Notice icon="cloud-offline" message="Only the messages on this phone were searched." />
      )}
      {text === '' && (
        <EmptyState
          icon="search"
          title="Find a message"
          message="Type a word from it, such as “gate” or “bus”."
        />
      )}
      {searching && found?.length === 0 && <LoadingState />}
      {!searching && found?.length === 0 && (
        <EmptyState icon="search" title="Nothing found" message="Try fewer or shorter words." />
      )}
      {found && found.length > 0 && (
        <View style={styles.results}>
          <FlashList
            key={text}
            data={found}
            CellRendererComponent={ListCell}
            keyExtractor={({ id }) => id}
            keyboardShouldPersistTaps="handled"
            ItemSeparatorComponent={Divider}
            ListFooterComponent={searching ? <LoadingState label="Searching older messages" /> : null}
            renderItem={({ item }) => (
              <ListRow
                title={senderLabel(item)}
                onPress={canReach(item.seq) ? () => show(item.seq) : undefined}
              >
                <AppText>{item.body}</AppText>
                <AppText variant="monoNote" tone="quiet">
                  {instantText(item.sentAt, zone)}
                </AppText>
              </ListRow>
            )}
          />
        </View>
      )}
    </Drawer>
  );
}

const styles = StyleSheet.create({
  results: { flex: 1, marginHorizontal: -space.lg },
});
