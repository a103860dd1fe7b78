import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { NotOnWeekend } from '@/components/acting/NotOnWeekend';
import { EmptyState, ErrorState, LoadingState } from '@/components/core';
import type { OpenThread } from '@/hooks/chat/useThread';
import { errorWords, isOffline, isRefusal } from '@/lib/api/errors';
import { firstSeq } from '@/lib/chat/thread';
import { space } from '@/theme';

const NOT_STORED =
  'This chat is not on this phone yet. What you write now is sent when you have a connection.';

function stateOf({ thread, error, chat }: OpenThread): ReactElement {
  if (thread && firstSeq(thread) > 1) {
    const action = {
      label: 'Show earlier messages',
      onPress: () => void chat.loadOlder().catch(() => undefined),
    };
    return <EmptyState icon="chatbubbles" title="No recent messages" action={action} />;
  }
  if (thread) {
    const message =
      'The travel party and the travel office read this chat. Type @ to get someone’s attention.';
    return <EmptyState icon="chatbubbles" title="No messages yet" message={message} />;
  }
  if (isRefusal(error)) return <NotOnWeekend />;
  if (!error) return <LoadingState />;
  return (
    <ErrorState
      message={isOffline(error) ? NOT_STORED : errorWords(error)}
      onRetry={() => void chat.connect()}
    />
  );
}

export function NoMessages({ open }: { open: OpenThread }): ReactElement {
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.state}>
      {stateOf(open)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingHorizontal: space.gutter },
});
