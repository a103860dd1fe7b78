import type { Message } from '@crew-travel/contract/chat/chat';
import { gistOf, isShown, senderLabel } from '@crew-travel/contract/chat/chatRules';
import { counted } from '@crew-travel/contract/text/counts';
import { matchesSearch } from '@crew-travel/contract/text/matching';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Divider,
  Drawer,
  EmptyState,
  ListRow,
  LoadingState,
  Note,
  Notice,
  SearchField,
  ToolButton,
} from '@/components/core';
import { ListCell } from '@/components/core/ListCell';
import { useThreadSearch } from '@/hooks/api/useChat';
import { errorWords } from '@/lib/api/errors';
import { deletedIn, type Thread } from '@/lib/chat/thread';
import { instantText } from '@/lib/time/formats';
import { space } from '@/theme';
import { useThreadSetting } from './threadContext';

const PAUSE_MS = 250;

interface Props {
  weekendId: string;
  thread: Thread;
  copy: number;
  canReach: (seq: number) => boolean;
  onClose: () => void;
}

function heldMatches({ entries }: Thread, text: string): Message[] {
  return entries
    .filter(isShown)
    .filter(({ body }) => body && matchesSearch(body, text))
    .reverse();
}

export function SearchDrawer({ weekendId, thread, copy, canReach, onClose }: Props): ReactElement {
  const { zone, jumpTo } = useThreadSetting();
  const [typed, setTyped] = useState('');
  const [text, setText] = useState('');
  const { data, error, hasNextPage, isFetchingNextPage, fetchNextPage } = useThreadSearch(
    weekendId,
    text,
    copy,
  );
  const deleted = deletedIn(thread);
  // What the phone holds shows at once, since a weak connection can take ten seconds to fail.
  const found =
    text === '' ? undefined : (data?.filter(({ seq }) => !deleted.has(seq)) ?? heldMatches(thread, text));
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
      {data && error && <Notice tone="red" message={errorWords(error)} />}
      {data && found && found.length > 0 && (
        <View style={styles.count}>
          <Note aria-live="polite">
            {hasNextPage ? `The newest ${found.length} matches` : counted(found.length, 'match', 'matches')}
          </Note>
          {hasNextPage && (
            <ToolButton label="Load more" busy={isFetchingNextPage} onPress={() => void fetchNextPage()} />
          )}
        </View>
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
                <AppText>{gistOf(item)}</AppText>
                <Note mono>{instantText(item.sentAt, zone)}</Note>
              </ListRow>
            )}
          />
        </View>
      )}
    </Drawer>
  );
}

const styles = StyleSheet.create({
  count: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  results: { flex: 1, marginHorizontal: -space.lg },
});
